import type { MultiPolygon, Polygon } from "geojson";

export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

export type Area = Polygon | MultiPolygon;

/** GeoJSON has no circle, so it is a point with a radius. */
export interface Circle {
  type: "Point";
  coordinates: LngLat;
  radiusM: number;
}

export type Shape = Area | Circle;

/** One reading from the phone's location sensor. */
export interface Fix {
  at: LngLat;
  timeMs: number;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
}
