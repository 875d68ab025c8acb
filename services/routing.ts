import { describeMetro } from "@/core/api/metro";
import { planRoute, type RouteRequest } from "@/core/api/routing";
import type { MetroManifest } from "@/core/metro/files";
import type { Plan } from "@/core/routing/types";
import type { Backend } from "./backend";

export interface RoutingService {
  describeMetro(): Promise<MetroManifest>;
  plan(request: RouteRequest): Promise<Plan>;
}

export function createRoutingService(backend: Backend): RoutingService {
  return {
    describeMetro: () => backend.call(describeMetro, {}),
    plan: (request) => backend.call(planRoute, request),
  };
}
