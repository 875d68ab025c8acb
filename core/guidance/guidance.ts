import { distanceM } from "../geo/measure";
import type { Fix, LngLat } from "../geo/types";
import type { Route, RouteHazard } from "../routing/types";
import { SECOND_MS } from "../time";
import { follow, join, type Match } from "./matching";
import { headingOf, nextMotion, startMotion, type Motion } from "./motion";
import { pointAt, trackOf, type Track } from "./track";

export const OFF_ROUTE_M = 40;
export const SIGNAL_LOST_AFTER_MS = 8 * SECOND_MS;
const OFF_ROUTE_AFTER_MS = 5 * SECOND_MS;
// Nearer than the limit, so that noise at the limit doesn't keep restarting the five seconds.
const BACK_ON_ROUTE_M = 30;
const WORST_ACCURACY_M = 50;
const ARRIVAL_M = 25;
const AT_DESTINATION_M = 50;

export type Phase =
  | { kind: "onRoute" }
  | { kind: "straying"; sinceMs: number }
  | { kind: "offRoute" }
  | { kind: "arrived" };

export interface Guidance extends Match {
  phase: Phase;
  route: Route;
  track: Track;
  destination: LngLat;
  hazards: RouteHazard[];
  motion: Motion;
  hasSignal: boolean;
  /** How far the driver still is from first reaching the route, as when leaving a car park. */
  approachM: number;
}

/** A route, with where the driver was when it was asked for and where they asked to go. */
export interface Directions {
  route: Route;
  from: LngLat;
  to: LngLat;
}

/** A drive that is resumed gives the distance that it had reached. */
export function startGuidance({ route, from, to }: Directions, fix: Fix, reachedM = 0): Guidance {
  const track = trackOf(route.line);
  const match = join(track, reachedM, fix) ?? follow(track, reachedM, fix, 0);
  return {
    // One noisy fix must not skip a turn that comes straight after the start.
    alongM: Math.abs(match.alongM - reachedM) <= OFF_ROUTE_M ? reachedM : match.alongM,
    offM: match.offM,
    phase: { kind: "onRoute" },
    route,
    track,
    destination: to,
    hazards: route.hazards,
    motion: startMotion(fix),
    hasSignal: true,
    approachM: shrinkApproach(distanceM(from, route.line[0]), match),
  };
}

export function advance(before: Guidance, fix: Fix): Guidance {
  if (before.phase.kind === "arrived") return before;
  if (fix.accuracyM > WORST_ACCURACY_M) return passTime(before, fix.timeMs);

  const motion = nextMotion(before.motion, fix);
  const moved = { ...before, motion, hasSignal: true };
  if (before.phase.kind === "offRoute") return lookForRoute(moved);

  const elapsedS = Math.max(0, fix.timeMs - before.motion.timeMs) / SECOND_MS;
  const match = follow(before.track, before.alongM, motion, elapsedS);
  const after = { ...moved, ...match, approachM: shrinkApproach(before.approachM, match) };
  const fixOffM = follow(before.track, before.alongM, fix, elapsedS).offM;
  return { ...after, phase: phaseOf(after, fixOffM) };
}

/** Tells guidance the time when no usable fix has come. */
export function passTime(guidance: Guidance, timeMs: number): Guidance {
  const isLost =
    guidance.phase.kind !== "arrived" && timeMs - guidance.motion.timeMs >= SIGNAL_LOST_AFTER_MS;
  return isLost && guidance.hasSignal ? { ...guidance, hasSignal: false } : guidance;
}

export function isPastLimit({ offM, approachM }: Guidance): boolean {
  return offM - approachM > OFF_ROUTE_M;
}

/** The five seconds start once the car may be past the limit, and end only when it is. */
function phaseOf(guidance: Guidance, fixOffM: number): Phase {
  if (isAtEnd(guidance)) return { kind: "arrived" };
  const { phase, offM, approachM, motion } = guidance;
  const isInDoubt = Math.max(offM + 2 * motion.errorM, fixOffM) - approachM > OFF_ROUTE_M;
  if (phase.kind !== "straying") {
    return isInDoubt ? { kind: "straying", sinceMs: motion.timeMs } : phase;
  }
  if (!isInDoubt && offM - approachM <= BACK_ON_ROUTE_M) return { kind: "onRoute" };
  const isTimeUp = motion.timeMs - phase.sinceMs >= OFF_ROUTE_AFTER_MS;
  return isTimeUp && isPastLimit(guidance) ? { kind: "offRoute" } : phase;
}

function isAtEnd({ route: { steps }, track, alongM, offM, motion }: Guidance): boolean {
  const isParking = headingOf(motion) === undefined && alongM > steps[steps.length - 2].alongM;
  return (
    offM <= OFF_ROUTE_M && track.lengthM - alongM <= (isParking ? AT_DESTINATION_M : ARRIVAL_M)
  );
}

function lookForRoute(guidance: Guidance): Guidance {
  const { track, alongM, motion, destination } = guidance;
  if (distanceM(motion.at, destination) <= AT_DESTINATION_M) {
    return { ...guidance, phase: { kind: "arrived" } };
  }
  const match = join(track, alongM, motion);
  if (match) return { ...guidance, ...match, approachM: 0, phase: { kind: "onRoute" } };
  return { ...guidance, offM: distanceM(motion.at, pointAt(track, alongM)) };
}

function shrinkApproach(approachM: number, { offM }: Match): number {
  const leftM = Math.min(approachM, offM);
  return leftM <= BACK_ON_ROUTE_M ? 0 : leftM;
}
