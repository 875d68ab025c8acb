import { wholeLeg, type Leg } from "../leg";
import type { Trip } from "../trip";

/**
 * Whether bans shut one end of the trip into a pocket of at most `maxNodes`, with the other outside.
 * A search could learn that only by trying every other road in the metro.
 */
export function isCutOff(
  { graph, origin, destination }: Trip,
  isAllowed: (leg: Leg) => boolean,
  maxNodes: number,
): boolean {
  const originEdges = origin.legs.map(({ arc }) => arc >> 1);
  if (destination.legs.some(({ arc }) => originEdges.includes(arc >> 1))) return false;

  function isShutIn(from: number[], wanted: number[], direction: "out" | "in"): boolean {
    const pocket = new Set(from);
    for (const node of pocket) {
      if (pocket.size > maxNodes || wanted.includes(node)) return false;
      for (let i = graph.nodeFirstExit[node]; i < graph.nodeFirstExit[node + 1]; i++) {
        const exit = graph.exits[i];
        const next = graph.arcHead[exit];
        if (!pocket.has(next) && isAllowed(wholeLeg(graph, direction === "out" ? exit : exit ^ 1)))
          pocket.add(next);
      }
    }
    return true;
  }

  const firstNodes = origin.legs.filter(isAllowed).map(({ arc }) => graph.arcHead[arc]);
  const lastNodes = destination.legs.filter(isAllowed).map(({ arc }) => graph.arcHead[arc ^ 1]);
  return isShutIn(lastNodes, firstNodes, "in") || isShutIn(firstNodes, lastNodes, "out");
}
