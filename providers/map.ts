import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { Bounds, LngLat } from "@/core/geo/types";

export interface MapArea {
  id: string;
  /** The outline, then any holes. */
  rings: LngLat[][];
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export interface MapLine {
  points: LngLat[];
  color: string;
  width: number;
}

export interface MapPin {
  /** A phone draws the face once, so a pin whose face changes needs a new id. */
  id: string;
  at: LngLat;
  /** For screen readers. */
  label: string;
  /** Drawn upright, centred on `at`. */
  face: ReactElement;
  onTap?: () => void;
}

export type MapCamera =
  /** North-up and flat, with the bounds in view. */
  | { kind: "fit"; bounds: Bounds }
  /** Tilted and heading-up. The zoom is that of 256-point web tiles. */
  | { kind: "follow"; centre: LngLat; headingDeg: number; zoom: number };

/** The part of the map between its insets. */
export interface MapViewport {
  bounds: Bounds;
  width: number;
  height: number;
}

export interface OfflineTiles {
  /** Holds a file for each tile, at `{z}/{x}/{y}`. */
  folder: string;
  maxZoom: number;
}

/** All that a map does. Decisions are made above this type, so a map only draws. */
export interface MapProps {
  /** The map moves each time this is a new object. Fingers can't turn or tilt a fitted one. */
  camera: MapCamera;
  /** What other views cover. The camera and the map's own logo keep clear of it. */
  insets?: { top: number; bottom: number };
  /** In each list, later entries are drawn over earlier ones. */
  areas?: MapArea[];
  lines?: MapLine[];
  pins?: MapPin[];
  /** Apart from the other pins, so that a new position redraws none of them. */
  driver?: MapPin | null;
  showsTraffic?: boolean;
  /** Replaces the base map. */
  offlineTiles?: OfflineTiles | null;
  onTap?: (at: LngLat) => void;
  onLongPress?: (at: LngLat) => void;
  /** A finger is dragging the map. */
  onPan?: () => void;
  /** The map has begun to move, for any reason. */
  onMoveStart?: () => void;
  /** The map has come to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}

export const NO_INSETS = { top: 0, bottom: 0 };

/** A following camera glides until the next fix, except on Apple Maps, which picks its own pace. */
export const FOLLOW_GLIDE_MS = Platform.OS === "ios" ? 350 : 1000;

/** Points left clear around bounds that a camera fits. */
export const FIT_MARGIN = 40;

/** Pins count from 1. A parked driver lies under them, so that a report filed there can be tapped. */
export function driverZIndex({ camera, pins = [] }: MapProps): number {
  return camera.kind === "follow" ? pins.length + 1 : 0;
}
