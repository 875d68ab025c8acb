import { ROAD_CLASS } from "../../graph/format";
import {
  arcsAfter,
  armCount,
  hasFlag,
  isFreeway,
  labelOf,
  type RoadGraph,
} from "../../graph/roadGraph";
import { turnAngleDeg } from "../../graph/turns";
import type { Manoeuvre } from "../types";

/** One way out of a junction. A right turn is positive. */
interface Exit {
  arc: number;
  angleDeg: number;
  sizeDeg: number;
}

const STRAIGHT_DEG = 20;
const SLIGHT_DEG = 50;
const CORNER_DEG = 70;
const SHARP_DEG = 135;
// Another road makes a fork if it too is within this of straight on, or nearly as straight as ours.
const FORK_DEG = 35;
const NEARLY_AS_STRAIGHT_DEG = 15;

/** What to tell a driver who goes from one arc to the next, or null where the way is obvious. */
export function manoeuvreAt(graph: RoadGraph, from: number, to: number): Manoeuvre | null {
  if (to === (from ^ 1)) return "uTurn";
  if (armCount(graph, graph.arcHead[from]) === 2) return null;

  const taken = exitOf(graph, from, to);
  const rival = straightestRival(graph, from, taken);
  if (taken.sizeDeg > SLIGHT_DEG) {
    const isBend = isSameRoad(graph, from, to) && (!rival || rival.sizeDeg > SHARP_DEG);
    return isBend ? null : turnOf(taken.angleDeg);
  }
  if (!rival) return null;
  const forkDeg = hasFlag(graph, from, "ramp")
    ? CORNER_DEG
    : Math.max(FORK_DEG, taken.sizeDeg + NEARLY_AS_STRAIGHT_DEG);
  if (rival.sizeDeg <= forkDeg) return forkManoeuvre(graph, from, taken, rival);

  const mainRoadTurnsAway =
    isNamedAlike(graph, from, rival.arc) &&
    graph.edgeClass[rival.arc >> 1] < graph.edgeClass[to >> 1];
  return mainRoadTurnsAway ? turnOf(taken.angleDeg) : null;
}

export function turnOf(angleDeg: number): Manoeuvre {
  const sizeDeg = Math.abs(angleDeg);
  const isLeft = angleDeg < 0;
  if (sizeDeg <= STRAIGHT_DEG) return "straight";
  if (sizeDeg <= SLIGHT_DEG) return isLeft ? "slightLeft" : "slightRight";
  if (sizeDeg <= SHARP_DEG) return isLeft ? "left" : "right";
  return isLeft ? "sharpLeft" : "sharpRight";
}

export function isNamedAlike(graph: RoadGraph, a: number, b: number): boolean {
  const { name, ref } = labelOf(graph, a);
  const other = labelOf(graph, b);
  return (name !== undefined && name === other.name) || (ref !== undefined && ref === other.ref);
}

function forkManoeuvre(graph: RoadGraph, from: number, taken: Exit, rival: Exit): Manoeuvre | null {
  const isLeft = taken.angleDeg < rival.angleDeg;
  const wasRamp = hasFlag(graph, from, "ramp");
  const isRamp = hasFlag(graph, taken.arc, "ramp");
  if (!wasRamp && isRamp !== hasFlag(graph, rival.arc, "ramp")) {
    if (!isRamp) return null;
    return isLeft ? "rampLeft" : "rampRight";
  }

  const keepsName = isNamedAlike(graph, from, taken.arc) && !isNamedAlike(graph, from, rival.arc);
  const isStraighter = rival.sizeDeg - taken.sizeDeg > (keepsName ? 0 : STRAIGHT_DEG);
  if (isStraighter && !wasRamp && !isFreeway(graph, from)) return null;
  return isLeft ? "keepLeft" : "keepRight";
}

function exitOf(graph: RoadGraph, from: number, arc: number): Exit {
  const angleDeg = turnAngleDeg(graph, from, arc);
  return { arc, angleDeg, sizeDeg: Math.abs(angleDeg) };
}

function straightestRival(graph: RoadGraph, from: number, taken: Exit): Exit | null {
  let rival: Exit | null = null;
  for (const arc of arcsAfter(graph, from)) {
    if (arc === taken.arc || arc === (from ^ 1) || !couldBeMistaken(graph, from, taken, arc)) {
      continue;
    }
    const exit = exitOf(graph, from, arc);
    if (!rival || exit.sizeDeg < rival.sizeDeg) rival = exit;
  }
  return rival;
}

/** Nobody takes a driveway for the way on, nor a much smaller road unless theirs turns a corner. */
function couldBeMistaken(graph: RoadGraph, from: number, taken: Exit, other: number): boolean {
  if (isSideEntrance(graph, other)) return isSideEntrance(graph, taken.arc);
  if (taken.sizeDeg > CORNER_DEG || hasFlag(graph, taken.arc, "ramp")) return true;
  const classesBelow =
    graph.edgeClass[other >> 1] -
    Math.max(graph.edgeClass[from >> 1], graph.edgeClass[taken.arc >> 1]);
  return classesBelow <= (isNamedAlike(graph, from, taken.arc) ? 0 : 1);
}

function isSideEntrance(graph: RoadGraph, arc: number): boolean {
  return graph.edgeClass[arc >> 1] === ROAD_CLASS.service || graph.edgeEstate[arc >> 1] !== 0;
}

function isSameRoad(graph: RoadGraph, from: number, to: number): boolean {
  const hasSameName = labelOf(graph, from).name === labelOf(graph, to).name;
  return hasSameName && graph.edgeClass[from >> 1] === graph.edgeClass[to >> 1];
}
