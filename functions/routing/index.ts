import { planRoute } from "@/core/api/routing";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { planTrip } from "./planTrip";

export function routingFunctions(metro: MetroData): FunctionSet {
  return callable(planRoute, {
    allow: anyone,
    // One instance stays warm, so that no driver waits for the road graph to load.
    options: { memory: "1GiB", minInstances: 1, concurrency: 20, timeoutSeconds: 15 },
    handle: (request, userId) => planTrip(metro, request, userId),
  });
}
