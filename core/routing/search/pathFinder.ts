import type { RoadGraph } from "../../graph/roadGraph";
import { Refusal } from "../../refusal";
import { TripCosts, type Rules } from "../costs/tripCosts";
import { lengthOf, wholeLeg, type Leg } from "../leg";
import type { Trip } from "../trip";
import { AStar, type Query } from "./aStar";
import { isCutOff } from "./cutOff";
import { Estimate } from "./estimate";
import { measureLandmarks } from "./landmarks";

const SMALL_POCKET_NODES = 150;
const LARGE_POCKET_NODES = 20_000;
const U_TURN_CELLS = 8;
// A moving driver is turned round on the spot only when the road ahead leads nowhere.
const BACKWARD_START_S = 3600;

/** Finds the cheapest path for a trip under one set of rules. */
export class PathFinder {
  private readonly graph: RoadGraph;
  private readonly levels: number[];
  private readonly aStar: AStar;
  private landmarkCosts: Uint16Array;
  private landmarksFitLevels: boolean;

  constructor(graph: RoadGraph, levels: number[]) {
    this.graph = graph;
    this.levels = levels;
    this.aStar = new AStar(graph);
    this.landmarkCosts = graph.landmarkCosts;
    this.landmarksFitLevels = levels.every((level, i) => level === graph.landmarkLevels[i]);
  }

  tune(): void {
    if (this.landmarksFitLevels) return;
    this.landmarkCosts = measureLandmarks(this.graph, this.levels);
    this.landmarksFitLevels = true;
  }

  find(trip: Trip, rules: Rules): Leg[] | null {
    if (trip.input.isOutOfTime?.()) {
      throw new Refusal("timedOut", "Finding a route took too long. Please try again.");
    }
    const costs = new TripCosts(trip, rules);
    const direct = directLeg(trip, costs);
    const arcs = this.search(this.queryFor(trip, rules, costs, direct?.cost ?? Infinity));
    if (arcs) return legsAlong(trip, arcs);
    return direct ? [direct.leg] : null;
  }

  /** Keeps to the streets in focus, but tries every street and U-turn before it gives up. */
  private search(query: Query): number[] | null {
    if (query.starts.length === 0 || isCutOff(this.graph, query, SMALL_POCKET_NODES)) return null;
    const arcs = this.aStar.search(query);
    if (arcs || query.maxCost < Infinity || isCutOff(this.graph, query, LARGE_POCKET_NODES))
      return arcs;
    return this.aStar.search({ ...query, focus: new Int8Array(query.focus.length), uTurnCells: 0 });
  }

  private queryFor(trip: Trip, rules: Rules, costs: TripCosts, maxCost: number): Query {
    const starts = trip.origin.legs
      .map((leg) => ({ arc: leg.arc, cost: startCost(trip, costs, leg) }))
      .filter(({ cost }) => cost < Infinity);
    const goals = trip.destination.legs
      .map((leg) => ({
        arc: leg.arc,
        node: this.graph.arcHead[leg.arc ^ 1],
        cost: costs.ofLeg(leg),
      }))
      .filter(({ cost }) => cost < Infinity);
    const riskTablesHold =
      this.landmarksFitLevels && rules.caution !== "none" && !rules.stayOnFreeways;
    return {
      starts,
      goals,
      costs,
      estimate: new Estimate(this.landmarkCosts, goals, riskTablesHold ? rules.lambda : null),
      focus: trip.focus,
      uTurnCells: trip.input.headingDeg === undefined ? -1 : U_TURN_CELLS,
      maxCost,
    };
  }
}

function startCost({ origin }: Trip, costs: TripCosts, leg: Leg): number {
  return costs.ofLeg(leg) + (origin.backwardArcs.includes(leg.arc) ? BACKWARD_START_S : 0);
}

/** The way from origin to destination along one arc, when they share one and it is open. */
function directLeg(trip: Trip, costs: TripCosts): { leg: Leg; cost: number } | undefined {
  return trip.origin.legs
    .flatMap(({ arc, fromM }) =>
      trip.destination.legs
        .filter((last) => last.arc === arc && last.toM > fromM)
        .map(({ toM }) => ({ arc, fromM, toM })),
    )
    .map((leg) => ({ leg, cost: startCost(trip, costs, leg) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)[0];
}

function legsAlong({ graph, origin, destination }: Trip, arcs: number[]): Leg[] {
  return [
    ...origin.legs.filter((leg) => leg.arc === arcs[0] && lengthOf(leg) > 0),
    ...arcs.slice(1, -1).map((arc) => wholeLeg(graph, arc)),
    ...destination.legs.filter((leg) => leg.arc === arcs[arcs.length - 1] && lengthOf(leg) > 0),
  ];
}
