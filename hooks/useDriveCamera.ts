import { useMemo, useState } from "react";
import { boundsOf, growBounds } from "@/core/geo/bounds";
import type { Guidance } from "@/core/guidance/guidance";
import { carPose } from "@/core/guidance/pose";
import { lineBetween } from "@/core/guidance/track";
import type { MapCamera } from "@/providers/map";

export interface DriveCamera {
  view: "following" | "overview" | "panned";
  camera: MapCamera;
  recentre: () => void;
  showOverview: () => void;
  /** Leaves the map to the driver's finger. */
  letGo: () => void;
}

// The map takes until the next fix to glide to its target, so it aims at where the car will be.
const GLIDE_S = 1;
const STANDING_ZOOM = 17.6;
const FREEWAY_ZOOM = 16;
const FREEWAY_MPS = 33;
const OVERVIEW_MARGIN_M = 100;

export function useDriveCamera(guidance: Guidance): DriveCamera {
  const [held, hold] = useState<Pick<DriveCamera, "view" | "camera"> | null>(null);
  const following = useMemo(() => followingCamera(guidance), [guidance]);
  return {
    view: "following",
    camera: following,
    ...held,
    recentre: () => hold(null),
    showOverview: () => hold({ view: "overview", camera: overviewCamera(guidance) }),
    letGo: () => hold((already) => already ?? { view: "panned", camera: following }),
  };
}

function followingCamera(guidance: Guidance): MapCamera {
  const { at, headingDeg } = carPose(guidance, GLIDE_S);
  const pace = Math.min(1, (guidance.motion.speedMps ?? 0) / FREEWAY_MPS);
  return {
    kind: "follow",
    centre: at,
    headingDeg,
    zoom: STANDING_ZOOM + pace * (FREEWAY_ZOOM - STANDING_ZOOM),
  };
}

function overviewCamera({ track, alongM, motion, destination }: Guidance): MapCamera {
  const points = [motion.at, destination, ...lineBetween(track, alongM, track.lengthM)];
  return { kind: "fit", bounds: growBounds(boundsOf(points), OVERVIEW_MARGIN_M) };
}
