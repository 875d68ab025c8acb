import { growBounds } from "../geo/bounds";
import { distanceM, rulerAt } from "../geo/measure";
import { circleOutline, shapeBounds, shapeContains } from "../geo/shapes";
import type { Bounds, LngLat } from "../geo/types";
import type { ZonePolygon, ZoneShape } from "./schemas";
import type { AvoidZone } from "./types";

// Six decimals of a degree are about 10 cm.
const STEPS_PER_DEGREE = 1e6;
const SURROUNDINGS_SHARE = 0.2;

function isSamePoint(a: LngLat, b: LngLat): boolean {
  return a[0] === b[0] && a[1] === b[1];
}

function roundPoint([lng, lat]: LngLat): LngLat {
  const round = (deg: number): number => Math.round(deg * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return [round(lng), round(lat)];
}

/** Each corner once, whether the ring is open or closed. */
export function cornersOf({ coordinates: [ring] }: ZonePolygon): LngLat[] {
  return ring.filter((corner, i) => !isSamePoint(corner, ring[(i + 1) % ring.length]));
}

export function polygonOf(corners: LngLat[]): ZonePolygon {
  return { type: "Polygon", coordinates: [[...corners, ...corners.slice(0, 1)]] };
}

/** The form in which a shape is stored: rounded, closed, and with no corner repeated. */
export function tidyShape(shape: ZoneShape): ZoneShape {
  if (shape.type === "Point") return { ...shape, coordinates: roundPoint(shape.coordinates) };
  return polygonOf(cornersOf({ ...shape, coordinates: [shape.coordinates[0].map(roundPoint)] }));
}

export function ringOf(shape: ZoneShape): LngLat[] {
  return shape.type === "Point" ? circleOutline(shape) : shape.coordinates[0];
}

export function areaM2(shape: ZoneShape): number {
  if (shape.type === "Point") return Math.PI * shape.radiusM ** 2;
  return rulerAt(shape.coordinates[0][0][1]).area(shape.coordinates);
}

/** The shape with some of the streets around it, for a map to show. */
export function surroundingsOf(shape: ZoneShape): Bounds {
  const [west, south, east, north] = shapeBounds(shape);
  const marginM = SURROUNDINGS_SHARE * distanceM([west, south], [east, north]);
  return growBounds([west, south, east, north], marginM);
}

/** The smallest zone at a point, so that one inside another can still be tapped. */
export function zoneAt(zones: AvoidZone[], at: LngLat): AvoidZone | undefined {
  return zones
    .filter(({ shape }) => shapeContains(shape, at))
    .sort((a, b) => areaM2(a.shape) - areaM2(b.shape))[0];
}
