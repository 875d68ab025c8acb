import type { MapPin } from "@/providers/map";
import { Marker, type Map as LibreMap } from "maplibre-gl";
import { useEffect, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";

interface Props {
  map: LibreMap;
  pin: MapPin;
  zIndex: number;
}

export function BrowserPin({ map, pin, zIndex }: Props): ReactElement {
  const [marker] = useState(() =>
    new Marker({ element: document.createElement("div") }).setLngLat(pin.at),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    const element = marker.setLngLat(pin.at).getElement();
    element.setAttribute("aria-label", pin.label);
    element.style.zIndex = String(zIndex);
    // As on a phone, a tap on a pin doesn't reach the map.
    element.onclick = (event) => {
      event.stopPropagation();
      pin.onTap?.();
    };
  }, [marker, pin, zIndex]);

  return createPortal(pin.face, marker.getElement());
}
