import { logger } from "firebase-functions/logger";
import { ROUTING_TIMEOUT_MS, type RouteRequest } from "@/core/api/routing";
import { Refusal, timeOut } from "@/core/refusal";
import type { RiskLevels } from "@/core/risk/types";
import { createPlanner } from "@/core/routing/planner";
import type { Plan, Planner } from "@/core/routing/types";
import { toPlanInput } from "@/core/trip/planInput";
import { withinTime } from "@/lib/withinTime";
import { hasPremium } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { readRoadReports } from "../reports/roadReports";
import { readRiskLevels } from "../risk/currentLevels";
import { readTraffic } from "../traffic/currentTraffic";
import { readZones } from "../zones/readZones";

// After a crime import, tuning takes seconds and saves milliseconds a plan, so only a busy instance does it.
const PLANS_BEFORE_TUNING = 500;

let current: { levels: RiskLevels; planner: Planner; plans: number } | undefined;

export async function planTrip(
  metro: MetroData,
  request: RouteRequest,
  userId: string | null,
): Promise<Plan> {
  const deadline = Date.now() + ROUTING_TIMEOUT_MS;
  const [levels, reports, zones, traffic, mayUseDraft] = await readInTime(
    Promise.all([
      readRiskLevels(metro),
      readRoadReports(),
      userId === null ? [] : readZones(userId),
      readTraffic(metro, request.departAt),
      request.draftZone && userId !== null && hasPremium(userId),
    ]),
  );
  if (request.draftZone && !mayUseDraft) {
    throw new Refusal("premiumNeeded", "Avoid zones need Ompad Premium.");
  }
  return plannerFor(metro, levels).plan({
    ...toPlanInput(request, zones, reports),
    traffic,
    isOutOfTime: () => Date.now() > deadline,
  });
}

function plannerFor(metro: MetroData, levels: RiskLevels): Planner {
  if (current?.levels !== levels) {
    const { coverage } = metro.manifest();
    const planner = createPlanner({ roads: metro.bytes("roads"), coverage, levels });
    current = { levels, planner, plans: 0 };
  }
  current.plans += 1;
  if (current.plans === PLANS_BEFORE_TUNING) current.planner.tune();
  return current.planner;
}

/** A route that ignored a zone or a report would be worse than none, so a failed read fails it. */
function readInTime<Value>(reading: Promise<Value>): Promise<Value> {
  const checked = reading.catch((error: unknown) => {
    logger.error("Reading zones and reports failed", error);
    throw new Refusal("unavailable", "We couldn't check the latest zones and reports.");
  });
  return withinTime(checked, ROUTING_TIMEOUT_MS, timeOut);
}
