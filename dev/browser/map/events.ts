import { NO_INSETS, type MapProps, type MapViewport } from "@/providers/map";
import type { Map as LibreMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

const LONG_PRESS_MS = 500;

/** Reports touches and movement as a phone's map does. */
export function forwardEvents(map: LibreMap, props: () => MapProps): void {
  let holdTimer: number | undefined;
  let wasHeld = false;

  const release = (): void => window.clearTimeout(holdTimer);
  const hold = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    release();
    holdTimer = window.setTimeout(() => {
      wasHeld = true;
      props().onLongPress?.(lngLat.toArray());
    }, LONG_PRESS_MS);
  };

  const container = map.getContainer();
  container.addEventListener("pointerdown", () => (wasHeld = false));
  map.on("mousedown", hold);
  map.on("touchstart", hold);
  for (const end of ["mouseup", "touchend", "touchcancel", "dragstart", "zoomstart", "remove"]) {
    map.on(end, release);
  }
  map.on("click", ({ lngLat }) => wasHeld || props().onTap?.(lngLat.toArray()));
  map.on("dragstart", () => props().onPan?.());
  map.on("movestart", () => props().onMoveStart?.());
  map.on("moveend", () => props().onViewportChange?.(viewportOf(map, props())));

  // End-to-end tests read what is drawn, and where, through this.
  Object.assign(container, { preview: { map, props } });
}

function viewportOf(map: LibreMap, { insets = NO_INSETS }: MapProps): MapViewport {
  const { clientWidth: width, clientHeight } = map.getCanvas();
  const height = clientHeight - insets.top - insets.bottom;
  const [west, north] = map.unproject([0, insets.top]).toArray();
  const [east, south] = map.unproject([width, insets.top + height]).toArray();
  if (map.getBearing() === 0 && map.getPitch() === 0) {
    return { bounds: [west, south, east, north], width, height };
  }

  const [southWest, northEast] = map.getBounds().toArray();
  return { bounds: [...southWest, ...northEast], width, height };
}
