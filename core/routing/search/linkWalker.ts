import { armCount, type RoadGraph } from "../../graph/roadGraph";
import { restOfRun } from "../../graph/runs";
import { tallyReports } from "../costs/reportTally";
import { RoadMeter, turnEffortS } from "../costs/tallies";
import { lengthOf, shareOfArc, wholeLeg, type Leg } from "../leg";
import type { Trip } from "../trip";
import type { LinkTable } from "./linkTable";
import type { TurnBans } from "./turnBans";

/** Which roads a trip's searches try. */
export interface Scope {
  /** For each cell, the reach that an arc needs there. */
  cellsAway: Int8Array;
  /** U-turns are tried where no more reach than this is needed. -1 tries none. */
  uTurnCells: number;
}

const CHOICE = -1;
const DEAD_END = -2;
// A one-way ring whose exits are all out of scope would never end.
const MAX_STEPS = 50;

/** Makes links, by driving on from an arc for as long as there is no choice. */
export class LinkWalker {
  private readonly links: LinkTable;
  private readonly trip: Trip;
  private readonly graph: RoadGraph;
  private readonly scope: Scope;
  private readonly bans: TurnBans;
  private readonly meter: RoadMeter;
  private readonly parts = new Map<number, Leg>();

  constructor(trip: Trip, scope: Scope, bans: TurnBans, links: LinkTable) {
    this.links = links;
    this.trip = trip;
    this.graph = trip.graph;
    this.scope = scope;
    this.bans = bans;
    this.meter = new RoadMeter(trip.graph, trip.levels, trip.times);
  }

  /** A link that leads nowhere gets an endless effort. */
  linkFrom(firstArc: number): number {
    const { graph, links } = this;
    const link = links.addLink(firstArc);
    for (let arc = firstArc, steps = 1; ; steps++) {
      this.addPiece(link, arc, graph.arcTenths[arc], graph.edgeLengthM[arc >> 1]);
      if (this.trip.reports.touches(arc)) {
        tallyReports(this.trip, links, link, wholeLeg(graph, arc));
      }
      const reached = this.skipRun(arc);
      if (reached !== arc) this.addPiece(link, arc, graph.runTenths[arc], graph.runLengthM[arc]);
      links.lastArc[link] = reached;

      arc = this.onlyArcAfter(reached);
      if (arc === DEAD_END) links.effortS[link] = Infinity;
      if (arc === DEAD_END || arc === CHOICE || steps === MAX_STEPS) return link;
      links.effortS[link] += turnEffortS(graph, reached, arc);
    }
  }

  /** A link of one leg only, as at either end of the trip. */
  partLink(leg: Leg): number {
    const { graph, links } = this;
    const link = links.addLink(leg.arc);
    this.parts.set(link, leg);
    links.lengthM[link] = graph.edgeLengthM[leg.arc >> 1];
    this.meter.add(
      links,
      link,
      leg.arc,
      graph.arcTenths[leg.arc] * shareOfArc(graph, leg),
      lengthOf(leg),
    );
    tallyReports(this.trip, links, link, leg);
    return link;
  }

  /** Drives the link again, and adds each of its legs to the list. */
  addLegs(link: number, legs: Leg[]): Leg[] {
    const part = this.parts.get(link);
    if (part) return lengthOf(part) > 0 ? [...legs, part] : legs;
    for (let arc = this.links.firstArc[link]; ; arc = this.onlyArcAfter(arc)) {
      legs.push(wholeLeg(this.graph, arc));
      if (this.skipRun(arc) !== arc) {
        for (arc of restOfRun(this.graph, arc)) legs.push(wholeLeg(this.graph, arc));
      }
      if (arc === this.links.lastArc[link]) return legs;
    }
  }

  reachNeededAt(node: number): number {
    return this.scope.cellsAway[this.graph.nodeCell[node]];
  }

  /** Private roads serve only a trip that starts or ends among them. */
  isOpen(arc: number, reachNeeded: number): boolean {
    if (this.graph.arcReach[arc] < reachNeeded) return false;
    const estate = this.graph.edgeEstate[arc >> 1];
    return estate === 0 || this.trip.estates.includes(estate);
  }

  /** Only at a junction, or where the road ends. */
  mayTurnBack(arc: number, reachNeeded: number): boolean {
    const { graph } = this;
    if (reachNeeded > this.scope.uTurnCells) return false;
    return armCount(graph, graph.arcHead[arc]) > 2 || this.onlyWayOn(arc, 0) === DEAD_END;
  }

  private addPiece(link: number, arc: number, tenths: number, lengthM: number): void {
    this.meter.add(this.links, link, arc, tenths, lengthM);
    this.links.lengthM[link] += lengthM;
  }

  /** The last arc of the run if nothing on the way matters to this trip, or else the arc itself. */
  private skipRun(arc: number): number {
    const { arcHead, runEnd, runReach } = this.graph;
    if (arc >= runEnd.length || this.reachNeededAt(arcHead[arc]) <= runReach[arc]) return arc;
    return this.trip.reports.touchesRestOfRun(arc) ? arc : runEnd[arc];
  }

  private onlyArcAfter(arc: number): number {
    const node = this.graph.arcHead[arc];
    const reachNeeded = this.reachNeededAt(node);
    if (reachNeeded <= this.scope.uTurnCells || this.bans.applyAfter(arc)) return CHOICE;
    if (reachNeeded === 0 && this.trip.destination.nodes.includes(node)) return CHOICE;
    return this.onlyWayOn(arc, reachNeeded);
  }

  private onlyWayOn(arc: number, reachNeeded: number): number {
    const { arcHead, nodeFirstExit, exits } = this.graph;
    const node = arcHead[arc];
    let only = DEAD_END;
    for (let i = nodeFirstExit[node], end = nodeFirstExit[node + 1]; i < end; i++) {
      const exit = exits[i];
      if (exit === (arc ^ 1) || !this.isOpen(exit, reachNeeded)) continue;
      if (only !== DEAD_END) return CHOICE;
      only = exit;
    }
    return only;
  }
}
