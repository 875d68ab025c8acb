import { turnDeg } from "../geo/measure";
import type { Fix } from "../geo/types";
import { headingOf } from "./motion";
import { bestPass, passesBetween, passesWithin, type Pass, type Track } from "./track";

/** How far along a track the driver has come, and how far they are from what is left of it. */
export type Match = Pick<Pass, "alongM" | "offM">;

const LOOK_AHEAD_M = 50;
const TOP_SPEED_MPS = 40;
const STANDING_MPS = 0.5;
const STANDING_DRIFT_M = 20;
// From farther away, the nearest part of the track says nothing about progress.
const PROGRESS_REACH_M = 80;
const HANDICAP_M_PER_DEG = 0.15;
const HANDICAP_PER_M_JUMPED = 0.2;
const JOIN_REACH_M = 25;
const JOIN_HEADING_DEG = 45;

/**
 * Looks only at the road just ahead. So progress can't jump to where the route crosses itself, and
 * driving back along the line leaves it just as a wrong turn does.
 */
export function follow(track: Track, fromM: number, fix: Fix, elapsedS: number): Match {
  const speedMps = fix.speedMps ?? 0;
  const expectedM = fromM + speedMps * elapsedS;
  const passes = passesBetween(
    track,
    fix.at,
    fromM,
    fromM + LOOK_AHEAD_M + TOP_SPEED_MPS * elapsedS,
  );
  const { alongM } = bestPass(passes, (pass) => {
    const jumpedM = Math.abs(pass.alongM - expectedM) / Math.max(1, elapsedS);
    return (
      pass.offM + offHeadingDeg(pass, fix) * HANDICAP_M_PER_DEG + jumpedM * HANDICAP_PER_M_JUMPED
    );
  });
  const { offM } = bestPass(passes, (pass) => pass.offM);
  const isDrift = speedMps < STANDING_MPS && alongM - fromM < STANDING_DRIFT_M;
  return { alongM: isDrift || offM > PROGRESS_REACH_M ? fromM : alongM, offM };
}

/** Where a driver last matched at `lastM` has come onto the track, if they have. */
export function join(track: Track, lastM: number, fix: Fix): Match | null {
  const passes = passesWithin(track, fix.at, JOIN_REACH_M).filter((pass) =>
    headingOf(fix) === undefined
      ? pass.alongM >= lastM - JOIN_REACH_M
      : offHeadingDeg(pass, fix) <= JOIN_HEADING_DEG,
  );
  if (passes.length === 0) return null;
  const { alongM, offM } = bestPass(
    passes,
    (pass) => pass.offM + Math.abs(pass.alongM - lastM) * HANDICAP_PER_M_JUMPED,
  );
  return { alongM, offM };
}

function offHeadingDeg(pass: Pass, fix: Fix): number {
  return Math.abs(turnDeg(pass.bearingDeg, headingOf(fix) ?? pass.bearingDeg));
}
