import { FIT_MARGIN, FOLLOW_GLIDE_MS, type MapCamera } from "@/providers/map";
import { Map as LibreMap } from "maplibre-gl";
import { PORTS } from "../../addresses";
import { addOverlayLayers } from "./overlays";

const GLIDE_MS = 400;

// Kept from the start, so that a map opened while offline still has a style to draw on.
const STYLES = { light: fetchStyle("light"), dark: fetchStyle("dark") };

async function fetchStyle(scheme: string): Promise<Parameters<LibreMap["setStyle"]>[0]> {
  const reply = await fetch(`http://${window.location.hostname}:${PORTS.baseMap}/${scheme}.json`);
  return reply.json();
}

export function createMap(
  container: HTMLElement,
  scheme: "light" | "dark",
  camera: MapCamera,
  onReady: (map: LibreMap) => void,
): LibreMap {
  const map = new LibreMap({
    container,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    doubleClickZoom: false,
    fadeDuration: 0,
    ...(camera.kind === "fit" ? { bounds: camera.bounds } : following(camera)),
  });
  map.touchZoomRotate.disableRotation();
  // Tiles can't load without a connection, which a phone's map doesn't complain of either.
  map.on("error", ({ error }) => navigator.onLine && console.error(error));
  map.once("style.load", () => {
    addOverlayLayers(map);
    onReady(map);
  });
  void STYLES[scheme].then((style) => map.getCanvas().isConnected && map.setStyle(style));
  return map;
}

function following({ centre, headingDeg, zoom }: MapCamera & { kind: "follow" }): object {
  // MapLibre counts zoom in 512-point tiles.
  return { center: centre, bearing: headingDeg, zoom: zoom - 1, pitch: 45 };
}

export function moveCamera(map: LibreMap, camera: MapCamera): void {
  const isHidden = map.getContainer().clientHeight === 0;
  if (isHidden) return;
  map.resize();
  if (camera.kind === "follow") {
    map.easeTo({ ...following(camera), duration: FOLLOW_GLIDE_MS, easing: (t) => t });
  } else map.fitBounds(camera.bounds, { padding: FIT_MARGIN, pitch: 0, duration: GLIDE_MS });
}
