import { area } from "@turf/area";
import type { FeatureCollection } from "geojson";
import { findStation, precinctOf, PRECINCT_NAMES } from "@/core/crime/stations";
import { partsOf } from "@/core/geo/shapes";
import type { Area } from "@/core/geo/types";
import type { Precinct } from "@/core/risk/types";

const M2_PER_KM2 = 1_000_000;

/** The metro's precincts among a province's outlines, at full precision. */
export function buildPrecincts({ features }: FeatureCollection<Area>): Precinct[] {
  return PRECINCT_NAMES.flatMap((name) => {
    const outlines = features
      .filter(({ properties }) => isPartOf(name, properties?.COMPNT_NM ?? ""))
      .map(({ geometry }) => geometry);
    if (outlines.length === 0) return [];
    const shape = joinOutlines(outlines);
    return { name, shape, areaKm2: area(shape) / M2_PER_KM2 };
  });
}

/** A precinct with no outline would look safe, so real sources must have them all. */
export function requireEveryPrecinct(precincts: Precinct[]): void {
  const missing = PRECINCT_NAMES.filter((name) => !precincts.some((each) => each.name === name));
  if (missing.length > 0) throw new Error(`The precinct outlines lack ${missing.join(", ")}.`);
}

function isPartOf(precinctName: string, outlineName: string): boolean {
  const station = findStation(outlineName);
  return station !== undefined && precinctOf(station) === precinctName;
}

function joinOutlines(outlines: Area[]): Area {
  if (outlines.length === 1) return outlines[0];
  return { type: "MultiPolygon", coordinates: outlines.flatMap(partsOf) };
}
