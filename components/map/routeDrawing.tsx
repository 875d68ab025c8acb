import { boundsOf } from "@/core/geo/bounds";
import { rulerAt } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import type { Route } from "@/core/routing/types";
import type { Colors } from "@/lib/theme";
import type { MapCamera, MapLine, MapPin } from "@/providers/map";
import { PinFace } from "./PinFace";

export function chosenLines(points: LngLat[], colors: Colors): MapLine[] {
  return [
    { points, color: colors.routeCasing, width: 9 },
    { points, color: colors.accent, width: 6 },
  ];
}

export function otherLines(points: LngLat[], colors: Colors): MapLine[] {
  return [
    { points, color: colors.otherRouteCasing, width: 7 },
    { points, color: colors.otherRoute, width: 4.5 },
  ];
}

/** The chosen route, with its slow stretches marked. */
export function routeLines(
  { line, stretches }: Pick<Route, "line" | "stretches">,
  colors: Colors,
): MapLine[] {
  const ruler = rulerAt(line[0][1]);
  const slowLines = stretches
    .filter((stretch) => stretch.isSlow)
    .map(({ fromM, toM }) => ruler.lineSliceAlong(fromM, toM, line))
    .map((points) => ({ points, color: colors.warning, width: 6 }));
  return [...chosenLines(line, colors), ...slowLines];
}

export function originPin(at: LngLat): MapPin {
  return {
    id: "origin",
    at,
    label: "Starting point",
    face: <PinFace icon="ellipse" tone="muted" />,
  };
}

export function destinationPin(at: LngLat): MapPin {
  return {
    id: "destination",
    at,
    label: "Destination",
    face: <PinFace icon="flag" tone="accent" />,
  };
}

export function cameraShowing(points: LngLat[]): MapCamera {
  return { kind: "fit", bounds: boundsOf(points) };
}
