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
  const road = roadName(graph, legs[0].arc);
  const text = departureText(headingFrom(course, 0), road, startsBackwards);
  return [
    { manoeuvre: "depart", text, road, alongM: 0, alongS: 0 },
    ...movesAlong(graph, course).map((move) => stepFor(graph, course, move)),
    {
      manoeuvre: "arrive",
      text: "Arrive at your destination",
      road: "",
      alongM: startsM[legs.length],
      alongS: startsS[legs.length],
    },
  ];
}

function stepFor(graph: RoadGraph, course: Course, move: Move): Step {
  const { manoeuvre, roundabout, first } = move;
  const target = targetOf(graph, course, move);
  const step: Step = {
    manoeuvre,
    text: instructionText(move, target),
    road: [target.road, target.towards].filter(Boolean).join(" towards "),
    alongM: course.startsM[first],
    alongS: course.startsS[first],
  };
  if (roundabout) step.roundabout = roundabout;
  return step;
}

function targetOf(graph: RoadGraph, course: Course, { first, onto }: Move): Target {
  const from = course.legs[first - 1].arc;
  const to = course.legs[onto].arc;
  const isSignposted = hasFlag(graph, to, "ramp") || isFreeway(graph, to);
  const { signRef, signPlaces = "" } = isSignposted ? labelOf(graph, to) : {};
  const road =
    signRef ?? (signPlaces && hasFlag(graph, to, "ramp") ? "" : roadAhead(graph, course, onto));
  return {
    road,
    towards: signPlaces,
    isSameRoad: road === roadName(graph, from) && !hasFlag(graph, from, "ramp"),
    leavesFreeway: isFreeway(graph, from),
  };
}

/** The name of the road at a leg, looking past ramps and short unnamed pieces. */
function roadAhead(graph: RoadGraph, { legs, startsM }: Course, first: number): string {
  for (let leg = first; leg < legs.length; leg++) {
    if (hasFlag(graph, legs[leg].arc, "ramp")) continue;
    const name = roadName(graph, legs[leg].arc);
    if (name || startsM[leg + 1] - startsM[first] > CONNECTOR_M) return name;
  }
  return "";
}

/** Freeways go by their numbers, and streets by their names. */
export function roadName(graph: RoadGraph, arc: number): string {
  const { name, ref } = labelOf(graph, arc);
  return (isFreeway(graph, arc) ? (ref ?? name) : (name ?? ref)) ?? "";
}
