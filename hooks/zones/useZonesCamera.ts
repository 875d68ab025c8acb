import { useMemo } from "react";
import { boundsAround, boundsContain, boundsOf, growBounds } from "@/core/geo/bounds";
import type { Bounds, LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { ringOf } from "@/core/zones/geometry";
import { useCameraDetour } from "@/hooks/map/useCameraDetour";
import type { MapCamera } from "@/providers/map";
import { usePositionStore } from "@/store/positionStore";
import { useZoneStore } from "@/store/zoneStore";

const DISTRICT_RADIUS_M = 4000;
const MARGIN_M = 500;

/** Shows the open trip, else every zone, else the driver's district, until a zone is tapped. */
export function useZonesCamera(
  routeLine: LngLat[] | undefined,
): ReturnType<typeof useCameraDetour> {
  const zoneCount = useZoneStore(({ zones }) => zones.length);
  const overview = useMemo((): MapCamera => {
    const points = routeLine ?? (zoneCount > 0 ? zonePoints() : null);
    return { kind: "fit", bounds: points ? growBounds(boundsOf(points), MARGIN_M) : district() };
  }, [routeLine, zoneCount]);

  return useCameraDetour(overview);
}

function zonePoints(): LngLat[] {
  return useZoneStore.getState().zones.flatMap((zone) => ringOf(zone.shape));
}

function district(): Bounds {
  const at = usePositionStore.getState().fix?.at;
  return boundsAround(at && boundsContain(METRO.bounds, at) ? at : METRO.centre, DISTRICT_RADIUS_M);
}
