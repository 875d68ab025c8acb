import { reroute, type PlanRoute } from "@/core/guidance/reroute";
import { messageFor } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";
import type { Unsubscribe } from "@/services/backend";
import {
  activeDrive,
  changeDrive,
  onGuidance,
  switchRoute,
  type ActiveDrive,
} from "@/store/driveStore";

const RETRY_AFTER_MS = 5 * SECOND_MS;

/** Asks for a new route for as long as one is needed. The old one stays until then. */
export function rerouteWhenNeeded(plan: PlanRoute): Unsubscribe {
  let isAsking = false;
  let askedAtMs = -Infinity;

  return onGuidance((active) => {
    const { motion } = active.guidance;
    if (!needsNewRoute(active)) {
      if (active.rerouteProblem) changeDrive({ rerouteProblem: null });
      return;
    }
    if (isAsking || Math.abs(motion.timeMs - askedAtMs) < RETRY_AFTER_MS) return;
    isAsking = true;
    askedAtMs = motion.timeMs;
    void replaceRoute(plan, active).finally(() => (isAsking = false));
  });
}

function needsNewRoute({ guidance, entersNewZone }: ActiveDrive): boolean {
  return guidance.phase.kind === "offRoute" || entersNewZone;
}

async function replaceRoute(plan: PlanRoute, { drive, guidance }: ActiveDrive): Promise<void> {
  const isStillWanted = (): boolean => {
    const latest = activeDrive();
    return latest?.guidance.track === guidance.track && needsNewRoute(latest);
  };
  try {
    const directions = await reroute(plan, drive.request, guidance.motion);
    if (isStillWanted()) switchRoute(directions);
  } catch (error) {
    if (isStillWanted()) changeDrive({ rerouteProblem: messageFor(error) });
  }
}
