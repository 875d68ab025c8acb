import { distanceToLineM } from "../geo/measure";
import { partsOf, shapeContains } from "../geo/shapes";
import type { Area, LngLat } from "../geo/types";
import { METRO } from "./metro";

// Beaches and piers lie past the mapped coast.
const COVERAGE_MARGIN_M = 300;

export const COVERAGE_MESSAGE = `Only ${METRO.name} metro is covered for now`;

export function isCovered(coverage: Area, point: LngLat): boolean {
  if (shapeContains(coverage, point)) return true;
  return partsOf(coverage)
    .flat()
    .some((ring) => distanceToLineM(point, ring) <= COVERAGE_MARGIN_M);
}
