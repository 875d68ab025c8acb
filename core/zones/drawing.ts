import { boundsOf, centreOf } from "../geo/bounds";
import { distanceM, distanceToLineM, travel } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { cornersOf, polygonOf } from "./geometry";
import { MAX_RADIUS_M, MIN_CORNERS, MIN_RADIUS_M, type ZoneShape } from "./schemas";

export const RADIUS_STEP_M = 10;
const HEXAGON_BEARINGS = [30, 90, 150, 210, 270, 330];

interface CircleDrawing {
  kind: "Circle";
  centre: LngLat | null;
  radiusM: number;
  /** Where on the edge its handle sits. */
  edgeBearingDeg: number;
}

interface PolygonDrawing {
  kind: "Polygon";
  corners: LngLat[];
  /** Begun from nothing, so that taps trace its outline in order. */
  isTraced: boolean;
}

/** A shape in the making, which may be empty or not yet valid. */
export type Drawing = CircleDrawing | PolygonDrawing;

export const EMPTY_POLYGON: PolygonDrawing = { kind: "Polygon", corners: [], isTraced: true };

export function circleAt(centre: LngLat | null, radiusM = 500): CircleDrawing {
  return { kind: "Circle", centre, radiusM, edgeBearingDeg: 90 };
}

export function drawingOf(shape: ZoneShape): Drawing {
  if (shape.type === "Point") return circleAt(shape.coordinates, shape.radiusM);
  return { kind: "Polygon", corners: cornersOf(shape), isTraced: false };
}

/** Null while nothing is drawn. */
export function shapeOf(drawing: Drawing): ZoneShape | null {
  if (drawing.kind === "Polygon") {
    return drawing.corners.length > 0 ? polygonOf(drawing.corners) : null;
  }
  const { centre, radiusM } = drawing;
  return centre && { type: "Point", coordinates: centre, radiusM };
}

export function nearestAllowedRadiusM(radiusM: number): number {
  const stepped = Math.round(radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, stepped));
}

/** The other kind of drawing, over about the same ground. */
export function otherKindOf(drawing: Drawing): Drawing {
  return drawing.kind === "Circle" ? hexagonIn(drawing) : circleAround(drawing);
}

function hexagonIn({ centre, radiusM }: CircleDrawing): PolygonDrawing {
  if (!centre) return EMPTY_POLYGON;
  const corners = HEXAGON_BEARINGS.map((bearing) => travel(centre, radiusM, bearing));
  return { kind: "Polygon", corners, isTraced: false };
}

function circleAround({ corners }: PolygonDrawing): CircleDrawing {
  if (corners.length === 0) return circleAt(null);
  const centre = centreOf(boundsOf(corners));
  const reachM = Math.max(...corners.map((corner) => distanceM(centre, corner)));
  return circleAt(centre, nearestAllowedRadiusM(reachM));
}

/** Edge `i` runs from corner `i` to the next. */
export function edgesOf({ corners }: PolygonDrawing): [LngLat, LngLat][] {
  if (corners.length < MIN_CORNERS) return [];
  return corners.map((corner, i) => [corner, corners[(i + 1) % corners.length]]);
}

/** Where among the corners a tapped one goes: last while tracing, else into the nearest edge. */
export function placeForCorner(polygon: PolygonDrawing, at: LngLat): number {
  const gapsM = edgesOf(polygon).map((edge) => distanceToLineM(at, edge));
  if (polygon.isTraced || gapsM.length === 0) return polygon.corners.length;
  return gapsM.indexOf(Math.min(...gapsM)) + 1;
}

export function insertCorner(polygon: PolygonDrawing, index: number, at: LngLat): PolygonDrawing {
  const { corners } = polygon;
  return { ...polygon, corners: [...corners.slice(0, index), at, ...corners.slice(index)] };
}
