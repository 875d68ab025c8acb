import { POTHOLE_S } from "./risk";
import { heedsRisk, type Rules } from "./rules";
import type { Tallies } from "./tallies";

// Once the ban is lifted, a kilometre of freeway is still better than 100 m more of streets.
const HIGH_RISK_STREET_S_PER_M = 3;
const HIGH_RISK_FREEWAY_S_PER_M = 0.25;
// The quickest search ignores potholes, and the more careful a search is the more it minds them.
const POTHOLE_S_PER_LAMBDA = 0.2;
const PENALTY_PER_LAMBDA = 0.002;
const CLOSURE_S = 100_000;

/** One search's rules as rates, worked out once for the thousands of roads that it prices. */
export class Tariff {
  readonly zoneRates: Rules["zoneRates"];
  readonly usedRoads: Rules["usedRoads"];
  /** Penalties grow with λ, or a careful search would trade them away for less of the lower levels. */
  readonly penaltyFactor: number;
  private readonly lambda: number;
  private readonly potholeS: number;
  private readonly heedsRisk: boolean;
  private readonly bansRisk: boolean;
  private readonly countsClosures: boolean;
  private readonly stayOnFreeways: boolean;

  constructor(rules: Rules) {
    this.zoneRates = rules.zoneRates;
    this.usedRoads = rules.usedRoads;
    this.penaltyFactor = 1 + rules.lambda * PENALTY_PER_LAMBDA;
    this.lambda = rules.lambda;
    this.potholeS = Math.min(POTHOLE_S, rules.lambda * POTHOLE_S_PER_LAMBDA);
    this.heedsRisk = heedsRisk(rules);
    this.bansRisk = rules.caution === "ban";
    this.countsClosures = rules.caution === "fewestClosures";
    this.stayOnFreeways = rules.stayOnFreeways;
  }

  /** `time + λ·exposure` and the penalties, in seconds. Infinity is a ban. */
  priceOf(tallies: Tallies, row: number): number {
    const { stayOnFreeways } = this;
    if (!this.heedsRisk) {
      const isCounted = this.countsClosures && tallies.reportsS[row] === Infinity;
      return tallies.effortS[row] + (isCounted ? CLOSURE_S : 0);
    }
    const highRiskS =
      tallies.highRiskStreetM[row] * HIGH_RISK_STREET_S_PER_M +
      (stayOnFreeways ? 0 : tallies.highRiskFreewayM[row] * HIGH_RISK_FREEWAY_S_PER_M);
    if (this.bansRisk && (highRiskS > 0 || tallies.passesIncident[row])) return Infinity;
    const exposure =
      tallies.streetExposure[row] + (stayOnFreeways ? 0 : tallies.freewayExposure[row]);
    const potholesS = tallies.potholes[row] * this.potholeS;
    const penaltiesS = (highRiskS + tallies.reportsS[row]) * this.penaltyFactor;
    return tallies.effortS[row] + this.lambda * exposure + penaltiesS + potholesS;
  }
}
