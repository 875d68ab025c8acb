import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { boundsAround, boundsOf } from "./bounds";
import { distanceM, travel } from "./measure";
import type { Area, Bounds, Circle, LngLat, Shape } from "./types";

const CIRCLE_SIDES = 64;

/** Each part of the area, as its outer ring followed by its holes. */
export function partsOf(area: Area): LngLat[][][] {
  return (area.type === "Polygon" ? [area.coordinates] : area.coordinates) as LngLat[][][];
}

export function shapeContains(shape: Shape, point: LngLat): boolean {
  if (shape.type === "Point") return distanceM(shape.coordinates, point) <= shape.radiusM;
  return booleanPointInPolygon(point, shape);
}

export function shapeBounds(shape: Shape): Bounds {
  if (shape.type === "Point") return boundsAround(shape.coordinates, shape.radiusM);
  if (shape.type === "Polygon") return boundsOf(partsOf(shape)[0][0]);
  return boundsOf(partsOf(shape).flatMap(([outerRing]) => outerRing));
}

/** A closed ring for drawing only: routing tests against the true circle. */
export function circleOutline({ coordinates, radiusM }: Circle): LngLat[] {
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) =>
    travel(coordinates, radiusM, (360 * (side % CIRCLE_SIDES)) / CIRCLE_SIDES),
  );
}
