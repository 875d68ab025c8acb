import FlatQueue from "flatqueue";
import type { RoadGraph } from "./roadGraph";

export interface Tree {
  /** By node; Infinity where there is no way. */
  costs: Float64Array;
  /** The arc by which each node is reached. */
  arcInto: Uint32Array;
  /** The nodes that were reached, cheapest first. */
  order: number[];
}

/** Dijkstra's search from one node to all others, blind to turns. */
export function cheapestTree(graph: RoadGraph, root: number, arcCosts: Float64Array): Tree {
  const { nodeFirstExit, exits, arcHead, nodeCell } = graph;
  const costs = new Float64Array(nodeCell.length).fill(Infinity);
  const arcInto = new Uint32Array(nodeCell.length);
  const isSettled = new Uint8Array(nodeCell.length);
  const order: number[] = [];
  const queue = new FlatQueue<number>();
  costs[root] = 0;
  for (let node: number | undefined = root; node !== undefined; node = queue.pop()) {
    if (isSettled[node]) continue;
    isSettled[node] = 1;
    order.push(node);
    for (let i = nodeFirstExit[node]; i < nodeFirstExit[node + 1]; i++) {
      const arc = exits[i];
      const cost = costs[node] + arcCosts[arc];
      if (cost >= costs[arcHead[arc]]) continue;
      costs[arcHead[arc]] = cost;
      arcInto[arcHead[arc]] = arc;
      queue.push(arcHead[arc], cost);
    }
  }
  return { costs, arcInto, order };
}
