/** A square of the web map's grid. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export type Scheme = "light" | "dark";

/** A tile covers this many points on screen, and is drawn at twice that. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

export const MIN_ZOOM = 8;
export const STREET_ZOOM = 16;

export function tileFolder(scheme: Scheme): string {
  return `tiles/${scheme}`;
}

/** react-native-maps looks for `{z}/{x}/{y}`, with no extension. */
export function tileName({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function tilePath(scheme: Scheme, tile: Tile): string {
  return `${tileFolder(scheme)}/${tileName(tile)}`;
}

/** Parts hold only the light tiles. */
export function isTilePath(pathInPart: string): boolean {
  return pathInPart.startsWith(tileFolder("light"));
}

/** A tile is an indexed PNG, so the same pixels behind another palette make its dark twin. */
export function darkTwin(lightTile: Uint8Array, darkHead: number[]): Uint8Array {
  const twin = new Uint8Array(lightTile);
  twin.set(darkHead);
  return twin;
}
