import "maplibre-gl/dist/maplibre-gl.css";
import { useLatest } from "@/hooks/useLatest";
import { driverZIndex, NO_INSETS, type MapProps } from "@/providers/map";
import type { Map as LibreMap } from "maplibre-gl";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { BrowserPin } from "./BrowserPin";
import { createMap, moveCamera } from "./createMap";
import { forwardEvents } from "./events";
import { drawAreas, drawLines } from "./overlays";
import { useOfflineLayer } from "./useOfflineLayer";

/** The preview's map. It has no traffic layer, which only the phone platforms provide. */
export function BrowserMap(props: MapProps): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return <StyledMap key={scheme} scheme={scheme} {...props} />;
}

function StyledMap({ scheme, ...props }: MapProps & { scheme: "light" | "dark" }): ReactElement {
  const { camera, insets = NO_INSETS, areas, lines, pins = [], driver } = props;
  const container = useRef<HTMLDivElement>(null);
  const latestProps = useLatest(props);
  const [map, setMap] = useState<LibreMap | null>(null);

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, scheme, latestProps.current.camera, setMap);
    forwardEvents(created, () => latestProps.current);
    return () => {
      setMap(null);
      created.remove();
    };
  }, [scheme, latestProps]);

  const { top, bottom } = insets;
  useEffect(() => void map?.setPadding({ top, bottom, left: 0, right: 0 }), [map, top, bottom]);
  useEffect(() => void (map && moveCamera(map, camera)), [map, camera]);
  useEffect(() => void (map && drawAreas(map, areas)), [map, areas]);
  useEffect(() => void (map && drawLines(map, lines)), [map, lines]);
  useOfflineLayer(map, props.offlineTiles);

  const allPins = driver ? [...pins, driver] : pins;
  return (
    <div ref={container} data-testid="map" style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      {map &&
        allPins.map((pin, index) => (
          <BrowserPin
            key={pin.id}
            map={map}
            pin={pin}
            zIndex={pin === driver ? driverZIndex(props) : 1 + index}
          />
        ))}
    </div>
  );
}
