import { AppState } from "react-native";
import { toShareUpdate } from "@/core/api/sharing";
import type { Fix } from "@/core/geo/types";
import { isUnreachable } from "@/core/refusal";
import { endOfShare, isNews, SEND_EVERY_MS, type Whereabouts } from "@/core/sharing/rules";
import { stopAll } from "@/lib/stopAll";
import type { Unsubscribe } from "@/services/backend";
import type { SharingService } from "@/services/sharing";
import { currentJourney, useDriveStore, type Journey } from "@/store/driveStore";
import { onEachFix } from "@/store/positionStore";
import { activeShare, changeShare, closeShare } from "@/store/shareStore";
import { showError, showToast } from "@/store/toastStore";

/** Fixes come a second apart, and waiting out the whole interval would often miss one. */
const SLACK_MS = 500;

export function endShare(id: string): void {
  if (activeShare()?.id !== id) return;
  closeShare();
  showToast("Sharing ended");
}

/** A lost connection needs no telling, since whatever failed is tried again. */
export function showUnlessOffline(error: unknown): void {
  if (!isUnreachable(error)) showError(error);
}

/** Feeds one share. Fixes drive it, because timers and renders stop on a locked phone. */
export function sendPositions(sharing: SharingService, id: string): Unsubscribe {
  let triedAt = -Infinity;
  let sent: Whereabouts | null = null;
  // Kept, because the drive may be closed before the server has heard of it.
  let arrival: Journey | null = null;

  async function send(whereabouts: Whereabouts): Promise<void> {
    triedAt = Date.now();
    const { isLive } = await sharing.update(id, toShareUpdate(whereabouts, triedAt));
    sent = whereabouts;
    if (!isLive) endShare(id);
  }

  function onFix({ at, headingDeg }: Fix): void {
    const share = activeShare();
    if (share?.id !== id) return;
    if (Date.now() >= share.expiresAt) return endShare(id);
    if (AppState.currentState === "background" && !share.worksInBackground) return;

    const whereabouts = { at, headingDeg, journey: arrival ?? currentJourney() };
    const isDue = Math.abs(Date.now() - triedAt) >= SEND_EVERY_MS - SLACK_MS;
    if (isDue && isNews(whereabouts, sent)) send(whereabouts).catch(showUnlessOffline);
  }

  function checkArrival(): void {
    const [share, journey] = [activeShare(), currentJourney()];
    if (share?.id !== id || arrival || !journey?.arrivedAt) return;
    arrival = journey;
    changeShare({ hasArrived: true, expiresAt: endOfShare(share.expiresAt, journey.arrivedAt) });
    // Sent even while paused, since it starts the server's five minutes and tells of no new place.
    send({ at: journey.destination.at, headingDeg: null, journey }).catch(showUnlessOffline);
  }

  const subscriptions = [
    onEachFix(checkArrival),
    onEachFix(onFix),
    useDriveStore.subscribe(checkArrival),
  ];
  return () => stopAll(subscriptions);
}
