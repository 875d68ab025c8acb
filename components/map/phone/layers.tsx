import { memo, useEffect, useState, type ReactElement } from "react";
import { Marker, Polygon, Polyline } from "react-native-maps";
import type { MapArea, MapLine, MapPin } from "@/providers/map";
import { toLatLng } from "./coordinates";

// Long enough for a pin's icon to be drawn. Tracking for longer ruins the frame rate.
const FACE_SETTLES_MS = 500;

// Children are sorted by zIndex, and a line that pins reorder comes back in its first shape.
const LOWEST_PIN_Z_INDEX = 500;

const Area = memo(function Area({ area }: { area: MapArea }): ReactElement {
  const [outline, ...holes] = area.rings.map((ring) => ring.map(toLatLng));
  return (
    <Polygon
      coordinates={outline}
      holes={holes}
      fillColor={area.fill}
      strokeColor={area.stroke}
      strokeWidth={area.strokeWidth}
      // A tappable polygon would keep the tap from the map on Android.
      tappable={false}
      zIndex={1}
    />
  );
});

export const Areas = memo(function Areas({ areas = [] }: { areas?: MapArea[] }): ReactElement[] {
  return areas.map((area) => <Area key={area.id} area={area} />);
});

const Line = memo(function Line({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

export const Lines = memo(function Lines({ lines = [] }: { lines?: MapLine[] }): ReactElement[] {
  // Apple Maps stacks lines in the order that they mount, so each is keyed by its place.
  return lines.map((line, index) => <Line key={index} line={line} zIndex={2 + index} />);
});

interface PinProps {
  pin: MapPin;
  zIndex: number;
}

export const Pin = memo(function Pin({ pin, zIndex }: PinProps): ReactElement {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), FACE_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      identifier={pin.id}
      accessibilityLabel={pin.label}
      coordinate={toLatLng(pin.at)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!isSettled}
      zIndex={LOWEST_PIN_Z_INDEX + zIndex}
      onPress={() => pin.onTap?.()}
    >
      {pin.face}
    </Marker>
  );
});

export const Pins = memo(function Pins({ pins = [] }: { pins?: MapPin[] }): ReactElement[] {
  return pins.map((pin, index) => <Pin key={pin.id} pin={pin} zIndex={1 + index} />);
});
