import { useMemo, useState } from "react";
import { boundsOf, growBounds } from "@/core/geo/bounds";
import type { Guidance } from "@/core/guidance/guidance";
import { carPose } from "@/core/guidance/pose";
import { lineBetween } from "@/core/guidance/track";
import { SECOND_MS } from "@/core/time";
import { FOLLOW_GLIDE_MS, type MapCamera } from "@/providers/map";

export interface DriveCamera {
  view: "following" | "overview" | "panned";
  camera: MapCamera;
  recentre: () => void;
  showOverview: () => void;
  /** Leaves the map to the driver's finger. */
  letGo: () => void;
}

// The map takes a moment to glide to its target, so it aims at where the car will be.
const GLIDE_S = FOLLOW_GLIDE_MS / SECOND_MS;
const STANDING_ZOOM = 17.6;
const FREEWAY_ZOOM = 16;
const WIDEST_ZOOM = 14;
const SEEN_BEHIND_M = 60;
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
  return { kind: "follow", centre: at, headingDeg, zoom: zoomFor(guidance) };
}

/** Wider at speed, and off route wide enough to keep the way back in view. */
function zoomFor({ phase, motion, offM }: Guidance): number {
  const pace = Math.min(1, (motion.speedMps ?? 0) / FREEWAY_MPS);
  const zoom = STANDING_ZOOM + pace * (FREEWAY_ZOOM - STANDING_ZOOM);
  if (phase.kind !== "offRoute") return zoom;
  return Math.max(WIDEST_ZOOM, Math.min(zoom, STANDING_ZOOM - Math.log2(offM / SEEN_BEHIND_M)));
}

function overviewCamera({ track, alongM, motion, destination }: Guidance): MapCamera {
  const points = [motion.at, destination, ...lineBetween(track, alongM, track.lengthM)];
  return { kind: "fit", bounds: growBounds(boundsOf(points), OVERVIEW_MARGIN_M) };
}
