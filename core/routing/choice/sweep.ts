import type { Trip } from "../trip";
import type { Candidate, Search } from "./candidate";
import type { Pass } from "./passes";
import { detourLimitS } from "./shortlist";

const MAX_LAMBDA = 1500;
const MAX_REFINEMENTS = 3;
const MIN_EXPOSURE_GAIN = 0.05;
// A search counts small roads and turns for more than they take, so its λ has to be a little higher.
const EFFORT_PER_S = 1.15;

/** The quickest way, and those within the detour limit that trade time for safety. */
export function sweepLambdas(trip: Trip, search: Search, { rules, quickest }: Pass): Candidate[] {
  const found = [quickest];
  if (quickest.exposure === 0 && trip.reports.crossedBy(quickest.legs).length === 0) return found;
  const limitS = detourLimitS(quickest.durationS);

  function searchAt(lambda: number): Candidate {
    const candidate = search({ ...rules, lambda: Math.max(1, Math.round(lambda)) }) ?? quickest;
    if (candidate.durationS <= limitS) found.push(candidate);
    return candidate;
  }

  const safest = searchAt(MAX_LAMBDA);
  if (safest.durationS > limitS) {
    closeInOnLimit(searchAt, quickest, safest, limitS);
  } else if (quickest.exposure - safest.exposure > MIN_EXPOSURE_GAIN) {
    // Near a route, the cost formula itself trades time for exposure at this rate.
    const lambda = (EFFORT_PER_S * safest.durationS) / (1 + safest.exposure);
    if (lambda < MAX_LAMBDA) searchAt(lambda);
  }
  return found;
}

/** At the λ where two routes cost the same, a search finds any better one that lies between them. */
function closeInOnLimit(
  searchAt: (lambda: number) => Candidate,
  quickest: Candidate,
  safest: Candidate,
  limitS: number,
): void {
  let within = quickest;
  let beyond = safest;
  for (let i = 0; i < MAX_REFINEMENTS; i++) {
    const gain = within.exposure - beyond.exposure;
    if (gain < MIN_EXPOSURE_GAIN) return;
    const between = searchAt((EFFORT_PER_S * (beyond.durationS - within.durationS)) / gain);
    if (between.cost === within.cost || between.cost === beyond.cost) return;
    if (between.durationS > limitS) beyond = between;
    else within = between;
  }
}
