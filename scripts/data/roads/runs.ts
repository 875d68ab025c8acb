import { columnAndRow, FAR_CELLS } from "@/core/graph/cells";
import type { GraphArrays } from "@/core/graph/format";
import {
  arcsAfter,
  armsAfter,
  mainArcCount,
  stretchOf,
  type RoadGraph,
} from "@/core/graph/roadGraph";
import { isThroughRoad } from "@/core/graph/runs";
import { turnTimeS } from "@/core/graph/turns";

type Runs = Pick<GraphArrays, "runEnd" | "runTenths" | "runLengthM" | "runReach">;

/** Sums up, for each main arc, the road that follows it for as long as nothing changes. */
export function findRuns(graph: RoadGraph): Runs {
  const restricted = new Set(graph.bannedTurns.flatMap((arcs) => arcs.slice(0, -1)));
  const next = Array.from({ length: mainArcCount(graph) }, (_, arc) =>
    restricted.has(arc) ? undefined : nextInRun(graph, arc),
  );
  const rests = next.map((second, first) => {
    const rest: number[] = [];
    for (let arc = second; arc !== undefined && arc !== first; arc = next[arc]) rest.push(arc);
    return rest;
  });
  return {
    runEnd: Uint32Array.from(rests, (rest, arc) => rest.at(-1) ?? arc),
    runTenths: Uint16Array.from(rests, (rest) => sum(rest.map((arc) => graph.arcTenths[arc]))),
    runLengthM: Float32Array.from(rests, (rest) =>
      sum(rest.map((arc) => graph.edgeLengthM[arc >> 1])),
    ),
    runReach: Int8Array.from(rests, (rest) => reachOfSideStreets(graph, rest)),
  };
}

/** The through roads that meet the end of an arc, whichever way they run. */
export function throughRoadsAfter(graph: RoadGraph, arc: number): number[] {
  return armsAfter(graph, arc).filter((arm) => arm !== (arc ^ 1) && isThroughRoad(graph, arm));
}

function nextInRun(graph: RoadGraph, arc: number): number | undefined {
  const [next, ...others] = throughRoadsAfter(graph, arc);
  if (next === undefined || others.length > 0) return undefined;
  // One stretch has one class of road, so this leaves every part of the cost the same.
  const isAlike =
    stretchOf(graph, next) === stretchOf(graph, arc) &&
    graph.edgePrecinct[next >> 1] === graph.edgePrecinct[arc >> 1] &&
    graph.edgeEstate[next >> 1] === graph.edgeEstate[arc >> 1];
  const areThrough = graph.arcReach[arc] === FAR_CELLS && graph.arcReach[next] === FAR_CELLS;
  return isAlike && areThrough && turnTimeS(graph, arc, next) === 0 ? next : undefined;
}

/** How near to the run's start a trip's end must be for any junction along it to matter. */
function reachOfSideStreets(graph: RoadGraph, rest: number[]): number {
  if (rest.length === 0) return FAR_CELLS;
  const cells = rest.map((arc) => columnAndRow(graph.nodeCell[graph.arcHead[arc ^ 1]]));
  const reaches = rest.map((arc, i) => {
    const sideStreets = arcsAfter(graph, arc ^ 1).filter((exit) => !isThroughRoad(graph, exit));
    const cellsOn = Math.max(
      Math.abs(cells[i][0] - cells[0][0]),
      Math.abs(cells[i][1] - cells[0][1]),
    );
    return cellsOn + Math.max(0, ...sideStreets.map((exit) => graph.arcReach[exit]));
  });
  return Math.min(FAR_CELLS, Math.max(...reaches));
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
