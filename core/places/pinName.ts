import type Flatbush from "flatbush";
import { boundsAround } from "../geo/bounds";
import { distanceToLineM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { pointAt, textAt, type PlaceArrays } from "./format";
import type { Place } from "./types";

const ON_STREET_M = 60;
const NEAR_STREET_M = 600;
const COORDINATE_DECIMALS = 5;

/** A pin with no street to be named after. */
export function unnamedPin(at: LngLat): Place {
  const [lng, lat] = at.map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
  return { name: "Dropped pin", address: `${lat}, ${lng}`, at };
}

export function namePin(arrays: PlaceArrays, lineTree: Flatbush, at: LngLat): Place {
  const lineWithin = (radiusM: number): number | undefined =>
    nearestLine(lineTree, (line) => lineAt(arrays, line), at, radiusM);
  const under = lineWithin(ON_STREET_M);
  const line = under ?? lineWithin(NEAR_STREET_M);
  if (line === undefined) return unnamedPin(at);

  const street = arrays.linePlaces[line];
  const name = textAt(arrays, arrays.placeNames[street]);
  const address = textAt(arrays, arrays.placeAddresses[street]);
  return { name: line === under ? name : `Near ${name}`, address, at };
}

export function nearestLine(
  tree: Flatbush,
  pointsOf: (line: number) => LngLat[],
  at: LngLat,
  radiusM: number,
): number | undefined {
  return tree
    .search(...boundsAround(at, radiusM))
    .map((line) => ({ line, awayM: distanceToLineM(at, pointsOf(line)) }))
    .filter(({ awayM }) => awayM <= radiusM)
    .sort((a, b) => a.awayM - b.awayM)[0]?.line;
}

function lineAt({ linePointStarts, linePoints }: PlaceArrays, line: number): LngLat[] {
  const start = linePointStarts[line];
  const length = linePointStarts[line + 1] - start;
  return Array.from({ length }, (_, i) => pointAt(linePoints, start + i));
}
