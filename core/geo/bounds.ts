import { rulerAt } from "./measure";
import type { Bounds, LngLat } from "./types";

export function boundsOf(points: LngLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return bounds;
}

export function boundsAround(centre: LngLat, radiusM: number): Bounds {
  return rulerAt(centre[1]).bufferPoint(centre, radiusM);
}

export function growBounds(bounds: Bounds, metres: number): Bounds {
  return rulerAt(centreOf(bounds)[1]).bufferBBox(bounds, metres);
}

export function centreOf([west, south, east, north]: Bounds): LngLat {
  return [(west + east) / 2, (south + north) / 2];
}

export function boundsContain([west, south, east, north]: Bounds, [lng, lat]: LngLat): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
