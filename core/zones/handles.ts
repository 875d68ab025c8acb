import { boundsOf, centreOf } from "../geo/bounds";
import { bearingDeg, distanceM, travel } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { edgesOf, insertCorner, nearestAllowedRadiusM, type Drawing } from "./drawing";
import { pointsApart, type Projection, type ScreenPoint } from "./projection";
import { MAX_CORNERS } from "./schemas";

// On a shorter edge, a midpoint would crowd the corners.
const MIN_EDGE_POINTS = 64;

/** A part of a drawing that a finger can move. */
export interface Handle {
  kind: "centre" | "edge" | "corner" | "midpoint";
  /** Which corner it is or, for a midpoint, becomes. */
  index: number;
  at: LngLat;
}

/** The handles that a drawing has at any zoom. */
export function handlesOf(drawing: Drawing): Handle[] {
  if (drawing.kind === "Polygon") {
    return drawing.corners.map((at, index) => ({ kind: "corner", index, at }));
  }
  const { centre, radiusM, edgeBearingDeg } = drawing;
  if (!centre) return [];
  return [
    { kind: "centre", index: 0, at: centre },
    { kind: "edge", index: 1, at: travel(centre, radiusM, edgeBearingDeg) },
  ];
}

export function midpointsOf(drawing: Drawing, { toScreen }: Projection): Handle[] {
  if (drawing.kind === "Circle" || drawing.corners.length >= MAX_CORNERS) return [];
  return edgesOf(drawing).flatMap(([from, to], edge): Handle[] =>
    pointsApart(toScreen(from), toScreen(to)) < MIN_EDGE_POINTS
      ? []
      : [{ kind: "midpoint", index: edge + 1, at: centreOf(boundsOf([from, to])) }],
  );
}

/** Where targets overlap, the finger means the handle that it is closest to. */
export function nearestHandle(
  handles: Handle[],
  finger: ScreenPoint,
  { toScreen }: Projection,
): Handle {
  const gaps = handles.map((handle) => pointsApart(toScreen(handle.at), finger));
  return handles[gaps.indexOf(Math.min(...gaps))];
}

export function moveHandle(drawing: Drawing, { kind, index }: Handle, to: LngLat): Drawing {
  if (drawing.kind === "Polygon") {
    if (kind === "midpoint") return insertCorner(drawing, index, to);
    return { ...drawing, corners: drawing.corners.map((corner, i) => (i === index ? to : corner)) };
  }
  if (kind === "centre" || !drawing.centre) return { ...drawing, centre: to };
  return {
    ...drawing,
    radiusM: nearestAllowedRadiusM(distanceM(drawing.centre, to)),
    edgeBearingDeg: bearingDeg(drawing.centre, to),
  };
}
