import { isFreeway } from "../../graph/roadGraph";
import { HIGH_RISK } from "../costs/risk";
import type { Rules } from "../costs/rules";
import { totalLengthM, type Leg } from "../leg";
import { levelOf, type Trip } from "../trip";
import type { Plan } from "../types";
import { cheapestOf, type Candidate, type Search } from "./candidate";
import { findPass } from "./passes";
import { sweepLambdas } from "./sweep";

const MIN_FREEWAY_SAVING_S = 300;

/** The route that the driver would get with every zone off, or null if they have none. */
export function topWithoutZones(trip: Trip, search: Search): Candidate | null {
  const pass = trip.zones.items.length > 0 && findPass(trip, search, []);
  return pass ? cheapestOf(sweepLambdas(trip, search, pass)) : null;
}

export function zoneEffectOf(trip: Trip, top: Candidate, unzoned: Candidate): Plan["zoneEffect"] {
  const entered = trip.zones.crossedBy(top.legs);
  const avoided = trip.zones.crossedBy(unzoned.legs).filter((zone) => !entered.includes(zone));
  if (avoided.length === 0) return null;
  const extraS = Math.max(0, top.durationS - unzoned.durationS);
  return { zones: avoided.map(({ id, name }) => ({ id, name })), extraS };
}

/** What "Stay on freeways" would save over the quickest route on offer. */
export function findFreewayOffer(
  trip: Trip,
  search: Search,
  rules: Rules,
  { quickest, plain }: Record<"quickest" | "plain", Candidate>,
): Plan["freewayOffer"] {
  if (rules.stayOnFreeways || quickest.durationS - plain.durationS < MIN_FREEWAY_SAVING_S) {
    return null;
  }
  const open = search({ ...rules, stayOnFreeways: true }) ?? quickest;
  const savedS = quickest.durationS - open.durationS;
  const highRiskM = highRiskFreewayM(trip, open.legs);
  return savedS >= MIN_FREEWAY_SAVING_S ? { savedS, highRiskM } : null;
}

export function highRiskFreewayM(trip: Trip, legs: Leg[]): number {
  return totalLengthM(
    legs.filter(({ arc }) => levelOf(trip, arc) === HIGH_RISK && isFreeway(trip.graph, arc)),
  );
}
