import { findDetour, isStillOpen } from "@/core/guidance/detour";
import { newBlockages } from "@/core/guidance/hazards";
import type { PlanRoute } from "@/core/guidance/reroute";
import { isUnreachable } from "@/core/refusal";
import type { RouteHazard } from "@/core/routing/types";
import { SECOND_MS } from "@/core/time";
import type { Unsubscribe } from "@/services/backend";
import { activeDrive, changeDrive, onGuidance, type ActiveDrive } from "@/store/driveStore";
import { showError } from "@/store/toastStore";

const RETRY_AFTER_MS = 15 * SECOND_MS;

/** Offers the way around each new closure or incident ahead, until the driver has answered. */
export function offerDetours(plan: PlanRoute): Unsubscribe {
  const handledIds = new Set<string>();
  let askAfterMs = -Infinity;

  async function offer(hazard: RouteHazard, { drive, guidance }: ActiveDrive): Promise<void> {
    askAfterMs = Infinity;
    try {
      const detour = await findDetour(plan, drive.request, guidance, hazard);
      askAfterMs = -Infinity;
      if (activeDrive()?.guidance.track !== guidance.track) return;
      handledIds.add(hazard.id);
      changeDrive({ detour });
    } catch (error) {
      askAfterMs = guidance.motion.timeMs + RETRY_AFTER_MS;
      if (isUnreachable(error)) return;
      handledIds.add(hazard.id);
      showError(error);
    }
  }

  return onGuidance((active) => {
    const { guidance, detour } = active;
    if (detour && !isStillOpen(detour, guidance)) {
      handledIds.delete(detour.hazard.id);
      changeDrive({ detour: null });
    }
    if (detour || guidance.phase.kind !== "onRoute" || guidance.motion.timeMs < askAfterMs) return;
    const hazard = newBlockages(guidance).find(({ id }) => !handledIds.has(id));
    if (hazard) void offer(hazard, active);
  });
}
