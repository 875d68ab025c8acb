import { useMemo } from "react";
import { boundsAround, boundsContain, boundsOf, growBounds } from "@/core/geo/bounds";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import type { Plan } from "@/core/routing/types";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import type { MapCamera } from "@/providers/map";
import { usePositionStore } from "@/store/positionStore";
import { showToast } from "@/store/toastStore";
import { useCameraDetour } from "./useCameraDetour";

const METRO_RADIUS_M = 14_000;
const DISTRICT_RADIUS_M = 5000;
const STREET_RADIUS_M = 700;
const ROUTE_MARGIN_M = 100;

interface HomeCamera {
  camera: MapCamera;
  recentre: () => void;
}

function around(centre: LngLat, radiusM: number): MapCamera {
  return { kind: "fit", bounds: boundsAround(centre, radiusM) };
}

/** Shows the planned routes, else the driver's surroundings, else the metro. */
export function useHomeCamera(plan: Plan | undefined): HomeCamera {
  const allowLocation = useAllowLocation();
  const isInMetro = usePositionStore(
    ({ fix }) => fix !== null && boundsContain(METRO.bounds, fix.at),
  );

  const resting = useMemo((): MapCamera => {
    if (plan) {
      const bounds = boundsOf(plan.routes.flatMap((route) => route.line));
      return { kind: "fit", bounds: growBounds(bounds, ROUTE_MARGIN_M) };
    }
    const { fix } = usePositionStore.getState();
    return fix && isInMetro
      ? around(fix.at, DISTRICT_RADIUS_M)
      : around(METRO.centre, METRO_RADIUS_M);
  }, [plan, isInMetro]);

  const [camera, show] = useCameraDetour(resting);

  const recentre = (): void => {
    const { fix, permission } = usePositionStore.getState();
    if (fix) show(boundsAround(fix.at, STREET_RADIUS_M));
    else if (permission === "granted") showToast("Still looking for your position.");
    else void allowLocation();
  };

  return { camera, recentre };
}
