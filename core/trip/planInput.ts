import { DRAFT_ZONE_ID, type RouteRequest } from "../api/routing";
import type { RoadReport } from "../reports/types";
import type { PlanInput, ZoneToAvoid } from "../routing/types";
import type { AvoidZone } from "../zones/types";

/** The server and the phone both plan from this, so that their routes agree. */
export function toPlanInput(
  { from, to, headingDeg, stayOnFreeways, ignoredZoneIds, draftZone }: RouteRequest,
  zones: readonly AvoidZone[],
  reports: readonly RoadReport[],
): PlanInput {
  const avoidZones = zonesInForce(zones, { ignoredZoneIds });
  if (draftZone) avoidZones.push({ id: DRAFT_ZONE_ID, name: "New zone", shape: draftZone });
  return { from, to, headingDeg, stayOnFreeways, avoidZones, reports };
}

export function zonesInForce(
  zones: readonly AvoidZone[],
  { ignoredZoneIds }: Pick<RouteRequest, "ignoredZoneIds">,
): ZoneToAvoid[] {
  return zones
    .filter((zone) => zone.enabled && !ignoredZoneIds.includes(zone.id))
    .sort((a, b) => a.createdAt - b.createdAt);
}
