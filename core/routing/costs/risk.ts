import type { RiskLevels } from "../../risk/types";

/** What a kilometre adds to a route's exposure, by level. Level 0 is no zone. */
export const EXPOSURE_PER_KM = [0, 0.5, 1, 2];

export const HIGH_RISK = 3;

/** How a search treats level 3 and incidents. */
export type Caution = "ban" | "lastResort" | "none";

export interface RiskRules {
  caution: Caution;
  stayOnFreeways: boolean;
  /** Seconds of driving that one unit of exposure is worth. */
  lambda: number;
}

// Once the ban is lifted, a kilometre of freeway is still better than 100 m more of streets.
const HIGH_RISK_S_PER_M: Record<Caution, { street: number; freeway: number }> = {
  ban: { street: Infinity, freeway: Infinity },
  lastResort: { street: 3, freeway: 0.25 },
  none: { street: 0, freeway: 0 },
};

/** The level of each of the graph's precincts, or 0. */
export function levelsInOrder(precincts: string[], levels: RiskLevels): number[] {
  return precincts.map((name) => levels[name] ?? 0);
}

/** What a metre of street or freeway costs in each precinct, in seconds. */
export function riskRates(
  levels: number[],
  { caution, stayOnFreeways, lambda }: RiskRules,
  road: "street" | "freeway",
): Float64Array {
  const rates = new Float64Array(levels.length);
  if (road === "freeway" && stayOnFreeways) return rates;
  levels.forEach((level, precinct) => {
    const penalty = level === HIGH_RISK ? HIGH_RISK_S_PER_M[caution][road] : 0;
    rates[precinct] = penalty + (lambda * EXPOSURE_PER_KM[level]) / 1000;
  });
  return rates;
}
