import type { RouteRequest } from "../api/routing";
import { distanceM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import type { Place } from "../places/types";
import type { Route, SafetyLabel } from "../routing/types";
import type { Guidance } from "./guidance";
import { carPose } from "./pose";

/** All that is needed to resume a drive or to save it as a trip. */
export interface Drive {
  id: string;
  originName: string;
  destination: Place;
  /** The choices that every reroute keeps. */
  request: RouteRequest;
  route: Route;
  reachedM: number;
  startedAt: number;
  lastSeenAt: number;
  /** Where the car really went. */
  trail: LngLat[];
  /** The least reassuring label of the routes followed. */
  safetyLabel: SafetyLabel;
  avoidedHazardIds: string[];
}

const TRAIL_STEP_M = 15;
const LABELS_WORST_FIRST: SafetyLabel[] = ["Safest available", "Reduced risk", "Clear"];

export function newDrive(
  start: Pick<Drive, "id" | "originName" | "destination" | "request" | "route" | "startedAt">,
  at: LngLat,
): Drive {
  return {
    ...start,
    reachedM: 0,
    lastSeenAt: start.startedAt,
    trail: [at],
    safetyLabel: start.route.label,
    avoidedHazardIds: start.route.avoids.hazardIds,
  };
}

export function withProgress(drive: Drive, guidance: Guidance, now: number): Drive {
  const { at } = carPose(guidance);
  const hasMoved = distanceM(drive.trail[drive.trail.length - 1], at) >= TRAIL_STEP_M;
  const trail = hasMoved ? drive.trail.concat([at]) : drive.trail;
  return { ...drive, trail, reachedM: guidance.alongM, lastSeenAt: now };
}

export function withRoute(drive: Drive, route: Route): Drive {
  const avoided = new Set([...drive.avoidedHazardIds, ...route.avoids.hazardIds]);
  for (const { id } of route.hazards) avoided.delete(id);
  const [safetyLabel] = LABELS_WORST_FIRST.filter(
    (label) => label === drive.safetyLabel || label === route.label,
  );
  return { ...drive, route, reachedM: 0, safetyLabel, avoidedHazardIds: [...avoided] };
}
