import type { TrafficBasis } from "../../traffic/types";
import type { Candidate } from "../choice/candidate";
import { stepsAlong } from "../instructions/steps";
import { lengthOf, type Leg } from "../leg";
import type { Trip } from "../trip";
import type { Route, SafetyLabel, ZoneCrossing } from "../types";
import { hazardsAlong, stretchesAlong, zoneCrossings } from "./along";
import { traceCourse } from "./course";
import { noticesFor, precinctsOn } from "./notices";
import { mainRoadsOf } from "./via";

/** `plain` is the quickest way with nothing avoided, against which each route is described. */
export function describeRoutes(
  trip: Trip,
  candidates: Candidate[],
  plain: Candidate,
  isFallback: boolean,
): Route[] {
  const plainPrecincts = precinctsOn(trip, plain.legs);
  const plainZones = trip.zones.crossedBy(plain.legs);
  const meetsReports = trip.reports.crossedBy(plain.legs).length > 0;
  const plainHazards = meetsReports ? hazardsAlong(trip, traceCourse(trip.graph, plain)) : [];
  const mainRoads = mainRoadsOf(
    trip.graph,
    candidates.map(({ legs }) => legs),
  );

  return candidates.map((candidate, rank) => {
    const { legs, durationS, exposure, cost } = candidate;
    const course = traceCourse(trip.graph, candidate);
    const crossings = zoneCrossings(trip, course);
    const hazards = hazardsAlong(trip, course);
    const ownZones = plainZones.length > 0 ? trip.zones.crossedBy(legs) : [];
    const hazardIds = plainHazards
      .map(({ id }) => id)
      .filter((id) => !hazards.some((hazard) => hazard.id === id))
      .sort();
    return {
      line: course.line,
      durationS,
      distanceM: course.startsM[legs.length],
      cost,
      label: labelFor(isFallback, crossings.length + hazards.length),
      traffic: trafficBasis(trip, legs),
      via: mainRoads[rank],
      metresByLevel: metresByLevel(crossings),
      crossings,
      hazards,
      avoids: {
        ownZones: plainZones.filter((zone) => !ownZones.includes(zone)).map(({ name }) => name),
        precincts: plainPrecincts.filter(
          (name) => !crossings.some(({ stationArea }) => stationArea === name),
        ),
        hazardIds,
        shareOfExposure: plain.exposure > exposure ? 1 - exposure / plain.exposure : 0,
        extraS: Math.max(0, durationS - plain.durationS),
      },
      notices: noticesFor(trip, legs, plain.legs),
      steps: stepsAlong(trip.graph, course, trip.origin.backwardArcs.includes(legs[0].arc)),
      stretches: stretchesAlong(trip, course),
    };
  });
}

function labelFor(isFallback: boolean, thingsCrossed: number): SafetyLabel {
  if (isFallback) return "Safest available";
  return thingsCrossed === 0 ? "Clear" : "Reduced risk";
}

function trafficBasis({ input, times }: Trip, legs: Leg[]): TrafficBasis {
  if (!input.traffic) return "none";
  return legs.some(({ arc }) => times.liveKmhOn(arc) !== undefined) ? "live" : "typical";
}

function metresByLevel(crossings: ZoneCrossing[]): Route["metresByLevel"] {
  const metres = { 1: 0, 2: 0, 3: 0 };
  for (const crossing of crossings) metres[crossing.level] += lengthOf(crossing);
  return metres;
}
