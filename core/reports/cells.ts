import { geohashForLocation } from "geofire-common";
import { boundsAround, boundsOf, growBounds } from "../geo/bounds";
import type { Bounds, LngLat } from "../geo/types";
import { METRO } from "../metro/metro";

/** Firestore's limit on the values in one `array-contains-any`. */
export const MOST_CELLS_A_QUERY = 30;

// Geohash lengths, for cells about 25 km, 5 km and 150 m across.
const REGION = 4;
const DISTRICT = 5;
const BLOCK = 7;

/** A report is stored with the cell of each size that it lies in, and is found by any of them. */
export function cellsAt([lng, lat]: LngLat): string[] {
  return [REGION, DISTRICT, BLOCK].map((length) => geohashForLocation([lat, lng], length));
}

/** For a radius of a street block or less. */
export function cellsAround(centre: LngLat, radiusM: number): string[] {
  return cover(boundsAround(centre, radiusM), BLOCK);
}

export function cellsIn(bounds: Bounds): string[] {
  const districts = cover(bounds, DISTRICT);
  return districts.length <= MOST_CELLS_A_QUERY ? districts : cover(bounds, REGION);
}

export function cellsAlong(line: LngLat[], withinM: number): string[] {
  const cells = line
    .slice(1)
    .flatMap((end, i) => cover(growBounds(boundsOf([line[i], end]), withinM), DISTRICT));
  return [...new Set(cells)];
}

/** The cells over the part of the bounds that lies in the metro. */
function cover([west, south, east, north]: Bounds, length: number): string[] {
  const [metroWest, metroSouth, metroEast, metroNorth] = METRO.bounds;
  // A geohash's letter holds five bits, which halve longitude and latitude in turn.
  const widthDeg = 360 / 2 ** Math.ceil((5 * length) / 2);
  const heightDeg = 180 / 2 ** Math.floor((5 * length) / 2);
  const lngs = cellCentres(Math.max(west, metroWest), Math.min(east, metroEast), widthDeg);
  const lats = cellCentres(Math.max(south, metroSouth), Math.min(north, metroNorth), heightDeg);
  return lngs.flatMap((lng) => lats.map((lat) => geohashForLocation([lat, lng], length)));
}

function cellCentres(fromDeg: number, toDeg: number, cellDeg: number): number[] {
  const centres: number[] = [];
  for (let cell = Math.floor(fromDeg / cellDeg); cell * cellDeg <= toDeg; cell++) {
    centres.push((cell + 0.5) * cellDeg);
  }
  return centres;
}
