import {
  arcsAfter,
  hasFlag,
  isDrivable,
  mainArcCount,
  type RoadGraph,
} from "@/core/graph/roadGraph";
import { turnAngleDeg } from "@/core/graph/turns";
import { throughRoadsAfter } from "./runs";

const MIN_STRETCH_M = 400;
const MAX_STRETCH_M = 1000;
const MIN_LAST_STRETCH_M = 200;
const SAME_ROAD_DEG = 45;

/** Follows each main road in each direction and numbers its lengths from 1, ending them at junctions. */
export function numberStretches(graph: RoadGraph): Uint16Array {
  const arcStretch = new Uint16Array(mainArcCount(graph));
  let stretch = 0;
  for (const road of wholeRoads(graph)) {
    let leftM = road.reduce((sum, arc) => sum + graph.edgeLengthM[arc >> 1], 0);
    let startedAtM = leftM;
    stretch++;
    for (const arc of road) {
      arcStretch[arc] = stretch;
      leftM -= graph.edgeLengthM[arc >> 1];
      const enoughM = throughRoadsAfter(graph, arc).length > 1 ? MIN_STRETCH_M : MAX_STRETCH_M;
      if (startedAtM - leftM < enoughM || leftM < MIN_LAST_STRETCH_M) continue;
      startedAtM = leftM;
      stretch++;
    }
  }
  return arcStretch;
}

/** Every main arc, in chains that go straight on for as long as the road does. */
function wholeRoads(graph: RoadGraph): number[][] {
  const arcs = [...Array(mainArcCount(graph)).keys()].filter((arc) => isDrivable(graph, arc));
  const next = new Map(arcs.map((arc) => [arc, straightOn(graph, arc)]));
  const followers = new Set(next.values());
  const unused = new Set(arcs);
  // Roads with a first arc go first; whatever is left runs in rings.
  return [...arcs.filter((arc) => !followers.has(arc)), ...arcs].flatMap((first) => {
    const road: number[] = [];
    let arc: number | undefined = first;
    for (; arc !== undefined && unused.delete(arc); arc = next.get(arc)) road.push(arc);
    return road.length > 0 ? [road] : [];
  });
}

function straightOn(graph: RoadGraph, arc: number): number | undefined {
  const bendDeg = (next: number): number => Math.abs(turnAngleDeg(graph, arc, next));
  return arcsAfter(graph, arc)
    .filter((next) => graph.edgeClass[next >> 1] === graph.edgeClass[arc >> 1])
    .filter((next) => hasFlag(graph, next, "ramp") === hasFlag(graph, arc, "ramp"))
    .sort((a, b) => bendDeg(a) - bendDeg(b))
    .find((next) => bendDeg(next) <= SAME_ROAD_DEG);
}
