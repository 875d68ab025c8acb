import { rulerAt } from "@/core/geo/measure";
import type { Fix, LngLat } from "@/core/geo/types";
import { bearingAt, pointAt, trackOf } from "@/core/guidance/track";
import { SECOND_MS } from "@/core/time";

const SPEED_ERROR_MPS = 0.5;
const HEADING_ERROR_DEG = 5;

/** One exact fix a second from a car that drives the whole path. */
export function fixesAlong(path: LngLat[], speedMpsAt: (alongM: number) => number): Fix[] {
  const track = trackOf(path);
  const fixes: Fix[] = [];
  for (let alongM = 0; alongM < track.lengthM; alongM += speedMpsAt(alongM)) {
    const [at, headingDeg] = [pointAt(track, alongM), bearingAt(track, alongM)];
    fixes.push({
      at,
      headingDeg,
      speedMps: speedMpsAt(alongM),
      timeMs: fixes.length * SECOND_MS,
      accuracyM: 5,
    });
  }
  return [...fixes, parkedAt(path[path.length - 1], fixes.length * SECOND_MS)];
}

export function parkedAt(at: LngLat, timeMs = 0): Fix {
  return { at, timeMs, accuracyM: 5, speedMps: 0, headingDeg: null };
}

export interface Noise {
  /** The standard deviation on each axis. */
  errorM: number;
  /** How much of one fix's error the next one keeps: 0 scatters, and near 1 drifts. */
  memory?: number;
  seed: number;
}

export function withNoise(fixes: Fix[], { errorM, memory = 0, seed }: Noise): Fix[] {
  const normal = normalNumbers(seed);
  const nextError = (lastM: number): number =>
    memory * lastM + Math.sqrt(1 - memory ** 2) * errorM * normal();
  let [eastM, northM] = [errorM * normal(), errorM * normal()];
  return fixes.map(({ at, timeMs, speedMps, headingDeg }) => {
    [eastM, northM] = [nextError(eastM), nextError(northM)];
    return {
      at: rulerAt(at[1]).offset(at, eastM, northM),
      timeMs,
      accuracyM: 1.5 * errorM,
      speedMps: speedMps && Math.abs(speedMps + SPEED_ERROR_MPS * normal()),
      headingDeg:
        headingDeg === null ? null : (headingDeg + HEADING_ERROR_DEG * normal() + 360) % 360,
    };
  });
}

/** Park–Miller numbers, made normal by Box–Muller. */
function normalNumbers(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003 + 987_654_321) % modulus;
  const uniform = (): number => (state = (state * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}
