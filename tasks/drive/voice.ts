import { narrate, NOTHING_SAID } from "@/core/voice/narration";
import { stopAll } from "@/lib/stopAll";
import type { Unsubscribe } from "@/services/backend";
import type { SpeechService } from "@/services/speech";
import { currentAccount, useAccountStore } from "@/store/accountStore";
import { activeDrive, onGuidance } from "@/store/driveStore";
import { showToast } from "@/store/toastStore";

/** Speaks guidance for as long as the driver has premium and the voice on. */
export function speakGuidance(speech: SpeechService): Unsubscribe {
  let narration = NOTHING_SAID;
  let mayBeSpeaking = false;
  let hasFailed = false;

  function complainOnce(): void {
    if (!hasFailed) showToast("The voice couldn't speak. Follow the directions on screen.");
    hasFailed = true;
  }

  function hush(): void {
    if (mayBeSpeaking) speech.stop().catch(complainOnce);
    mayBeSpeaking = false;
  }

  function speak(): void {
    const active = activeDrive();
    const { membership, settings } = currentAccount();
    const isOn = membership === "premium" && settings.voiceOn;
    if (!active || !isOn || active.guidance.phase.kind === "offRoute") return hush();

    const next = narrate(narration, active.guidance, active.detour?.hazard, active.warning);
    narration = next.narration;
    if (next.words === null) return;
    mayBeSpeaking = true;
    speech.say(next.words).catch(complainOnce);
  }

  const stops = [onGuidance(speak), useAccountStore.subscribe(speak), hush];
  return () => stopAll(stops);
}
