import type { ZoneToAvoid } from "../types";
import { POTHOLE_S } from "./risk";
import type { Tallies } from "./tallies";

/** Seconds for each metre inside the driver's zones. Infinity bans one; one left out is free. */
export type ZoneRates = ReadonlyMap<ZoneToAvoid, number>;

/** All that one search bans and dislikes. */
export interface Rules {
  /**
   * The first pass bans level 3 and incidents, and the second takes them as a last resort. The
   * other two ignore risk: they find the fewest closures in the way, and the plain quickest way.
   */
  caution: "ban" | "lastResort" | "fewestClosures" | "none";
  stayOnFreeways: boolean;
  /** Seconds of driving that one unit of exposure is worth. */
  lambda: number;
  zoneRates: ZoneRates | null;
  /** In a search for a different route, the arcs of those found so far take this much longer. */
  usedRoads: { arcs: ReadonlySet<number>; surcharge: number } | null;
}

/** What an ordinary navigation app would do. */
export const PLAIN_RULES: Rules = {
  caution: "none",
  stayOnFreeways: false,
  lambda: 0,
  zoneRates: null,
  usedRoads: null,
};

// Once the ban is lifted, a kilometre of freeway is still better than 100 m more of streets.
const HIGH_RISK_STREET_S_PER_M = 3;
const HIGH_RISK_FREEWAY_S_PER_M = 0.25;
// The quickest search ignores potholes, and the more careful a search is the more it minds them.
const POTHOLE_S_PER_LAMBDA = 0.2;
const PENALTY_PER_LAMBDA = 0.002;
const CLOSURE_S = 100_000;

export function heedsRisk({ caution }: Rules): boolean {
  return caution === "ban" || caution === "lastResort";
}

/** Penalties grow with λ, or a careful search would trade them away for less of the lower levels. */
export function penaltyFactor({ lambda }: Rules): number {
  return 1 + lambda * PENALTY_PER_LAMBDA;
}

/** `time + λ·exposure` and the penalties, in seconds. Infinity is a ban. */
export function priceOf(tallies: Tallies, row: number, rules: Rules): number {
  const { caution, stayOnFreeways, lambda } = rules;
  if (!heedsRisk(rules)) {
    const isCounted = caution === "fewestClosures" && tallies.reportsS[row] === Infinity;
    return tallies.effortS[row] + (isCounted ? CLOSURE_S : 0);
  }
  const highRiskS =
    tallies.highRiskStreetM[row] * HIGH_RISK_STREET_S_PER_M +
    (stayOnFreeways ? 0 : tallies.highRiskFreewayM[row] * HIGH_RISK_FREEWAY_S_PER_M);
  if ((highRiskS > 0 || tallies.passesIncident[row]) && caution === "ban") return Infinity;
  const exposure =
    tallies.streetExposure[row] + (stayOnFreeways ? 0 : tallies.freewayExposure[row]);
  const potholesS = tallies.potholes[row] * Math.min(POTHOLE_S, lambda * POTHOLE_S_PER_LAMBDA);
  const penaltiesS = (highRiskS + tallies.reportsS[row]) * penaltyFactor(rules);
  return tallies.effortS[row] + lambda * exposure + penaltiesS + potholesS;
}
