import { contributeSpeeds } from "@/core/api/traffic";
import { callable, type FunctionSet } from "../platform/callable";
import { signedIn } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { countBatch } from "./batchLimit";
import { slotOf, storeSpeeds } from "./storeSpeeds";

export function trafficFunctions(metro: MetroData): FunctionSet {
  return callable(contributeSpeeds, {
    allow: signedIn,
    handle: async (request, userId) => {
      const now = Date.now();
      countBatch(userId, now);
      // A drive that began before a deploy names stretches that have since been renumbered.
      if (request.metroVersion !== metro.manifest().version) return;
      await storeSpeeds(request, slotOf(userId), now);
    },
  });
}
