import { distanceM, distanceToLineM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { ROUTE_ALERT_RADIUS_M } from "./alert";

/** What the server knows of where a driver is. */
export interface Whereabouts {
  near?: LngLat;
  route?: LngLat[];
}

/** Where a report lies for a driver, in the words of an alert, or null if it is out of their reach. */
export function describeReach(
  report: LngLat,
  { near, route }: Whereabouts,
  radiusKm: number,
): string | null {
  if (route && distanceToLineM(report, route) <= ROUTE_ALERT_RADIUS_M) return "along your route";
  const awayKm = near ? distanceM(report, near) / 1000 : Infinity;
  if (awayKm > radiusKm) return null;
  return awayKm < 1 ? "near you" : `about ${Math.round(awayKm)} km away`;
}
