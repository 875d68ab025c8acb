import type { RouteRequest } from "@/core/api/routing";
import { Refusal } from "@/core/refusal";
import { steeringReports } from "@/core/reports/steering";
import type { RoadReport } from "@/core/reports/types";
import type { Plan } from "@/core/routing/types";
import { typicalSlowdown } from "@/core/traffic/profile";
import { toPlanInput } from "@/core/trip/planInput";
import { currentAccount } from "@/store/accountStore";
import { useReportCacheStore } from "@/store/reportCacheStore";
import { useReportQueueStore } from "@/store/reportQueueStore";
import { useRiskStore } from "@/store/riskStore";
import { useZoneStore } from "@/store/zoneStore";
import type { OpenPack } from "./openPack";

const NO_LIVE_SPEEDS = new Map<number, number>();

let steering: readonly RoadReport[] = [];

/** Plans as the server does, from the phone's copies of all that the server reads. */
export async function planFromPack(pack: OpenPack, request: RouteRequest): Promise<Plan> {
  if (currentAccount().membership !== "premium") {
    throw new Refusal("unavailable", "Routes without a connection need Ompad Premium.");
  }
  const riskZones = useRiskStore.getState().zones;
  // A route that ignored zones or reports would be worse than none.
  if (
    riskZones.length === 0 ||
    !useZoneStore.getState().isLoaded ||
    useReportCacheStore.getState().freshAt === null
  ) {
    throw new Refusal(
      "unavailable",
      "Connect once, so that Ompad can save the latest zones and reports.",
    );
  }
  const planner = await pack.planner(riskZones);
  return planner.plan({
    ...toPlanInput(request, useZoneStore.getState().zones, knownReports()),
    traffic: { slowdown: typicalSlowdown(request.departAt), liveKmh: NO_LIVE_SPEEDS },
  });
}

/** A closure that the driver has just reported counts, though it is still waiting to be sent. */
function knownReports(): readonly RoadReport[] {
  steering = steeringReports(useReportCacheStore.getState().reports, Date.now(), steering);
  const queued = useReportQueueStore.getState().queue.filter(({ problem }) => !problem);
  return queued.length === 0 ? steering : [...steering, ...queued];
}
