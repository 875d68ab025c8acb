import { useEffect, useState } from "react";
import type { RouteRequest } from "@/core/api/routing";
import type { Plan, Route } from "@/core/routing/types";
import { usePositionStore } from "@/store/positionStore";
import { restartTrip, useTripStore } from "@/store/tripStore";
import { usePlan } from "./usePlan";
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
  const [tapped, choose] = useState<Route>();

  const needsOrigin = isOpen && request === null;
  useEffect(() => {
    if (needsOrigin && hasFix) restartTrip();
  }, [needsOrigin, hasFix]);

  if (!request) return { status: isOpen ? "needsOrigin" : "closed" };
  if (error && !isFetching) return { status: "failed", error, retry: () => void refetch() };
  if (!plan) return { status: "planning" };
  const chosen = plan.routes.find((route) => route === tapped) ?? plan.routes[0];
  return { status: "planned", request, plan, chosen, choose, isReplanning: isFetching };
}
