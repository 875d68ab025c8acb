import { MAX_ALERT_RADIUS_KM } from "@/core/account/account";
import { coarsen } from "@/core/alerts/alert";
import { describeReach, type Whereabouts } from "@/core/alerts/reach";
import { fromDocument, toDocument } from "@/core/documents";
import { boundsAround, boundsContain } from "@/core/geo/bounds";
import { decodeLine } from "@/core/geo/polyline";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { Refusal } from "@/core/refusal";
import { HOUR_MS } from "@/core/time";
import { collection } from "../platform/firebase";

const AREA_LIFETIME_MS = 6 * HOUR_MS;
// The app clears a route when the drive ends. This is for a phone that never gets to.
const ROUTE_LIFETIME_MS = 3 * HOUR_MS;

interface AlertArea {
  userId: string;
  lng: number;
  lat: number;
  expiresAt: number;
}

export async function storeArea(position: LngLat, userId: string): Promise<void> {
  const [lng, lat] = coarsen(position);
  const area: AlertArea = { userId, lng, lat, expiresAt: Date.now() + AREA_LIFETIME_MS };
  await collection("alertAreas").doc(userId).set(toDocument(area));
}

export async function storeRoute(polyline: string, userId: string): Promise<void> {
  const line = decodeLine(polyline);
  const endsInMetro = line.length >= 2 && boundsContain(METRO.bounds, line[line.length - 1]);
  if (!endsInMetro) throw new Refusal("invalid", "That route isn't valid.");
  await collection("activeRoutes")
    .doc(userId)
    .set(toDocument({ userId, polyline, expiresAt: Date.now() + ROUTE_LIFETIME_MS }));
}

export async function forgetRoute(userId: string): Promise<void> {
  await collection("activeRoutes").doc(userId).delete();
}

export async function forgetWhereabouts(userId: string): Promise<void> {
  await Promise.all([collection("alertAreas").doc(userId).delete(), forgetRoute(userId)]);
}

/** By user id, the drivers whom a report here would reach with the widest alert radius. */
export async function findDriversAround(at: LngLat): Promise<[string, Whereabouts][]> {
  const [, south, , north] = boundsAround(at, MAX_ALERT_RADIUS_KM * 1000);
  const [areas, routes] = await Promise.all([
    collection("alertAreas").where("lat", ">=", south).where("lat", "<=", north).get(),
    collection("activeRoutes").where("expiresAt", ">", new Date()).get(),
  ]);

  const drivers = new Map<string, Whereabouts>();
  for (const { userId, lng, lat, expiresAt } of areas.docs.map(fromDocument<AlertArea>)) {
    if (expiresAt > Date.now()) drivers.set(userId, { near: [lng, lat] });
  }
  for (const route of routes.docs) {
    drivers.set(route.id, { ...drivers.get(route.id), route: decodeLine(route.get("polyline")) });
  }
  return [...drivers].filter(
    ([, whereabouts]) => describeReach(at, whereabouts, MAX_ALERT_RADIUS_KM) !== null,
  );
}
