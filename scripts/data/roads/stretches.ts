import { isMainClass } from "@/core/graph/format";
import { arcsAfter, hasFlag, isDrivable, type RoadGraph } from "@/core/graph/roadGraph";
import { turnAngleDeg } from "@/core/graph/turns";

const STRETCH_M = 700;
const SAME_ROAD_DEG = 45;

/** Follows each main road in each direction, and numbers it in even lengths from 1. */
export function numberStretches(graph: RoadGraph): Uint16Array {
  const arcStretch = new Uint16Array(graph.arcHead.length);
  let count = 0;
  for (const road of wholeRoads(graph)) {
    const roadM = road.reduce((sum, arc) => sum + graph.edgeLengthM[arc >> 1], 0);
    const parts = Math.max(1, Math.round(roadM / STRETCH_M));
    let alongM = 0;
    for (const arc of road) {
      const lengthM = graph.edgeLengthM[arc >> 1];
      arcStretch[arc] = count + 1 + Math.floor((parts * (alongM + lengthM / 2)) / (roadM + 1));
      alongM += lengthM;
    }
    count += parts;
  }
  return arcStretch;
}

/** Every main arc, in runs that go straight on for as long as the road does. */
function wholeRoads(graph: RoadGraph): number[][] {
  const arcs = [...graph.arcHead.keys()].filter(
    (arc) => isMainClass(graph.edgeClass[arc >> 1]) && isDrivable(graph, arc),
  );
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
