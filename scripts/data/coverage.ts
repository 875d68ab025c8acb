import type { FeatureCollection } from "geojson";
import { boundsContain } from "@/core/geo/bounds";
import { partsOf } from "@/core/geo/shapes";
import type { Area } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";

/** The city's boundary, less its far-off parts: Cape Town also governs the Prince Edward Islands. */
export function buildCoverage(boundary: FeatureCollection<Area>): Area {
  const parts = boundary.features
    .flatMap(({ geometry }) => partsOf(geometry))
    .filter(([outerRing]) => outerRing.some((point) => boundsContain(METRO.bounds, point)));
  if (parts.length === 0) throw new Error(`The boundary has no part in ${METRO.name}.`);
  return { type: "MultiPolygon", coordinates: parts };
}
