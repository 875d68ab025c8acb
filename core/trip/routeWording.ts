import type { Plan, Route } from "../routing/types";
import type { TrafficBasis } from "../traffic/types";
import { countOf, listOf } from "../wording";

const MOST_NAMES = 2;
const NOTICEABLE_PERCENT = 5;
const NO_GAIN = "avoids nothing extra";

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
  const gain = describeGain(avoids);
  if (extraMinutes > 0) return `${extraMinutes} min longer, ${gain ?? NO_GAIN}`;
  if (gain) return `No slower, ${gain}`;
  return label === "Clear" ? "No detour needed" : `No detour, ${NO_GAIN}`;
}

function describeGain({
  ownZones,
  precincts,
  hazardIds,
  shareOfExposure,
}: Route["avoids"]): string | null {
  const places = [...ownZones, ...precincts];
  const avoided = [
    ...(places.length > 0 ? [listOf(places, MOST_NAMES)] : []),
    ...(hazardIds.length > 0 ? [countOf(hazardIds.length, "reported hazard")] : []),
  ];
  if (avoided.length > 0) return `avoids ${avoided.join(", plus ")}`;
  const percent = Math.round(100 * shareOfExposure);
  return percent >= NOTICEABLE_PERCENT ? `${percent}% less exposure to risk zones` : null;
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
