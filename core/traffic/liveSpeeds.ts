import { MINUTE_MS } from "../time";

export const SPEED_LIFE_MS = 15 * MINUTE_MS;
export const MIN_KMH = 1;
export const MAX_KMH = 160;
export const MAX_SPEEDS_A_BATCH = 40;

const MIN_SPEEDS = 3;

/** One driver's mean speed over one stretch. */
export interface Speed {
  stretchId: number;
  kmh: number;
}

export interface SpeedSample extends Speed {
  expiresAt: number;
}

/** The median on each stretch that has enough fresh speeds for one odd driver not to matter. */
export function medianSpeeds(samples: Iterable<SpeedSample>, now: number): Map<number, number> {
  const speedsByStretch = new Map<number, number[]>();
  for (const { stretchId, kmh, expiresAt } of samples) {
    if (expiresAt <= now) continue;
    const speeds = speedsByStretch.get(stretchId);
    if (speeds) speeds.push(kmh);
    else speedsByStretch.set(stretchId, [kmh]);
  }

  const medians = new Map<number, number>();
  for (const [stretchId, speeds] of speedsByStretch) {
    if (speeds.length >= MIN_SPEEDS) medians.set(stretchId, median(speeds));
  }
  return medians;
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
