import { pointAlong } from "../../geo/clip";
import { bearingDeg, turnDeg } from "../../geo/measure";
import { arcsAfter, hasFlag, isFreeway, type RoadGraph } from "../../graph/roadGraph";
import type { Course } from "../describe/course";
import type { Step } from "../types";
import { isNamedAlike, manoeuvreAt, turnOf } from "./junction";

/** One thing for the driver to do. It begins with leg `first`, and is done at the start of leg `onto`. */
export interface Move extends Pick<Step, "manoeuvre" | "roundabout"> {
  first: number;
  onto: number;
  /** A ramp joins a freeway, with no choice to make. */
  merges?: boolean;
}

const SLIP_LANE_M = 150;
// Turns this close together are one crossing of a divided road.
const ONE_JUNCTION_M = 30;
const U_TURN_DEG = 150;
const HEADING_OVER_M = 35;
const HEADING_POINTS = 20;

export function movesAlong(graph: RoadGraph, course: Course): Move[] {
  const moves: Move[] = [];
  for (let leg = 1; leg < course.legs.length; leg++) {
    const move =
      roundaboutAt(graph, course, leg) ?? turnAt(graph, course, leg) ?? mergeAt(graph, course, leg);
    if (!move) continue;
    const joined = moves.length > 0 && asUTurn(graph, course, moves[moves.length - 1], move);
    if (joined) moves[moves.length - 1] = joined;
    else moves.push(move);
    leg = move.onto;
  }
  return moves;
}

/** The direction in which the course runs on from the start of a leg. */
export function headingFrom({ line, firstPoints }: Course, leg: number): number {
  const ahead = line.slice(firstPoints[leg], firstPoints[leg] + HEADING_POINTS);
  return bearingDeg(ahead[0], pointAlong(ahead, HEADING_OVER_M));
}

function roundaboutAt(graph: RoadGraph, course: Course, first: number): Move | null {
  const { legs } = course;
  // A trip may start on the roundabout itself.
  const entry = first === 1 && hasFlag(graph, legs[0].arc, "roundabout") ? 0 : first;
  const onto = endOfRun(graph, course, entry, "roundabout");
  if (onto === entry || onto === legs.length) return null;
  const passed = legs
    .slice(entry, onto - 1)
    .filter(({ arc }) => arcsAfter(graph, arc).some((exit) => !hasFlag(graph, exit, "roundabout")));
  const roundabout = {
    exit: passed.length + 1,
    turnDeg: Math.round(angleAcross(course, first, onto)),
  };
  return { manoeuvre: "roundabout", roundabout, first, onto };
}

function turnAt(graph: RoadGraph, course: Course, first: number): Move | null {
  const { legs, startsM } = course;
  const manoeuvre = manoeuvreAt(graph, legs[first - 1].arc, legs[first].arc);
  if (!manoeuvre) return null;
  // A short slip lane between two streets is, to the driver, simply the turn.
  const onto = endOfRun(graph, course, first, "ramp");
  const isSlipLane =
    onto > first &&
    onto < legs.length &&
    startsM[onto] - startsM[first] <= SLIP_LANE_M &&
    !isFreeway(graph, legs[onto].arc);
  const turn = isSlipLane ? turnOf(angleAcross(course, first, onto)) : "straight";
  return turn === "straight" ? { manoeuvre, first, onto: first } : { manoeuvre: turn, first, onto };
}

function mergeAt(graph: RoadGraph, { legs }: Course, leg: number): Move | null {
  const { arc } = legs[leg];
  const merges =
    hasFlag(graph, legs[leg - 1].arc, "ramp") &&
    isFreeway(graph, arc) &&
    !hasFlag(graph, arc, "ramp");
  return merges ? { manoeuvre: "straight", first: leg, onto: leg, merges } : null;
}

function asUTurn(graph: RoadGraph, course: Course, before: Move, after: Move): Move | null {
  const { legs, startsM } = course;
  if (before.roundabout || after.roundabout) return null;
  if (startsM[after.first] - startsM[before.onto] > ONE_JUNCTION_M) return null;
  const { first } = before;
  const { onto } = after;
  const turnsBack = Math.abs(angleAcross(course, first, onto)) >= U_TURN_DEG;
  const isUTurn = turnsBack && isNamedAlike(graph, legs[first - 1].arc, legs[onto].arc);
  return isUTurn ? { manoeuvre: "uTurn", first, onto } : null;
}

/** The first leg from `first` on that lacks the flag. */
function endOfRun(
  graph: RoadGraph,
  { legs }: Course,
  first: number,
  flag: "ramp" | "roundabout",
): number {
  let end = first;
  while (end < legs.length && hasFlag(graph, legs[end].arc, flag)) end++;
  return end;
}

function angleAcross(course: Course, first: number, onto: number): number {
  const end = course.firstPoints[first] + 1;
  const behind = course.line.slice(Math.max(0, end - HEADING_POINTS), end).reverse();
  return turnDeg(
    bearingDeg(pointAlong(behind, HEADING_OVER_M), behind[0]),
    headingFrom(course, onto),
  );
}
