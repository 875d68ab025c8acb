import { randomUUID } from "node:crypto";
import { rulerAt, travel } from "@/core/geo/measure";
import { polygonOf } from "@/core/zones/geometry";
import { toZoneDocument } from "@/core/zones/storedZone";

/** In Rondebosch, which both the real and the sample metro cover. */
export const HOME = [18.48, -33.96];

/** The point so many metres east and north of HOME. */
export function at(eastM, northM) {
  return rulerAt(HOME[1]).offset(HOME, eastM, northM);
}

export function circle(coordinates = HOME, radiusM = 500) {
  return { type: "Point", coordinates, radiusM };
}

export const SQUARE = [at(-400, 400), at(400, 400), at(400, -400), at(-400, -400)];
export const BOW_TIE = [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]];

/** A concave polygon whose corners lie by turns at the full radius and at 0.7 of it. */
export function star(cornerCount, centre = HOME, radiusM = 600) {
  const corner = (_, i) => travel(centre, radiusM * (i % 2 ? 0.7 : 1), (360 * i) / cornerCount);
  return polygonOf(Array.from({ length: cornerCount }, corner));
}

export function zone(fields = {}) {
  const defaults = { userId: "driver-1", name: "School run", enabled: true, createdAt: 1e12 };
  return { id: randomUUID(), shape: circle(), ...defaults, ...fields };
}

/** Two kilometres square around HOME, at five metres to the point. */
export const VIEWPORT = {
  bounds: [...at(-1000, -1000), ...at(1000, 1000)],
  width: 400,
  height: 400,
};

export function storeZones(firestore, zones) {
  const batch = firestore.batch();
  zones.forEach((each) => batch.set(firestore.doc(`avoidZones/${each.id}`), toZoneDocument(each)));
  return batch.commit();
}

/** As much of a ten-minute route through HOME as zones look at. */
export function routeOf(fields = {}) {
  const line = [at(-900, 0), at(900, 0)];
  const metresByLevel = { 1: 0, 2: 0, 3: 0 };
  return { line, durationS: 600, distanceM: 5000, metresByLevel, notices: [], ...fields };
}
