import { isFreeway } from "../../graph/roadGraph";
import { turnTimeS } from "../../graph/turns";
import { EXPOSURE_PER_KM, POTHOLE_S } from "../costs/risk";
import type { Rules } from "../costs/rules";
import { ROAD_DISLIKE, TURN_DISLIKE } from "../costs/tallies";
import { lengthOf, shareOfArc, type Leg } from "../leg";
import { levelOf, type Trip } from "../trip";

/** A path with the figures by which it is ranked. */
export interface Candidate {
  legs: Leg[];
  /** The time at which each leg starts, and then the time of arrival. */
  timesS: number[];
  durationS: number;
  /** Its time as a search counts it. */
  effortS: number;
  exposure: number;
  cost: number;
}

/** The cheapest path of one trip under the given rules, or null if they leave no way. */
export type Search = (rules: Rules) => Candidate | null;

export function assess(trip: Trip, legs: Leg[]): Candidate {
  const { graph, times, input } = trip;
  const timesS = [0];
  let effortS = 0;
  let exposure = 0;
  legs.forEach((leg, i) => {
    const turnS = i === 0 ? 0 : turnTimeS(graph, legs[i - 1].arc, leg.arc);
    const driveS = times.arcS(leg.arc) * shareOfArc(graph, leg);
    timesS.push(timesS[i] + turnS + driveS);
    effortS +=
      turnS * TURN_DISLIKE +
      (driveS * ROAD_DISLIKE[graph.edgeClass[leg.arc >> 1]]) / times.leastSlowdown;
    if (input.stayOnFreeways && isFreeway(graph, leg.arc)) return;
    exposure += (EXPOSURE_PER_KM[levelOf(trip, leg.arc)] * lengthOf(leg)) / 1000;
  });
  const durationS = timesS[legs.length];
  const potholes = trip.reports.crossedBy(legs).filter(({ kind }) => kind === "pothole");
  const cost = durationS * (1 + exposure) + POTHOLE_S * potholes.length;
  return { legs, timesS, durationS, effortS, exposure, cost };
}

export function cheapestOf(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, next) => (next.cost < best.cost ? next : best));
}

export function quickestOf(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, next) => (next.durationS < best.durationS ? next : best));
}

export function arcsOf(candidates: Candidate[]): Set<number> {
  const arcs = new Set<number>();
  for (const { legs } of candidates) for (const { arc } of legs) arcs.add(arc);
  return arcs;
}
