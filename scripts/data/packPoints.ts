import type { LngLat } from "@/core/geo/types";

/** Longitude and latitude by turns, in whole units. */
export function packPoints(points: LngLat[], unitsPerDegree: number): Int32Array {
  const units = new Int32Array(2 * points.length);
  points.forEach((point, i) => {
    units[2 * i] = Math.round(point[0] * unitsPerDegree);
    units[2 * i + 1] = Math.round(point[1] * unitsPerDegree);
  });
  return units;
}
