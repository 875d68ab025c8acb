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

const STRAIGHT_DEG = 20;
const SLIGHT_DEG = 45;
const SHARP_DEG = 135;
const FORK_DEG = 50;

/** What to tell a driver who goes from one arc to the next, or null where the way is obvious. */
export function manoeuvreAt(graph: RoadGraph, from: number, to: number): Manoeuvre | null {
  if (to === (from ^ 1)) return "uTurn";
  if (armCount(graph, graph.arcHead[from]) === 2) return null;

  const angleDeg = turnAngleDeg(graph, from, to);
  const rivals = arcsAfter(graph, from).filter(
    (arc) => arc !== to && arc !== (from ^ 1) && couldBeMistaken(graph, from, to, arc),
  );
  if (Math.abs(angleDeg) > FORK_DEG) {
    const isBend =
      isSameRoad(graph, from, to) &&
      rivals.every((arc) => Math.abs(turnAngleDeg(graph, from, arc)) > SHARP_DEG);
    return isBend ? null : turnOf(angleDeg);
  }

  const fork = rivals.find(
    (arc) =>
      Math.abs(turnAngleDeg(graph, from, arc)) <= Math.max(FORK_DEG - 15, Math.abs(angleDeg) + 15),
  );
  if (fork !== undefined) return forkManoeuvre(graph, from, to, fork);
  const leavesRoad =
    !isSameRoad(graph, from, to) &&
    rivals.some(
      (arc) =>
        isNamedAlike(graph, from, arc) && graph.edgeClass[arc >> 1] < graph.edgeClass[to >> 1],
    );
  return leavesRoad ? turnOf(angleDeg) : null;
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
  const first = labelOf(graph, a);
  const second = labelOf(graph, b);
  return (
    (first.name !== undefined && first.name === second.name) ||
    (first.ref !== undefined && first.ref === second.ref)
  );
}

/** Driveways, car parks and private roads, which nobody takes for the way on. */
export function isSideEntrance(graph: RoadGraph, arc: number): boolean {
  return graph.edgeClass[arc >> 1] === ROAD_CLASS.service || graph.edgeEstate[arc >> 1] !== 0;
}

function forkManoeuvre(
  graph: RoadGraph,
  from: number,
  to: number,
  rival: number,
): Manoeuvre | null {
  const angleDeg = turnAngleDeg(graph, from, to);
  const rivalDeg = turnAngleDeg(graph, from, rival);
  const isLeft = angleDeg < rivalDeg;
  const isRamp = hasFlag(graph, to, "ramp");
  const isRivalRamp = hasFlag(graph, rival, "ramp");
  if (isRamp && !isRivalRamp && !hasFlag(graph, from, "ramp"))
    return isLeft ? "rampLeft" : "rampRight";
  if (isRivalRamp && !isRamp) return null;

  const keepsName = isNamedAlike(graph, from, to) && !isNamedAlike(graph, from, rival);
  const marginDeg = Math.abs(rivalDeg) - Math.abs(angleDeg);
  const isObvious = !isFreeway(graph, from) && marginDeg > (keepsName ? 0 : STRAIGHT_DEG);
  if (isObvious) return null;
  return isLeft ? "keepLeft" : "keepRight";
}

function couldBeMistaken(graph: RoadGraph, from: number, to: number, other: number): boolean {
  if (isSideEntrance(graph, other)) return isSideEntrance(graph, to);
  const classesBelow =
    graph.edgeClass[other >> 1] - Math.max(graph.edgeClass[from >> 1], graph.edgeClass[to >> 1]);
  return hasFlag(graph, to, "ramp") || classesBelow <= (isNamedAlike(graph, from, to) ? 0 : 1);
}

function isSameRoad(graph: RoadGraph, from: number, to: number): boolean {
  const isAlike = labelOf(graph, from).name === labelOf(graph, to).name;
  return isAlike && graph.edgeClass[from >> 1] === graph.edgeClass[to >> 1];
}
