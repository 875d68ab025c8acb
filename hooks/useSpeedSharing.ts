import { useCallback, useRef } from "react";
import { isRefusal } from "@/core/refusal";
import type { Route } from "@/core/routing/types";
import { advanceSampler, startSampler, type Mark, type Sampler } from "@/core/traffic/sampler";
import { useServices } from "@/providers/services";
import { currentAccount } from "@/store/accountStore";
import { useMetroStore } from "@/store/metroStore";

/** Gives a stable function to call with each fix that is on the route. */
export function useSpeedSharing(): (route: Route, mark: Mark) => void {
  const { traffic } = useServices();
  const sampling = useRef<{ route: Route; sampler: Sampler }>(null);

  return useCallback(
    (route, mark) => {
      const metroVersion = useMetroStore.getState().manifest?.version;
      if (!metroVersion || !mayShare(route)) {
        sampling.current = null;
        return;
      }
      const soFar = sampling.current?.route === route ? sampling.current.sampler : null;
      const { sampler, toShare } = advanceSampler(
        soFar ?? startSampler(route.stretches, mark),
        mark,
      );
      sampling.current = { route, sampler };
      if (toShare.length > 0)
        traffic.contribute({ metroVersion, speeds: toShare }).catch(dropSpeeds);
    },
    [traffic],
  );
}

function mayShare(route: Route): boolean {
  const { user, settings } = currentAccount();
  // A route with no traffic may come from an older offline pack, whose stretch ids differ.
  return user !== null && settings.shareSpeeds && route.traffic !== "none";
}

// They would be stale by the next chance to send, and are no reason to distract a driver.
function dropSpeeds(error: unknown): void {
  if (!isRefusal(error, "unavailable", "timedOut", "limitReached")) {
    console.warn("Speeds could not be shared.", error);
  }
}
