import { MIN_ZOOM, TILE_PIXELS, type Tile } from "@/core/pack/tiles";

export type ReadTile = (tile: Tile) => Promise<Blob | null>;

/** The tile, or where the pack has none, its square of the nearest wider tile. */
export async function tilePicture({ z, x, y }: Tile, read: ReadTile): Promise<ImageBitmap | null> {
  for (let steps = 0; z - steps >= MIN_ZOOM; steps++) {
    const png = await read({ z: z - steps, x: x >> steps, y: y >> steps });
    const across = 2 ** steps;
    const side = TILE_PIXELS / across;
    if (png) return createImageBitmap(png, (x % across) * side, (y % across) * side, side, side);
  }
  return null;
}
