import { hasFlag, isFreeway } from "../../graph/roadGraph";
import type { Rules, ZoneRates } from "../costs/rules";
import { turnEffortS } from "../costs/tallies";
import type { Tariff } from "../costs/tariff";
import { lengthOf, type Leg } from "../leg";
import type { Trip } from "../trip";
import { NONE, type LinkTable } from "./linkTable";
import { LinkWalker, type Scope } from "./linkWalker";
import type { TurnBans } from "./turnBans";

/** The first link is no road. Its turns are the ways to set off. */
export const ORIGIN = 1;

// A moving driver is turned round on the spot only when the road ahead leads nowhere.
const BACKWARD_START_S = 3600;
// Keeps an alternative from hopping off a used freeway and straight back on.
const NEW_RAMP_S = 60;

/** The roads as one trip sees them. It grows as searches explore it, and they all share it. */
export class TripNetwork {
  readonly links: LinkTable;
  private readonly trip: Trip;
  private readonly bans: TurnBans;
  private readonly walker: LinkWalker;
  /** The links that end at the destination are made first, so they are those up to this one. */
  private readonly lastArrival: number;
  private readonly arrivals: Map<number, number>;
  private pricedRates: ZoneRates | null = null;
  private readonly begunBans = new Map<number, number[][]>();

  /** Takes over the table from whichever network had it before. */
  constructor(trip: Trip, scope: Scope, bans: TurnBans, links: LinkTable) {
    this.links = links;
    this.trip = trip;
    this.bans = bans;
    this.walker = new LinkWalker(trip, scope, bans, links);

    links.clear();
    links.addLink(NONE);
    this.arrivals = new Map(
      trip.destination.legs.map((leg) => [leg.arc, this.walker.partLink(leg)]),
    );
    const direct = directLegs(trip);
    this.lastArrival = links.linkCount - 1 + direct.length;
    links.firstTurn[ORIGIN] = links.turnCount;
    for (const leg of [...direct, ...trip.origin.legs]) {
      links.addTurn(
        this.walker.partLink(leg),
        trip.origin.backwardArcs.includes(leg.arc) ? BACKWARD_START_S : 0,
      );
    }
    links.endOfTurns[ORIGIN] = links.turnCount;
  }

  arrives(link: number): boolean {
    return link <= this.lastArrival && link !== ORIGIN;
  }

  findTurns(link: number): void {
    const { links, walker } = this;
    const { graph } = this.trip;
    const arc = links.lastArc[link];
    const node = graph.arcHead[arc];
    const reachNeeded = walker.reachNeededAt(node);
    const mayTurnBack = walker.mayTurnBack(arc, reachNeeded);
    const isRestricted = this.bans.applyAfter(arc);
    links.firstTurn[link] = links.turnCount;
    for (let i = graph.nodeFirstExit[node], end = graph.nodeFirstExit[node + 1]; i < end; i++) {
      const exit = graph.exits[i];
      if ((exit === (arc ^ 1) && !mayTurnBack) || !walker.isOpen(exit, reachNeeded)) continue;
      const onward = isRestricted ? this.linkWithinBans(link, exit) : this.linkFrom(exit);
      if (onward === NONE) continue;
      const effortS = turnEffortS(graph, arc, exit);
      if (links.effortS[onward] < Infinity) links.addTurn(onward, effortS);
      const arrival = reachNeeded === 0 && this.arrivals.get(exit);
      if (arrival) links.addTurn(arrival, effortS);
    }
    links.endOfTurns[link] = links.turnCount;
  }

  /** In seconds. Infinity is a ban. */
  priceOf(link: number, tariff: Tariff): number {
    const { links } = this;
    const price =
      tariff.priceOf(links, link) + (tariff.usedRoads ? this.surcharge(link, tariff.usedRoads) : 0);
    if (tariff.zoneRates === null || price === Infinity) return price;
    return price + this.priceOfZones(link, tariff.zoneRates) * tariff.penaltyFactor;
  }

  /** What any way that has yet to reach the destination's edge will pay along it. */
  leastArrivalPrice(tariff: Tariff): number {
    return Math.min(...[...this.arrivals.values()].map((link) => this.priceOf(link, tariff)));
  }

  allows(leg: Leg, tariff: Tariff): boolean {
    return (
      this.walker.isOpen(leg.arc, 0) && this.priceOf(this.walker.partLink(leg), tariff) < Infinity
    );
  }

  /** The way by which the latest search reached a link. */
  legsUpTo(last: number): Leg[] {
    const path: number[] = [];
    for (let link = last; link !== ORIGIN; link = this.links.previous[link]) path.push(link);
    return path.reduceRight<Leg[]>((legs, link) => this.walker.addLegs(link, legs), []);
  }

  private linkFrom(arc: number): number {
    return (this.links.byArc[arc] ||= this.walker.linkFrom(arc));
  }

  /** Partway through a restriction a road has fewer ways on, so it gets a link of its own. */
  private linkWithinBans(from: number, arc: number): number {
    const left = this.bans.leftAfterTurn(this.begunBans.get(from), this.links.lastArc[from], arc);
    if (left.length === 0) return this.linkFrom(arc);
    if (left.some((arcs) => arcs.length === 0)) return NONE;
    const link = this.walker.linkFrom(arc);
    this.begunBans.set(link, left);
    return link;
  }

  private surcharge(link: number, { arcs, surcharge }: NonNullable<Rules["usedRoads"]>): number {
    const { graph } = this.trip;
    const arc = this.links.firstArc[link];
    if (arcs.has(arc)) return surcharge * this.links.effortS[link];
    return isFreeway(graph, arc) && hasFlag(graph, arc, "ramp") ? surcharge * NEW_RAMP_S : 0;
  }

  private priceOfZones(link: number, rates: ZoneRates): number {
    const { links } = this;
    if (rates !== this.pricedRates) links.zonesS.fill(NONE, 0, links.linkCount);
    this.pricedRates = rates;
    return (links.zonesS[link] ||= 1 + this.measureZones(link, rates)) - 1;
  }

  private measureZones(link: number, rates: ZoneRates): number {
    const { zones } = this.trip;
    const { firstArc, lastArc, lengthM } = this.links;
    if (!zones.isInRange(firstArc[link] ^ 1, lastArc[link], lengthM[link])) return 0;
    let price = 0;
    for (const leg of this.walker.addLegs(link, [])) {
      for (const overlap of zones.along(leg)) {
        price += lengthOf(overlap) * (rates.get(overlap.item) ?? 0);
      }
      if (price === Infinity) break;
    }
    return price;
  }
}

/** The ways from origin to destination along one arc, where they share one. */
function directLegs({ origin, destination }: Trip): Leg[] {
  return origin.legs.flatMap(({ arc, fromM }) =>
    destination.legs
      .filter((last) => last.arc === arc && last.toM > fromM)
      .map(({ toM }) => ({ arc, fromM, toM })),
  );
}
