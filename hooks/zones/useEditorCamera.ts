import { useState } from "react";
import { boundsAround, boundsContain } from "@/core/geo/bounds";
import { shapeBounds } from "@/core/geo/shapes";
import type { Bounds, LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { shapeOf } from "@/core/zones/drawing";
import { surroundingsOf } from "@/core/zones/geometry";
import type { ZoneShape } from "@/core/zones/schemas";
import type { MapCamera, MapViewport } from "@/providers/map";
import type { EditorStart } from "./useEditorLink";

const OVERVIEW_RADIUS_M = 10_000;
// Any narrower on screen, and a circle's two handles would touch.
const MIN_WIDTH_SHARE = 0.25;

export interface EditorCamera {
  camera: MapCamera;
  /** Where the map last came to rest. */
  viewport: MapViewport | null;
  setViewport(viewport: MapViewport): void;
  show(bounds: Bounds): void;
  /** Moves the map only if this circle is out of view or too small to work on. */
  keepInReach(centre: LngLat, radiusM: number): void;
}

export function useEditorCamera(start: EditorStart): EditorCamera {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [camera, setCamera] = useState((): MapCamera => ({
    kind: "fit",
    bounds: firstView(start),
  }));
  const show = (bounds: Bounds): void => setCamera({ kind: "fit", bounds });
  const keepInReach = (coordinates: LngLat, radiusM: number): void => {
    const circle: ZoneShape = { type: "Point", coordinates, radiusM };
    if (!viewport || !isInReach(circle, viewport)) show(surroundingsOf(circle));
  };
  return { camera, viewport, setViewport, show, keepInReach };
}

function firstView({ drawing, view }: EditorStart): Bounds {
  const shape = shapeOf(drawing);
  return shape ? surroundingsOf(shape) : (view ?? boundsAround(METRO.centre, OVERVIEW_RADIUS_M));
}

function isInReach(shape: ZoneShape, { bounds }: MapViewport): boolean {
  const [west, south, east, north] = shapeBounds(shape);
  const isInView = boundsContain(bounds, [west, south]) && boundsContain(bounds, [east, north]);
  return isInView && (east - west) / (bounds[2] - bounds[0]) >= MIN_WIDTH_SHARE;
}
