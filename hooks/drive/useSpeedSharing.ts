import { useCallback, useRef } from "react";
import { isRefusal } from "@/core/refusal";
import type { Route } from "@/core/routing/types";
import { advanceSampler, startSampler, type Mark, type Sampler } from "@/core/traffic/sampler";
import { useServices } from "@/providers/services";
import { currentAccount } from "@/store/accountStore";
import { useMetroStore } from "@/store/metroStore";
import { readyPack, usePackStore } from "@/store/packStore";

/** Gives a stable function to call with each fix that is on the route. */
export function useSpeedSharing(): (route: Route, mark: Mark) => void {
  const { traffic } = useServices();
  const sampling = useRef<{ route: Route; sampler: Sampler }>(null);

  return useCallback(
    (route, mark) => {
      const metroVersion = useMetroStore.getState().manifest?.version;
      if (!metroVersion || !mayShare(metroVersion)) {
        sampling.current = null;
        return;
      }
      const soFar = sampling.current?.route === route ? sampling.current.sampler : null;
      const { sampler, toShare } = advanceSampler(
        soFar ?? startSampler(route.stretches, mark),
        mark,
      );
      sampling.current = { route, sampler };
      if (toShare.length > 0) {
        traffic.contribute({ metroVersion, speeds: toShare }).catch(dropSpeeds);
      }
    },
    [traffic],
  );
}

function mayShare(metroVersion: string): boolean {
  const { user, settings } = currentAccount();
  // The route may have come from the offline pack, and an older pack has other stretch ids.
  const packVersion = readyPack(usePackStore.getState())?.metroVersion ?? metroVersion;
  return user !== null && settings.shareSpeeds && packVersion === metroVersion;
}

// They would be stale by the next chance to send, and are no reason to distract a driver.
function dropSpeeds(error: unknown): void {
  if (!isRefusal(error, "unavailable", "timedOut", "limitReached")) {
    console.warn("Speeds could not be shared.", error);
  }
}
