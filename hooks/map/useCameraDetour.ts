import { useCallback, useState } from "react";
import type { Bounds } from "@/core/geo/types";
import { useLatest } from "@/hooks/useLatest";
import type { MapCamera } from "@/providers/map";

/** Follows a camera, with a stable way to show other bounds until that camera next changes. */
export function useCameraDetour(camera: MapCamera): [MapCamera, (bounds: Bounds) => void] {
  const [detour, setDetour] = useState<{ from: MapCamera; to: MapCamera }>();
  const latest = useLatest(camera);
  const show = useCallback(
    (bounds: Bounds) => setDetour({ from: latest.current, to: { kind: "fit", bounds } }),
    [latest],
  );
  return [detour?.from === camera ? detour.to : camera, show];
}
