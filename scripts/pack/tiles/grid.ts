import type { Bounds, LngLat } from "@/core/geo/types";
import type { Tile } from "@/core/pack/tiles";

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, counted in tiles from the north-west corner of the world. */
export function toGrid([lng, lat]: LngLat, z: number): { x: number; y: number } {
  const north = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  return { x: ((lng + 180) / 360) * 2 ** z, y: ((1 - north) / 2) * 2 ** z };
}

export function centreOfTile({ z, x, y }: Tile): LngLat {
  const north = 1 - (2 * (y + 0.5)) / 2 ** z;
  const lat = Math.atan(Math.sinh(north * Math.PI)) / RADIANS_PER_DEGREE;
  return [((x + 0.5) / 2 ** z) * 360 - 180, lat];
}

export function tilesOver([west, south, east, north]: Bounds, z: number, marginTiles = 0): Tile[] {
  const first = toGrid([west, north], z);
  const last = toGrid([east, south], z);
  const tiles: Tile[] = [];
  for (let x = Math.floor(first.x) - marginTiles; x <= last.x + marginTiles; x++) {
    for (let y = Math.floor(first.y) - marginTiles; y <= last.y + marginTiles; y++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}
