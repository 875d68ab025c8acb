import { hasFlag, isFreeway, labelOf, type RoadGraph } from "../../graph/roadGraph";
import type { Course } from "../describe/course";
import type { Step } from "../types";
import { headingFrom, movesAlong, type Move } from "./moves";
import { departureText, instructionText, type Target } from "./wording";

// An unnamed piece this short is only the mouth of the road beyond it.
const CONNECTOR_M = 60;

/** `startsBackwards` is for a moving driver whose route begins behind them. */
export function stepsAlong(graph: RoadGraph, course: Course, startsBackwards: boolean): Step[] {
  const { legs, startsM, startsS } = course;
  let road = roadName(graph, legs[0].arc);
  const text = departureText(headingFrom(course, 0), road, startsBackwards);
  const steps: Step[] = [{ manoeuvre: "depart", text, road, alongM: 0, alongS: 0 }];

  movesAlong(graph, course).forEach((move, i, moves) => {
    const target = targetOf(graph, course, move, moves[i + 1]?.first ?? legs.length);
    const isSameRoad = target.road === road;
    if (move.manoeuvre === "straight" && (isSameRoad || !target.road)) return;
    // An exit that leads back to the same road goes by its signpost alone.
    if (isSameRoad && move.manoeuvre.startsWith("ramp")) target.road = "";
    road = target.road;
    const step: Step = {
      manoeuvre: move.manoeuvre,
      text: instructionText(move, target, isSameRoad),
      road: [road, target.towards].filter(Boolean).join(" towards "),
      alongM: startsM[move.first],
      alongS: startsS[move.first],
    };
    steps.push(move.roundabout ? { ...step, roundabout: move.roundabout } : step);
  });

  const end = { alongM: startsM[legs.length], alongS: startsS[legs.length] };
  return [...steps, { manoeuvre: "arrive", text: "Arrive at your destination", road: "", ...end }];
}

function targetOf(
  graph: RoadGraph,
  course: Course,
  { first, onto }: Move,
  nextMove: number,
): Target {
  const taken = course.legs[onto].arc;
  const isRamp = hasFlag(graph, taken, "ramp");
  const { signRef, signPlaces = "" } =
    isRamp || isFreeway(graph, taken) ? labelOf(graph, taken) : {};
  const ahead = arcAhead(graph, course, onto, nextMove);
  // A signpost's number is sometimes that of the road being left, so it needs the road ahead to agree.
  const road = signRef && signRef === labelOf(graph, ahead).ref ? signRef : roadName(graph, ahead);
  return {
    road,
    towards: signPlaces === road ? "" : signPlaces,
    isRamp,
    leavesFreeway: isFreeway(graph, course.legs[first - 1].arc),
  };
}

/** The arc that names a move: past any ramps, and past a short unnamed piece before the next move. */
function arcAhead(
  graph: RoadGraph,
  { legs, startsM }: Course,
  onto: number,
  nextMove: number,
): number {
  let leg = onto;
  for (; leg < legs.length - 1; leg++) {
    const isShort = leg + 1 < nextMove && startsM[leg + 1] - startsM[onto] <= CONNECTOR_M;
    const isConnector = isShort && !roadName(graph, legs[leg].arc);
    if (!isConnector && !hasFlag(graph, legs[leg].arc, "ramp")) break;
  }
  return legs[leg].arc;
}

/** Freeways go by their numbers, and streets by their names. */
function roadName(graph: RoadGraph, arc: number): string {
  const { name, ref } = labelOf(graph, arc);
  return (isFreeway(graph, arc) ? (ref ?? name) : (name ?? ref)) ?? "";
}
