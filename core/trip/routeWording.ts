import type { Plan, Route } from "../routing/types";
import type { TrafficBasis } from "../traffic/types";
import { countOf, listOf } from "../wording";

const MOST_NAMES = 2;

export const TRAFFIC_WORDING: Record<TrafficBasis, string> = {
  live: "live traffic",
  typical: "typical traffic",
  none: "no live traffic",
};

function minutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** What the route gains over the plain quickest one, and at what price. */
export function describeTradeOff({ avoids, label }: Route): string {
  const extraMinutes = minutes(avoids.extraS);
  const avoided = [
    ...(avoids.precincts.length > 0 ? [listOf(avoids.precincts, MOST_NAMES)] : []),
    ...(avoids.hazards > 0 ? [countOf(avoids.hazards, "reported hazard")] : []),
  ].join(", plus ");

  if (extraMinutes > 0) return `${extraMinutes} min longer, avoids ${avoided || "nothing extra"}`;
  if (avoided !== "") return `No slower, avoids ${avoided}`;
  return label === "Clear" ? "No detour needed" : "No detour, avoids nothing extra";
}

export function describeCrossings({ label, crossings, hazards }: Route): string {
  if (label === "Clear") return "No mapped zones or reports";
  const zoneCount = new Set(crossings.map((crossing) => crossing.stationArea)).size;
  return `${countOf(zoneCount, "zone")} · ${countOf(hazards.length, "hazard")}`;
}

export function describeZoneEffect({ zones, extraS }: NonNullable<Plan["zoneEffect"]>): string {
  const names = zones.map((zone) => zone.name);
  const price = minutes(extraS) > 0 ? `+${minutes(extraS)} min` : "no extra time";
  return `Avoids ${listOf(names, MOST_NAMES)} · ${price}`;
}
