import { useMemo } from "react";
import type { RouteRequest } from "@/core/api/routing";
import { headingOf } from "@/core/guidance/motion";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useTripStore } from "@/store/tripStore";

/** The request for the open trip, or null while it lacks an end. */
export function useRouteRequest(): RouteRequest | null {
  const trip = useTripStore();
  const stayOnFreeways = usePreferencesStore((state) => state.stayOnFreeways);
  return useMemo(() => {
    const { origin, destination, startFix, departAt, ignoredZoneIds } = trip;
    if (!destination) return null;
    const rest = { to: destination.at, departAt, stayOnFreeways, ignoredZoneIds };
    if (origin) return { ...rest, from: origin.at };
    return startFix && { ...rest, from: startFix.at, headingDeg: headingOf(startFix) };
  }, [trip, stayOnFreeways]);
}
