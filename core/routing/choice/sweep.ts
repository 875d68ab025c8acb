import type { Trip } from "../trip";
import type { Candidate, Search } from "./candidate";
import type { Pass } from "./passes";
import { detourLimitS } from "./shortlist";

const HIGH_LAMBDA = 1500;
// A λ within this factor of one already tried seldom finds anything new.
const LAMBDA_STEP = 1.5;
const MAX_REFINEMENTS = 3;
const MIN_EXPOSURE_GAIN = 0.05;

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

  const safest = searchAt(HIGH_LAMBDA);
  if (safest.durationS > limitS) {
    closeInOnLimit(searchAt, quickest, safest, limitS);
    return found;
  }

  // Near a route, the cost formula itself trades time for exposure at this rate.
  const lambda = safest.effortS / (1 + safest.exposure);
  const mayBeTooCareful =
    lambda < HIGH_LAMBDA / LAMBDA_STEP && quickest.exposure - safest.exposure > MIN_EXPOSURE_GAIN;
  const mayBeTooBold = lambda > HIGH_LAMBDA * LAMBDA_STEP && safest.exposure > MIN_EXPOSURE_GAIN;
  if (mayBeTooCareful || mayBeTooBold) searchAt(lambda);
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
    const between = searchAt((beyond.effortS - within.effortS) / gain);
    if (between.cost === within.cost || between.cost === beyond.cost) return;
    if (between.durationS > limitS) beyond = between;
    else within = between;
  }
}
