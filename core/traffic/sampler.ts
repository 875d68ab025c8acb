import type { Stretch } from "../routing/types";
import { HOUR_MS, MINUTE_MS } from "../time";
import { interpolate, type Curve } from "./interpolate";
import { MAX_KMH, MAX_SPEEDS_A_BATCH, MIN_KMH, type Speed } from "./liveSpeeds";

/** Nothing is shared from this near a trip's ends, which are often home and work. */
const PRIVATE_ENDS_M = 500;
const BATCH_EVERY_MS = MINUTE_MS;
/** After a longer silence there is no telling whether the car was driving or parked. */
const MAX_SILENCE_MS = 2 * MINUTE_MS;
const MAX_AGE_MS = 10 * MINUTE_MS;

/** Where on the route the driver was, and when. */
export interface Mark {
  alongM: number;
  timeMs: number;
}

export interface Sampler {
  unshared: Stretch[];
  /** Time against distance, back to the start of the first unshared stretch. */
  trail: Curve;
  batchedAt: number;
}

export interface Sampling {
  sampler: Sampler;
  toShare: Speed[];
}

export function startSampler(stretches: Stretch[], { alongM, timeMs }: Mark): Sampler {
  return {
    unshared: stretches.filter(({ fromM }) => fromM >= alongM + PRIVATE_ENDS_M),
    trail: [[alongM, timeMs]],
    batchedAt: timeMs,
  };
}

export function advanceSampler(sampler: Sampler, mark: Mark): Sampling {
  const [furthestM, lastHeardAt] = sampler.trail[sampler.trail.length - 1];
  if (mark.timeMs - lastHeardAt > MAX_SILENCE_MS) {
    return { sampler: startSampler(sampler.unshared, mark), toShare: [] };
  }
  const trail: Curve = [...sampler.trail, [Math.max(mark.alongM, furthestM), mark.timeMs]];
  if (mark.timeMs - sampler.batchedAt < BATCH_EVERY_MS) {
    return { sampler: { ...sampler, trail }, toShare: [] };
  }
  return takeBatch(sampler.unshared, trail, mark);
}

// A trip can end anywhere, so a stretch waits until the driver is well past it.
function takeBatch(stretches: Stretch[], trail: Curve, { alongM, timeMs }: Mark): Sampling {
  const passed = stretches.filter(({ toM }) => toM + PRIVATE_ENDS_M <= alongM);
  const unshared = stretches.slice(passed.length);
  const neededFromM = Math.min(unshared[0]?.fromM ?? alongM, alongM);
  const firstNeeded = Math.max(0, trail.findIndex(([atM]) => atM >= neededFromM) - 1);
  return {
    sampler: { unshared, trail: trail.slice(firstNeeded), batchedAt: timeMs },
    toShare: passed
      .filter(({ toM }) => timeMs - interpolate(trail, toM) <= MAX_AGE_MS)
      .map((stretch) => speedOver(stretch, trail))
      .filter(({ kmh }) => kmh >= MIN_KMH && kmh <= MAX_KMH)
      .slice(-MAX_SPEEDS_A_BATCH),
  };
}

function speedOver({ id, fromM, toM }: Stretch, trail: Curve): Speed {
  const hours = (interpolate(trail, toM) - interpolate(trail, fromM)) / HOUR_MS;
  return { stretchId: id, kmh: Math.round((toM - fromM) / 1000 / hours) };
}
