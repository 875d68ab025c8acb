import { isDrivable, type RoadGraph } from "../../graph/roadGraph";
import type { Query } from "./aStar";

/**
 * Whether bans shut the destination into a pocket of at most `maxNodes`, with the origin outside.
 * A search would learn that only by trying every other road in the metro.
 */
export function isCutOff(
  graph: RoadGraph,
  { starts, goals, costs }: Query,
  maxNodes: number,
): boolean {
  const pocket = new Set(goals.map(({ node }) => node));
  for (const node of pocket) {
    if (pocket.size > maxNodes) return false;
    for (let i = graph.nodeFirstExit[node]; i < graph.nodeFirstExit[node + 1]; i++) {
      const exit = graph.exits[i];
      if (isDrivable(graph, exit ^ 1) && costs.ofArc(exit ^ 1) < Infinity)
        pocket.add(graph.arcHead[exit]);
    }
  }
  return !starts.some(({ arc }) => pocket.has(graph.arcHead[arc]));
}
