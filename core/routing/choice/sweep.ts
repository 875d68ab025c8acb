import type { Trip } from "../trip";
import { cheapestOf, POTHOLE_S, type Candidate, type Search } from "./candidate";
import type { Pass } from "./passes";
import { detourLimitS } from "./shortlist";

/** The quickest way, and those that trade time for safety at a few values of λ. */
export function sweepLambdas(trip: Trip, search: Search, { rules, quickest }: Pass): Candidate[] {
  const found = [quickest];
  if (quickest.exposure === 0 && trip.reports.crossedBy(quickest.legs).length === 0) return found;
  const limitS = detourLimitS(quickest.durationS);
  for (const lambda of [600, 150, 50]) {
    const potholeS = POTHOLE_S / (1 + cheapestOf(found).exposure);
    const candidate = search({ ...rules, lambda, potholeS }) ?? quickest;
    if (candidate.durationS <= limitS) found.push(candidate);
    if (candidate.cost === quickest.cost || (lambda < 600 && candidate.durationS <= limitS)) break;
  }
  return found;
}
