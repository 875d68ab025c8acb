import type { RiskLevels } from "../../risk/types";

/** What a kilometre adds to a route's exposure, by level. Level 0 is no zone. */
export const EXPOSURE_PER_KM = [0, 0.5, 1, 2];

export const HIGH_RISK = 3;

/** What a pothole adds to a route's cost. */
export const POTHOLE_S = 120;

/** The level of each of the graph's precincts, or 0. */
export function levelsInOrder(precincts: string[], levels: RiskLevels): number[] {
  return precincts.map((name) => levels[name] ?? 0);
}
