import { armCount } from "../../graph/roadGraph";
import { priceOf, type Rules } from "../costs/rules";
import { turnEffortS } from "../costs/tallies";
import { lengthOf, type Leg } from "../leg";
import type { Overlap } from "../obstacles/shapeLayer";
import type { Trip } from "../trip";
import type { ZoneToAvoid } from "../types";
import { NONE, type LinkTable } from "./linkTable";
import { LinkWalker, type Scope } from "./linkWalker";
import type { TurnBans } from "./turnBans";

/** The first link is no road. Its turns are the ways to set off. */
export const ORIGIN = 1;

// A moving driver is turned round on the spot only when the road ahead leads nowhere.
const BACKWARD_START_S = 3600;
const USED_ROAD_SURCHARGE = 0.4;

/** The roads as one trip sees them. It grows as searches explore it, and they all share it. */
export class TripNetwork {
  readonly links: LinkTable;
  private readonly trip: Trip;
  private readonly scope: Scope;
  private readonly bans: TurnBans;
  private readonly walker: LinkWalker;
  /** The links that end at the destination are made first, so they are those up to this one. */
  private readonly lastArrival: number;
  private readonly arrivals: Map<number, number>;
  private readonly zoneOverlaps = new Map<number, Overlap<ZoneToAvoid>[]>();
  private readonly begunBans = new Map<number, number[][]>();

  /** Takes over the table from whichever network had it before. */
  constructor(trip: Trip, scope: Scope, bans: TurnBans, links: LinkTable) {
    this.links = links;
    this.trip = trip;
    this.scope = scope;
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
    const mayTurnBack = reachNeeded <= this.scope.uTurnCells && armCount(graph, node) !== 2;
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
  priceOf(link: number, rules: Rules): number {
    const { links } = this;
    let price = priceOf(links, link, rules);
    if (rules.usedArcs?.has(links.firstArc[link]))
      price += USED_ROAD_SURCHARGE * links.effortS[link];
    if (rules.zoneRates === null || links.isZoneFree[link] || price === Infinity) return price;
    for (const overlap of this.zonesOn(link))
      price += lengthOf(overlap) * (rules.zoneRates.get(overlap.item) ?? 0);
    return price;
  }

  allows(leg: Leg, rules: Rules): boolean {
    return (
      this.walker.isOpen(leg.arc, 0) && this.priceOf(this.walker.partLink(leg), rules) < Infinity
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

  private zonesOn(link: number): Overlap<ZoneToAvoid>[] {
    const { zones } = this.trip;
    const { firstArc, lastArc, lengthM } = this.links;
    const overlaps = zones.isInRange(firstArc[link] ^ 1, lastArc[link], lengthM[link])
      ? (this.zoneOverlaps.get(link) ?? zones.alongAll(this.walker.addLegs(link, [])))
      : [];
    if (overlaps.length > 0) this.zoneOverlaps.set(link, overlaps);
    else this.links.isZoneFree[link] = 1;
    return overlaps;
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
