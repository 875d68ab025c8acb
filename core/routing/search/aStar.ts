import FlatQueue from "flatqueue";
import { armCount, type RoadGraph } from "../../graph/roadGraph";
import { turnTimeS } from "../../graph/turns";
import type { TripCosts } from "../costs/tripCosts";
import type { Estimate, Goal } from "./estimate";
import { NO_ARC, Trail } from "./trail";

export interface Query {
  /** Each first arc, with the cost of getting to its end. */
  starts: { arc: number; cost: number }[];
  /** Each last arc, with the node that it leaves and the cost of its driven part. */
  goals: (Goal & { arc: number })[];
  costs: TripCosts;
  estimate: Estimate;
  focus: Int8Array;
  /** U-turns are tried this near to what is in focus. -1 tries none. */
  uTurnCells: number;
  /** Only a path that costs less is of interest. */
  maxCost: number;
}

/** A turn counts for more than the time it takes, which keeps routes simple. */
export const TURN_DISLIKE = 1.5;

const SEVERAL_ARCS = -2;

/** A* over arcs, not nodes, so that turns can be costed and banned. */
export class AStar {
  private readonly graph: RoadGraph;
  private readonly trail: Trail;
  private readonly queue = new FlatQueue<number>();

  constructor(graph: RoadGraph) {
    this.graph = graph;
    this.trail = new Trail(graph);
  }

  /** The arcs of the cheapest path, or null if there is none. */
  search(query: Query): number[] | null {
    const { graph, trail, queue } = this;
    this.start(query);
    let bestCost = query.maxCost;
    let bestArcs: number[] | null = null;
    while ((queue.peekValue() ?? Infinity) < bestCost) {
      const arc = queue.pop() as number;
      const node = graph.arcHead[arc];
      const cellsAway = query.focus[graph.nodeCell[node]];
      this.branch(query, arc, cellsAway);
      if (cellsAway > 0) continue;
      for (const goal of query.goals) {
        if (goal.node !== node || !this.mayTurn(query, arc, goal.arc, cellsAway)) continue;
        const cost = this.costAfterTurn(arc, goal.arc) + goal.cost;
        if (cost >= bestCost) continue;
        bestCost = cost;
        bestArcs = [...trail.arcsTo(arc), goal.arc];
      }
    }
    return bestArcs;
  }

  private start({ starts, estimate }: Query): void {
    this.trail.clear();
    this.queue.clear();
    for (const { arc, cost } of starts) {
      this.trail.improve(arc, NO_ARC, cost);
      this.queue.push(arc, cost + estimate.from(this.graph.arcHead[arc]));
    }
  }

  private branch(query: Query, arc: number, cellsAway: number): void {
    const { arcHead, nodeFirstExit, exits, arcReach } = this.graph;
    const node = arcHead[arc];
    for (let i = nodeFirstExit[node], end = nodeFirstExit[node + 1]; i < end; i++) {
      const exit = exits[i];
      if (arcReach[exit] >= cellsAway && this.mayTurn(query, arc, exit, cellsAway)) {
        this.follow(query, arc, exit);
      }
    }
  }

  private mayTurn(query: Query, from: number, to: number, cellsAway: number): boolean {
    if (to === (from ^ 1)) {
      if (cellsAway > query.uTurnCells || armCount(this.graph, this.graph.arcHead[from]) === 2)
        return false;
    }
    return !this.trail.isBanned(from, to);
  }

  /** Drives on for as long as there is no choice to make, which spares the queue most arcs. */
  private follow(query: Query, from: number, first: number): void {
    let previous = from;
    let arc = first;
    while (arc !== NO_ARC) {
      const cost = this.costAfterTurn(previous, arc) + query.costs.ofArc(arc);
      if (!this.trail.improve(arc, previous, cost)) return;
      const next = this.onlyArcAfter(query, arc);
      if (next === SEVERAL_ARCS) {
        this.queue.push(arc, cost + query.estimate.from(this.graph.arcHead[arc]));
        return;
      }
      previous = arc;
      arc = next;
    }
  }

  private onlyArcAfter({ focus, uTurnCells }: Query, arc: number): number {
    const { arcHead, nodeCell, nodeFirstExit, exits, arcReach } = this.graph;
    const node = arcHead[arc];
    const cellsAway = focus[nodeCell[node]];
    // Goals, U-turns and turn restrictions are dealt with as arcs leave the queue.
    if (cellsAway === 0 || cellsAway <= uTurnCells || this.trail.isRestricted(arc))
      return SEVERAL_ARCS;
    let only = NO_ARC;
    for (let i = nodeFirstExit[node], end = nodeFirstExit[node + 1]; i < end; i++) {
      const exit = exits[i];
      if (exit === (arc ^ 1) || arcReach[exit] < cellsAway) continue;
      if (only !== NO_ARC) return SEVERAL_ARCS;
      only = exit;
    }
    return only;
  }

  private costAfterTurn(from: number, to: number): number {
    return this.trail.costs[from] + TURN_DISLIKE * turnTimeS(this.graph, from, to);
  }
}
