import type { PlanRoute } from "@/core/guidance/reroute";
import type { Route } from "@/core/routing/types";
import type { Mark } from "@/core/traffic/sampler";
import { stopAll } from "@/lib/stopAll";
import type { Services } from "@/providers/services";
import type { Unsubscribe } from "@/services/backend";
import { useAccountStore } from "@/store/accountStore";
import { closeDrive, hasArrived, onGuidance } from "@/store/driveStore";
import { showError } from "@/store/toastStore";
import { offerDetours } from "./detours";
import { recordDrive } from "./ending";
import { followFixes } from "./fixes";
import { watchHazards } from "./hazards";
import { rerouteWhenNeeded } from "./rerouting";
import { speakGuidance } from "./voice";
import { watchOwnZones } from "./zones";

interface Means extends Pick<Services, "location" | "reports" | "speech"> {
  planRoute: PlanRoute;
  shareSpeed: (route: Route, mark: Mark) => void;
}

/** All the work of the open drive. Fixes drive it, not renders, so it goes on with the phone locked. */
export function runDrive(means: Means): Unsubscribe {
  const untilArrival = workUntilArrival(means);
  const untilClosed = [
    speakGuidance(means.speech),
    useAccountStore.subscribe(({ user }, before) => {
      if (before.user && user?.id !== before.user.id) closeDrive();
    }),
    onGuidance((active) => {
      if (!hasArrived(active)) return;
      stopOnce(untilArrival);
      recordDrive();
    }),
  ];
  return () => [untilArrival, untilClosed].forEach(stopOnce);
}

function workUntilArrival({ location, reports, planRoute, shareSpeed }: Means): Unsubscribe[] {
  const planForNow: PlanRoute = (request) => planRoute({ ...request, departAt: Date.now() });
  return [
    location.keepWatching(showError),
    followFixes(),
    watchOwnZones(),
    rerouteWhenNeeded(planForNow),
    watchHazards(reports),
    offerDetours(planForNow),
    onGuidance(({ guidance: { phase, route, alongM, motion } }) => {
      if (phase.kind === "onRoute") shareSpeed(route, { alongM, timeMs: motion.timeMs });
    }),
  ];
}

function stopOnce(stops: Unsubscribe[]): void {
  stopAll(stops.splice(0));
}
