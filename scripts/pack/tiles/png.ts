import { crc32, deflateSync } from "node:zlib";
import { TILE_PIXELS, type Scheme } from "@/core/pack/tiles";
import { paletteOf, toPaletteIndexes } from "./palette";

// Image libraries choose a palette for each picture. Every tile needs the same one.

const SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const BITS_PER_PIXEL = 4;
const INDEXED_COLOUR = 3;
/** A filter byte, then two pixels to a byte. */
const ROW_BYTES = 1 + TILE_PIXELS / 2;

/** All of a tile that comes before its pixels. */
export function tileHead(scheme: Scheme): Buffer {
  const side = uint32(TILE_PIXELS);
  const header = Buffer.concat([side, side, Buffer.of(BITS_PER_PIXEL, INDEXED_COLOUR, 0, 0, 0)]);
  const palette = Buffer.from(paletteOf(scheme));
  return Buffer.concat([SIGNATURE, chunk("IHDR", header), chunk("PLTE", palette)]);
}

export function encodeTile(rgba: Uint8Array): Buffer {
  const indexes = toPaletteIndexes(rgba);
  const rows = Buffer.alloc(ROW_BYTES * TILE_PIXELS);
  for (let row = 0, i = 0; row < TILE_PIXELS; row++) {
    for (let byte = 1; byte < ROW_BYTES; byte++, i += 2) {
      rows[row * ROW_BYTES + byte] = (indexes[i] << BITS_PER_PIXEL) | indexes[i + 1];
    }
  }
  const pixels = chunk("IDAT", deflateSync(rows));
  return Buffer.concat([tileHead("light"), pixels, chunk("IEND", Buffer.of())]);
}

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
