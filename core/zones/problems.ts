import { kinks } from "@turf/kinks";
import { boundsContain, growBounds } from "../geo/bounds";
import { outlineOf } from "../geo/clip";
import { rulerAt } from "../geo/measure";
import { partsOf, shapeContains } from "../geo/shapes";
import type { Area, LngLat } from "../geo/types";
import { METRO } from "../metro/metro";
import { areaM2, cornersOf, ringOf, tidyShape } from "./geometry";
import { MAX_CORNERS, MIN_CORNERS, TOO_MANY_CORNERS } from "./schemas";
import type { ZonePolygon, ZoneShape } from "./schemas";

const MIN_WIDTH_M = 2;
const MAX_OVERHANG_M = 20_000;
const FARTHEST_BOUNDS = growBounds(METRO.bounds, MAX_OVERHANG_M);

const MESSAGES = {
  tooFewCorners: "A zone needs at least three corners. Tap the map to add more.",
  tooManyCorners: TOO_MANY_CORNERS,
  crossedEdges: "Two edges cross. Move or remove a corner to untangle them.",
  noArea: "The corners lie in a line. Drag one aside to enclose an area.",
  outsideMetro: `This zone is outside the ${METRO.name} metro. Move it in to save it.`,
  tooFarOut: `This zone reaches too far beyond the ${METRO.name} metro.`,
};

type ProblemKind = keyof typeof MESSAGES;

export interface ShapeProblem {
  kind: ProblemKind;
  message: string;
  /** Where edges cross. */
  at?: LngLat;
}

/** Why the shape can't be a zone. The editor and the server both ask here. */
export function findProblem(drawn: ZoneShape, coverage: Area | undefined): ShapeProblem | null {
  const shape = tidyShape(drawn);
  const flaw = shape.type === "Polygon" ? findFlaw(shape) : null;
  if (flaw) return flaw;
  if (coverage && !overlaps(shape, coverage)) return problem("outsideMetro");
  const isNear = ringOf(shape).every((point) => boundsContain(FARTHEST_BOUNDS, point));
  return isNear ? null : problem("tooFarOut");
}

function problem(kind: ProblemKind, at?: LngLat): ShapeProblem {
  return { kind, message: MESSAGES[kind], at };
}

function findFlaw(polygon: ZonePolygon): ShapeProblem | null {
  const cornerCount = cornersOf(polygon).length;
  if (cornerCount < MIN_CORNERS) return problem("tooFewCorners");
  if (cornerCount > MAX_CORNERS) return problem("tooManyCorners");
  const [crossing] = kinks(polygon).features;
  if (crossing) return problem("crossedEdges", crossing.geometry.coordinates as LngLat);
  return meanWidthM(polygon) < MIN_WIDTH_M ? problem("noArea") : null;
}

// Corners in a long line enclose some area by rounding alone, so width is the fairer test.
function meanWidthM(polygon: ZonePolygon): number {
  const ring = ringOf(polygon);
  return (2 * areaM2(polygon)) / rulerAt(ring[0][1]).lineDistance(ring);
}

function overlaps(shape: ZoneShape, coverage: Area): boolean {
  const ring = ringOf(shape);
  return (
    shapeContains(coverage, ring[0]) ||
    partsOf(coverage).some(([border]) => shapeContains(shape, border[0])) ||
    outlineOf(coverage).crossings(ring).length > 0
  );
}
