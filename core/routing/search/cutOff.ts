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

  const onward = [...new Set(origin.legs.filter(isAllowed).map(({ arc }) => graph.arcHead[arc]))];
  const back = [
    ...new Set(destination.legs.filter(isAllowed).map(({ arc }) => graph.arcHead[arc ^ 1])),
  ];
  const sides = [onward, back].map((nodes, flip) => ({ nodes, flip, seen: new Set(nodes) }));
  // The two sides spread by turns, so that the smaller pocket is found at twice its own cost.
  for (let step = 0; step < maxNodes; step++) {
    for (const { nodes, flip, seen } of sides) {
      if (step === nodes.length) return true;
      const node = nodes[step];
      if (sides[flip ^ 1].seen.has(node)) return false;
      for (let i = graph.nodeFirstExit[node]; i < graph.nodeFirstExit[node + 1]; i++) {
        const next = graph.arcHead[graph.exits[i]];
        if (seen.has(next) || !isAllowed(wholeLeg(graph, graph.exits[i] ^ flip))) continue;
        seen.add(next);
        nodes.push(next);
      }
    }
  }
  return false;
}
