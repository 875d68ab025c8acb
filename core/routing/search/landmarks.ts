import { TreeGrower } from "../../graph/cheapestTree";
import type { RoadGraph } from "../../graph/roadGraph";
import { standingCosts } from "../costs/standingCosts";

export const LANDMARKS = 6;

/** The λ of each table of costs. The first ignores risk, so it holds whatever the levels are. */
export const TABLE_LAMBDAS = [null, 0, 300, 1500];

export interface Landmarks {
  costs: Uint16Array;
  /** False when they were measured at other risk levels, so that only the first table holds. */
  fitLevels: boolean;
}

export const MAX_COST_S = 0xffff;

/** A node's tables lie side by side, since a trip's searches meet the same nodes. */
export function firstCostOf(node: number, table: number): number {
  return (node * TABLE_LAMBDAS.length + table) * LANDMARKS;
}

/** The cost between each landmark and each node, in whole seconds. */
export function measureLandmarks(graph: RoadGraph, levels: number[]): Uint16Array {
  const nodeCount = graph.nodeCell.length;
  const stored = new Uint16Array(TABLE_LAMBDAS.length * nodeCount * LANDMARKS);
  const grower = new TreeGrower(graph);
  TABLE_LAMBDAS.forEach((lambda, table) => {
    const arcCosts = costsEitherWay(graph, levels, lambda);
    graph.landmarkNodes[table].forEach((landmark, i) => {
      const { costs } = grower.cheapestTree(landmark, arcCosts);
      for (let node = 0; node < nodeCount; node++) {
        stored[firstCostOf(node, table) + i] = Math.min(MAX_COST_S, costs[node]);
      }
    });
  });
  return stored;
}

/** Ignoring one-ways makes the cost to a landmark the cost from it, which halves the tables. */
export function costsEitherWay(
  graph: RoadGraph,
  levels: number[],
  lambda: number | null,
): Float64Array {
  const arcCosts = standingCosts(graph, levels, lambda);
  return arcCosts.map((cost, arc) => Math.min(cost, arcCosts[arc ^ 1]));
}
