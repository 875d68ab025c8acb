import { simplify } from "@turf/simplify";
import { simplifyName } from "../crime/names";
import { ratePrecincts } from "./levels";
import { describePeriod, firstDayOf } from "./period";
import type { CrimeFigures, Precinct, RiskZone } from "./types";

// About 5 m, which is less than a street's width. Routing uses the full outlines.
const OUTLINE_TOLERANCE_DEG = 0.00005;

/** The precincts that have a level, with outlines light enough for a phone's map. */
export function zonesFrom(precincts: Precinct[], figures: CrimeFigures): RiskZone[] {
  return ratePrecincts(precincts, figures).flatMap(({ precinct, score, level }) => {
    if (level === null) return [];
    return {
      id: simplifyName(precinct.name),
      polygon: simplify(precinct.shape, { tolerance: OUTLINE_TOLERANCE_DEG, highQuality: true }),
      level,
      source: "crime_stats",
      stationArea: precinct.name,
      score,
      period: describePeriod(figures.period),
      validFrom: firstDayOf(figures.period.last + 1),
    };
  });
}
