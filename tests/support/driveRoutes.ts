import { distancesAlongM } from "@/core/geo/measure";
import type { Route } from "@/core/routing/types";
import { fixesAlong } from "./driveFixes";
import { at, reportAt, type Spot } from "./roads";

const PLANNED_MPS = 10;

/** A route through spots in metres. A spot with a manoeuvre and a road after it is a step. */
export function routeThrough(spots, extra: Partial<Route> = {}): Route {
  const line = spots.map(([east, north]) => at(east, north));
  const pointsM = distancesAlongM(line);
  const stepAt = (i, manoeuvre, road, text) => ({
    manoeuvre,
    road,
    text,
    alongM: pointsM[i],
    alongS: pointsM[i] / PLANNED_MPS,
  });
  const turns = spots.flatMap(([, , turn, road], i) =>
    turn ? stepAt(i, turn, road, `Turn ${turn} onto ${road}`) : [],
  );
  const arrival = stepAt(spots.length - 1, "arrive", "", "Arrive at your destination");
  return {
    line,
    steps: [stepAt(0, "depart", "Main Road", "Head north on Main Road"), ...turns, arrival],
    distanceM: arrival.alongM,
    durationS: arrival.alongS,
    cost: arrival.alongS,
    label: "Clear",
    traffic: "typical",
    via: [],
    metresByLevel: { 1: 0, 2: 0, 3: 0 },
    crossings: [],
    hazards: [],
    avoids: { ownZones: [], precincts: [], hazardIds: [], shareOfExposure: 0, extraS: 0 },
    notices: [],
    stretches: [],
    ...extra,
  };
}

/** 3 km north, then 1 km east. */
export const ONE_TURN = [
  [0, 0],
  [0, 3000, "right", "Station Road"],
  [1000, 3000],
];

/** A report on the first road of a route that starts northwards. */
export function hazardAt(type, alongM) {
  return { ...reportAt(type, [0, alongM]), alongM };
}

export function highRisk(fromM, toM, stationArea = "Eastgate") {
  return { stationArea, level: 3, fromM, toM };
}

export function driving(spots: Spot[], kmh = 36) {
  return fixesAlong(
    spots.map(([east, north]) => at(east, north)),
    () => kmh / 3.6,
  );
}

/** Spots on a circle, between two compass bearings from its centre. */
export function arc([east, north]: Spot, radiusM, fromDeg, toDeg): Spot[] {
  return Array.from({ length: 19 }, (_, i) => {
    const radians = ((fromDeg + ((toDeg - fromDeg) * i) / 18) * Math.PI) / 180;
    return [east + radiusM * Math.sin(radians), north + radiusM * Math.cos(radians)];
  });
}
