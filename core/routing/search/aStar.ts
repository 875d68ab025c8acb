import FlatQueue from "flatqueue";
import type { Tariff } from "../costs/tariff";
import type { Leg } from "../leg";
import type { Estimate } from "./estimate";
import { NONE } from "./linkTable";
import { ORIGIN, type TripNetwork } from "./tripNetwork";

const queue = new FlatQueue<number>();

/** A* from link to link, not node to node, so that turns can have a cost or be banned. */
export function cheapestPath(
  network: TripNetwork,
  tariff: Tariff,
  estimate: Estimate,
): Leg[] | null {
  const { links } = network;
  links.searchCount++;
  queue.clear();
  for (let link: number | undefined = ORIGIN; link !== undefined; link = queue.pop()) {
    if (network.arrives(link)) return network.legsUpTo(link);
    tryTurns(network, tariff, estimate, link);
  }
  return null;
}

function tryTurns(network: TripNetwork, tariff: Tariff, estimate: Estimate, from: number): void {
  const { links } = network;
  if (links.endOfTurns[from] === NONE) network.findTurns(from);
  const costSoFar = links.cost[from];
  for (let turn = links.firstTurn[from], end = links.endOfTurns[from]; turn < end; turn++) {
    const link = links.turnTo[turn];
    if (links.search[link] !== links.searchCount) {
      links.search[link] = links.searchCount;
      links.price[link] = network.priceOf(link, tariff);
      links.cost[link] = Infinity;
    }
    const cost = costSoFar + links.turnEffortS[turn] + links.price[link];
    if (cost >= links.cost[link]) continue;
    links.cost[link] = cost;
    links.previous[link] = from;
    queue.push(link, network.arrives(link) ? cost : cost + estimate.from(link));
  }
}
