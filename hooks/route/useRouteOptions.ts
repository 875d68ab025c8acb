import { useEffect, useState } from "react";
import type { RouteRequest } from "@/core/api/routing";
import type { Plan, Route } from "@/core/routing/types";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePositionStore } from "@/store/positionStore";
import { restartTrip, useTripStore } from "@/store/tripStore";
import { useZoneSyncStore } from "@/store/zoneStore";
import { usePlan } from "./usePlan";
import { useReplanOnNews } from "./useReplanOnNews";
import { useRouteRequest } from "./useRouteRequest";

export interface PlannedRoutes {
  status: "planned";
  request: RouteRequest;
  plan: Plan;
  chosen: Route;
  choose: (route: Route) => void;
  /** The plan shown is out of date, and a new one is on its way. */
  isReplanning: boolean;
}

export type RouteOptions =
  | { status: "closed" | "needsOrigin" | "planning" }
  | { status: "failed"; error: Error; retry: () => void }
  | PlannedRoutes;

export function useRouteOptions(): RouteOptions {
  const isOpen = useTripStore((trip) => trip.destination !== null);
  const hasFix = usePositionStore((position) => position.fix !== null);
  const request = useRouteRequest();
  const { data: plan, error, isFetching, refetch } = usePlan(request);
  const isSavingZones = useZoneSyncStore((sync) => sync.writesInFlight > 0);
  const isOnline = useIsOnline();
  const [tapped, choose] = useState<Route>();
  const chosen = plan?.routes.find((route) => route === tapped) ?? plan?.routes[0];
  useReplanOnNews(chosen, refetch);

  const needsOrigin = isOpen && request === null;
  useEffect(() => {
    if (needsOrigin && hasFix) restartTrip();
  }, [needsOrigin, hasFix]);

  if (!request) return { status: isOpen ? "needsOrigin" : "closed" };
  if (error && !isFetching) return { status: "failed", error, retry: () => void refetch() };
  if (!plan || !chosen) return { status: "planning" };
  return {
    status: "planned",
    request,
    plan,
    chosen,
    choose,
    isReplanning: isFetching || (isSavingZones && isOnline),
  };
}
