import { FAR_CELLS } from "./cells";
import type { RoadGraph } from "./roadGraph";

/** Whether a search tries this road wherever it is, in at least one direction. */
export function isThroughRoad({ arcReach }: RoadGraph, arc: number): boolean {
  return arcReach[arc] === FAR_CELLS || arcReach[arc ^ 1] === FAR_CELLS;
}

/** The arcs that follow this one to the end of its run. */
export function restOfRun(graph: RoadGraph, first: number): number[] {
  const { arcHead, nodeFirstExit, exits, runEnd } = graph;
  const arcs: number[] = [];
  for (let arc = first; arc !== runEnd[first]; arcs.push(arc)) {
    let i = nodeFirstExit[arcHead[arc]];
    while (exits[i] === (arc ^ 1) || !isThroughRoad(graph, exits[i])) i++;
    arc = exits[i];
  }
  return arcs;
}
