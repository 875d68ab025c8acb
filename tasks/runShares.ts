import { AppState } from "react-native";
import { SECOND_MS } from "@/core/time";
import { stopAll } from "@/lib/stopAll";
import type { Services } from "@/providers/services";
import type { Unsubscribe } from "@/services/backend";
import type { LocationService } from "@/services/location";
import type { SharingService } from "@/services/sharing";
import { currentAccount, useAccountStore } from "@/store/accountStore";
import { useConnectionStore } from "@/store/connectionStore";
import {
  activeShare,
  changeShare,
  markStopSent,
  useShareStore,
  type ActiveShare,
} from "@/store/shareStore";
import { showError } from "@/store/toastStore";
import { endShare, sendPositions, showUnlessOffline } from "./sendPositions";

const CHECK_END_EVERY_MS = 5 * SECOND_MS;
const RETRY_STOP_EVERY_MS = 15 * SECOND_MS;

type ShareServices = Pick<Services, "sharing" | "location">;

/** Runs whichever share is active. It follows the stores itself, since a locked phone doesn't render. */
export function runShares(services: ShareServices): Unsubscribe {
  let running: { share: ActiveShare; stop: Unsubscribe } | null = null;
  function follow(): void {
    const share = activeShare();
    const isSame =
      share?.id === running?.share.id &&
      share?.worksInBackground === running?.share.worksInBackground;
    if (isSame) return;
    running?.stop();
    running = share && { share, stop: runShare(services, share) };
  }
  follow();
  return all([
    useShareStore.subscribe(follow),
    deliverStops(services.sharing),
    () => running?.stop(),
  ]);
}

function runShare(
  { sharing, location }: ShareServices,
  { id, worksInBackground }: ActiveShare,
): Unsubscribe {
  function endIfOver(): void {
    const isExpired = Date.now() >= (activeShare()?.expiresAt ?? 0);
    if (isExpired || currentAccount().membership !== "premium") endShare(id);
  }
  return all([
    sendPositions(sharing, id),
    every(CHECK_END_EVERY_MS, endIfOver),
    useAccountStore.subscribe(endIfOver),
    sharing.watch(id, currentAccount().user?.id ?? "", {
      onPosition: (seenAt) => changeShare({ seenAt }),
      onEnded: () => endShare(id),
      onError: showUnlessOffline,
    }),
    followPermission(location),
    ...(worksInBackground ? [location.keepWatching(showError)] : []),
  ]);
}

/** The driver may change it in the phone's settings and come back. */
function followPermission(location: LocationService): Unsubscribe {
  const check = (): void =>
    void location
      .backgroundPermission()
      .then((worksInBackground) => changeShare({ worksInBackground }), showError);
  check();
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && check(),
  );
  return () => subscription.remove();
}

export async function sendStops(sharing: SharingService): Promise<void> {
  for (const id of useShareStore.getState().unsentStops) {
    await sharing.stop(id);
    markStopSent(id);
  }
}

function deliverStops(sharing: SharingService): Unsubscribe {
  const deliver = (): void => {
    if (useConnectionStore.getState().isOnline) sendStops(sharing).catch(showUnlessOffline);
  };
  deliver();
  return all([
    useShareStore.subscribe(
      (now, before) => now.unsentStops.length > before.unsentStops.length && deliver(),
    ),
    useConnectionStore.subscribe(deliver),
    every(RETRY_STOP_EVERY_MS, deliver),
  ]);
}

function every(intervalMs: number, work: () => void): Unsubscribe {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}

function all(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => stopAll(subscriptions);
}
