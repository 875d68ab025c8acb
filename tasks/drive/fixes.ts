import { advance, passTime, SIGNAL_LOST_AFTER_MS } from "@/core/guidance/guidance";
import type { Unsubscribe } from "@/services/backend";
import { updateGuidance } from "@/store/driveStore";
import { onEachFix } from "@/store/positionStore";

/** Feeds guidance each fix, and the time when they stop coming. */
export function followFixes(): Unsubscribe {
  // Counted from the last fix, since the satellites' clock and the phone's may disagree.
  const awaitSilence = (): ReturnType<typeof setTimeout> =>
    setTimeout(
      () =>
        updateGuidance((guidance) =>
          passTime(guidance, guidance.motion.timeMs + SIGNAL_LOST_AFTER_MS),
        ),
      SIGNAL_LOST_AFTER_MS,
    );

  let silence = awaitSilence();
  const stop = onEachFix((fix) => {
    clearTimeout(silence);
    silence = awaitSilence();
    updateGuidance((guidance) => advance(guidance, fix));
  });

  return () => {
    clearTimeout(silence);
    stop();
  };
}
