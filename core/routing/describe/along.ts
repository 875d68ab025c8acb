import { rulerAt } from "../../geo/measure";
import { stretchOf } from "../../graph/roadGraph";
import type { RoadReport } from "../../reports/types";
import type { RiskLevel } from "../../risk/types";
import type { Leg } from "../leg";
import { passesClosure } from "../obstacles/closures";
import type { Trip } from "../trip";
import type { RouteHazard, Span, Stretch, ZoneCrossing } from "../types";
import type { Course } from "./course";

/** Legs in a row that have one key. */
interface Run extends Span {
  key: number;
  legs: Leg[];
}

const SLOW_FACTOR = 1.7;

export function zoneCrossings({ graph, levels }: Trip, course: Course): ZoneCrossing[] {
  return runsOf(course, (arc) => graph.edgePrecinct[arc >> 1])
    .filter(({ key }) => levels[key] > 0)
    .map(({ key, fromM, toM }) => ({
      stationArea: graph.precincts[key],
      level: levels[key] as RiskLevel,
      fromM,
      toM,
    }));
}

export function stretchesAlong({ graph, times }: Trip, course: Course): Stretch[] {
  return runsOf(course, (arc) => stretchOf(graph, arc))
    .filter(({ key }) => key > 0)
    .map(({ key, fromM, toM, legs }) => {
      const lateS = legs.reduce(
        (sum, { arc }) => sum + times.arcS(arc) - SLOW_FACTOR * times.freeFlowS(arc),
        0,
      );
      return { id: key, fromM, toM, isSlow: lateS > 0 };
    });
}

/** Each report that the course passes, at the place where it comes nearest. */
export function hazardsAlong(trip: Trip, course: Course): RouteHazard[] {
  const { reports } = trip;
  const nearest = new Map<RoadReport, { awayM: number; alongM: number }>();
  course.legs.forEach((leg, i) => {
    if (!reports.touches(leg.arc)) return;
    for (const { item } of reports.along(leg)) {
      if (item.kind === "nearIncident") continue;
      if (item.kind === "closure" && !passesClosure(trip, item.report, leg)) continue;
      const approach = approachOnLeg(course, i, item.report);
      if (approach.awayM < (nearest.get(item.report)?.awayM ?? Infinity)) {
        nearest.set(item.report, approach);
      }
    }
  });
  return [...nearest]
    .map(([{ id, type, lat, lng }, { alongM }]) => ({ id, type, lat, lng, alongM }))
    .sort((a, b) => a.alongM - b.alongM || (a.id < b.id ? -1 : 1));
}

function approachOnLeg(
  { line, firstPoints, startsM }: Course,
  leg: number,
  { lng, lat }: RoadReport,
): { awayM: number; alongM: number } {
  const ruler = rulerAt(lat);
  const legLine = line.slice(firstPoints[leg], firstPoints[leg + 1] + 1);
  const { point, index } = ruler.pointOnLine(legLine, [lng, lat]);
  const intoLegM = ruler.lineDistance([...legLine.slice(0, index + 1), point]);
  return {
    awayM: ruler.distance(point, [lng, lat]),
    alongM: Math.min(startsM[leg] + intoLegM, startsM[leg + 1]),
  };
}

function runsOf({ legs, startsM }: Course, keyOf: (arc: number) => number): Run[] {
  const runs: Run[] = [];
  let first = 0;
  for (let end = 1; end <= legs.length; end++) {
    const key = keyOf(legs[first].arc);
    if (end < legs.length && keyOf(legs[end].arc) === key) continue;
    runs.push({ key, fromM: startsM[first], toM: startsM[end], legs: legs.slice(first, end) });
    first = end;
  }
  return runs;
}
