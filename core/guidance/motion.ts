import { bearingDeg, distanceM, travel } from "../geo/measure";
import type { Fix, LngLat } from "../geo/types";
import { SECOND_MS } from "../time";

/** The best guess at where the car is: a fix, steadied by the fixes before it. */
export interface Motion extends Fix {
  /** The heading when it last moved, which it keeps while it stands. */
  facingDeg: number | undefined;
  /** How far out the guess may be, going by how much the fixes have scattered. */
  errorM: number;
  /** The last fix was out of all reach, and was passed over. */
  isCoasting: boolean;
}

// Slower than this, a phone's heading is noise.
const MOVING_MPS = 3;
const TRUST_IN_FIX = 0.3;
const ERROR_MEMORY = 0.9;
const WILD_M = 50;
const LONGEST_RECKONING_S = 3;

export function headingOf({ speedMps, headingDeg }: Fix): number | undefined {
  return (speedMps ?? 0) >= MOVING_MPS ? (headingDeg ?? undefined) : undefined;
}

export function startMotion(fix: Fix): Motion {
  return { facingDeg: headingOf(fix), errorM: 0, ...fix, isCoasting: false };
}

/** A phone measures speed and heading far better than position, so they carry the guess forward. */
export function nextMotion(before: Motion, fix: Fix): Motion {
  const asMeasured = {
    ...before,
    ...fix,
    facingDeg: headingOf(fix) ?? before.facingDeg,
    isCoasting: false,
  };
  const elapsedS = (fix.timeMs - before.timeMs) / SECOND_MS;
  if (fix.speedMps === null || Math.abs(elapsedS) > LONGEST_RECKONING_S) return asMeasured;

  const expected = carry(carry(before.at, before, elapsedS / 2), fix, elapsedS / 2);
  const surpriseM = distanceM(expected, fix.at);
  if (surpriseM > WILD_M) {
    return before.isCoasting ? asMeasured : { ...asMeasured, at: expected, isCoasting: true };
  }
  const correctionM = surpriseM * TRUST_IN_FIX;
  return {
    ...asMeasured,
    at: travel(expected, correctionM, bearingDeg(expected, fix.at)),
    errorM: before.errorM * ERROR_MEMORY + correctionM * (1 - ERROR_MEMORY),
  };
}

function carry(at: LngLat, { speedMps, headingDeg }: Fix, seconds: number): LngLat {
  return speedMps === null || headingDeg === null ? at : travel(at, speedMps * seconds, headingDeg);
}
