import { travel } from "../geo/measure";
import type { LngLat } from "../geo/types";
import type { Guidance } from "./guidance";
import { headingOf } from "./motion";
import { bearingAt, pointAt } from "./track";

interface Pose {
  at: LngLat;
  headingDeg: number;
}

const SNAP_M = 20;

/** Where to draw the car, now or a moment from now: on the line while it is plausibly there. */
export function carPose({ phase, track, alongM, offM, motion }: Guidance, aheadS = 0): Pose {
  const aheadM = headingOf(motion) === undefined ? 0 : (motion.speedMps ?? 0) * aheadS;
  if (phase.kind !== "offRoute" && offM <= SNAP_M) {
    return { at: pointAt(track, alongM + aheadM), headingDeg: bearingAt(track, alongM + aheadM) };
  }
  const headingDeg = motion.facingDeg ?? bearingAt(track, alongM);
  return { at: travel(motion.at, aheadM, headingDeg), headingDeg };
}
