import FlatQueue from "flatqueue";
import type { RoadGraph } from "./roadGraph";

export interface Tree {
  /** By node; Infinity where there is no way. */
  costs: Float64Array;
  /** The arc by which each node is reached. */
  arcInto: Uint32Array;
  /** The nodes that were reached, cheapest first. */
  order: Uint32Array;
}

/** Dijkstra's search from one node to all others, blind to turns. */
export class TreeGrower {
  private readonly graph: RoadGraph;
  private readonly tree: Tree;
  private readonly isSettled: Uint8Array;
  private readonly queue: FlatQueue<number>;

  constructor(graph: RoadGraph) {
    const nodeCount = graph.nodeCell.length;
    this.graph = graph;
    this.isSettled = new Uint8Array(nodeCount);
    this.queue = new FlatQueue(graph.arcHead.length);
    this.tree = {
      costs: new Float64Array(nodeCount),
      arcInto: new Uint32Array(nodeCount),
      order: new Uint32Array(nodeCount),
    };
  }

  /** Trees share their large arrays, so each is good only until the next is grown. */
  cheapestTree(root: number, arcCosts: Float64Array): Tree {
    const { isSettled, queue } = this;
    const { nodeFirstExit, exits, arcHead } = this.graph;
    const { costs, arcInto, order } = this.tree;
    isSettled.fill(0);
    costs.fill(Infinity);
    costs[root] = 0;
    let count = 0;
    for (let node: number | undefined = root; node !== undefined; node = queue.pop()) {
      if (isSettled[node]) continue;
      isSettled[node] = 1;
      order[count++] = node;
      for (let i = nodeFirstExit[node], end = nodeFirstExit[node + 1]; i < end; i++) {
        const arc = exits[i];
        const next = arcHead[arc];
        const cost = costs[node] + arcCosts[arc];
        if (cost >= costs[next]) continue;
        costs[next] = cost;
        arcInto[next] = arc;
        queue.push(next, cost);
      }
    }
    return { costs, arcInto, order: order.subarray(0, count) };
  }
}
