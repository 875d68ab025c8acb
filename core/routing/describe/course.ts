import { sliceLine } from "../../geo/clip";
import { distancesAlongM } from "../../geo/measure";
import type { LngLat } from "../../geo/types";
import { arcLine, extendLine, roundPoint, type RoadGraph } from "../../graph/roadGraph";
import type { Candidate } from "../choice/candidate";
import type { Leg } from "../leg";

/** A candidate drawn out as a line. */
export interface Course {
  legs: Leg[];
  line: LngLat[];
  /** For each leg, and then for the end: its first point in the line, its distance and its time. */
  firstPoints: number[];
  startsM: number[];
  startsS: number[];
}

export function traceCourse(graph: RoadGraph, { legs, timesS }: Candidate): Course {
  const line = drivenLine(graph, legs[0]);
  const firstPoints = [0, line.length - 1];
  for (let i = 1; i < legs.length; i++) {
    if (i < legs.length - 1) extendLine(graph, line, legs[i].arc);
    else line.push(...drivenLine(graph, legs[i]).slice(1));
    firstPoints.push(line.length - 1);
  }
  const alongM = distancesAlongM(line);
  return { legs, line, firstPoints, startsM: firstPoints.map((i) => alongM[i]), startsS: timesS };
}

function drivenLine(graph: RoadGraph, { arc, fromM, toM }: Leg): LngLat[] {
  const reachesEnd = toM === graph.edgeLengthM[arc >> 1];
  return sliceLine(arcLine(graph, arc), fromM, reachesEnd ? Infinity : toM).map(roundPoint);
}
