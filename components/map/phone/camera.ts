import type MapView from "react-native-maps";
import type { Camera, MapViewProps } from "react-native-maps";
import { boundsOf } from "@/core/geo/bounds";
import { FIT_MARGIN, FOLLOW_GLIDE_MS, type MapCamera, type MapViewport } from "@/providers/map";
import { fromLatLng, toLatLng, toRegion } from "./coordinates";

const FOLLOW_PITCH_DEG = 45;
// Apple Maps takes a height where Google Maps takes a zoom. This gives about 600 m at zoom 17.
const ALTITUDE_AT_ZOOM_0_M = 80_000_000;

function followingCamera({ centre, headingDeg, zoom }: MapCamera & { kind: "follow" }): Camera {
  return {
    center: toLatLng(centre),
    heading: headingDeg,
    pitch: FOLLOW_PITCH_DEG,
    zoom,
    altitude: ALTITUDE_AT_ZOOM_0_M / 2 ** zoom,
  };
}

export function initialView(
  camera: MapCamera,
): Pick<MapViewProps, "initialRegion" | "initialCamera"> {
  return camera.kind === "fit"
    ? { initialRegion: toRegion(camera.bounds) }
    : { initialCamera: followingCamera(camera) };
}

export function moveCamera(map: MapView, camera: MapCamera): void {
  if (camera.kind === "follow") {
    map.animateCamera(followingCamera(camera), { duration: FOLLOW_GLIDE_MS });
    return;
  }
  const [west, south, east, north] = camera.bounds;
  map.fitToCoordinates([toLatLng([west, south]), toLatLng([east, north])], {
    edgePadding: { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN },
  });
}

/** Asks where the corners are, since the platforms differ on what a padded map's region covers. */
export async function measureViewport(
  map: MapView,
  { width, height }: { width: number; height: number },
  { top, bottom }: { top: number; bottom: number },
): Promise<MapViewport> {
  const corners = [0, width].flatMap((x) => [top, height - bottom].map((y) => ({ x, y })));
  const positions = await Promise.all(corners.map((corner) => map.coordinateForPoint(corner)));
  return { bounds: boundsOf(positions.map(fromLatLng)), width, height: height - top - bottom };
}
