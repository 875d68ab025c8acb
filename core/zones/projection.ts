import type { Bounds, LngLat } from "../geo/types";

/** In points, from the top left of a view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Projection {
  toScreen(at: LngLat): ScreenPoint;
  toMap(point: ScreenPoint): LngLat;
}

interface View {
  bounds: Bounds;
  width: number;
  height: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

function mercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

function latitudeAt(y: number): number {
  return Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE;
}

/** Between the ground and a flat, north-up map that shows exactly these bounds. */
export function projectionOf({ bounds, width, height }: View): Projection {
  const [west, south, east, north] = bounds;
  const top = mercatorY(north);
  const xScale = width / (east - west);
  const yScale = height / (top - mercatorY(south));
  return {
    toScreen: ([lng, lat]) => ({ x: (lng - west) * xScale, y: (top - mercatorY(lat)) * yScale }),
    toMap: ({ x, y }) => [west + x / xScale, latitudeAt(top - y / yScale)],
  };
}

export function pointsApart(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
