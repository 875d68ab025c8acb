import { isRefusal } from "@/core/refusal";
import type { Route } from "@/core/routing/types";
import { SECOND_MS } from "@/core/time";
import { stopAll } from "@/lib/stopAll";
import type { AlertService } from "@/services/alerts";
import type { Unsubscribe } from "@/services/backend";
import { currentAccount } from "@/store/accountStore";
import { useAlertStore } from "@/store/alertStore";
import { useConnectionStore } from "@/store/connectionStore";
import { activeDrive, hasArrived, useDriveStore } from "@/store/driveStore";
import { createPersistedStore } from "@/store/persisted";
import { onEachFix } from "@/store/positionStore";
import { showError } from "@/store/toastStore";

const RETRY_AFTER_MS = 20 * SECOND_MS;

/** Kept on disk, so that a drive which ends offline or with the app killed is still cleared. */
const serverCopy = createPersistedStore({
  name: "activeRoute",
  owner: "user",
  version: 1,
  initial: { mayExist: false },
});

/** Has the server hold the route while it is being driven, for alerts along it, and no longer. */
export function syncActiveRoute(alerts: AlertService): Unsubscribe {
  let held: Route | null | "unknown" = serverCopy.getState().mayExist ? "unknown" : null;
  let retryAt = 0;

  function sync(): void {
    const wanted = routeToHold();
    const canSend = useConnectionStore.getState().isOnline && currentAccount().user !== null;
    if (wanted === held || !canSend || Date.now() < retryAt) return;
    held = wanted;
    send(alerts, wanted).catch((error: unknown) => {
      if (!isRefusal(error, "unavailable", "timedOut", "signInNeeded")) return showError(error);
      held = "unknown";
      retryAt = Date.now() + RETRY_AFTER_MS;
    });
  }

  const stops = [
    useDriveStore.subscribe(sync),
    useConnectionStore.subscribe(sync),
    onEachFix(sync),
  ];
  return () => stopAll(stops);
}

function routeToHold(): Route | null {
  const active = activeDrive();
  const getsAlerts =
    currentAccount().membership === "premium" && useAlertStore.getState().device !== null;
  return active && !hasArrived(active) && getsAlerts ? active.guidance.route : null;
}

async function send(alerts: AlertService, route: Route | null): Promise<void> {
  serverCopy.setState({ mayExist: true });
  await (route ? alerts.setActiveRoute(route.line) : alerts.clearActiveRoute());
  serverCopy.setState({ mayExist: route !== null });
}
