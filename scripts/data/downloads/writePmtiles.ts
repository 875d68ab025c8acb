import { Compression, TileType } from "pmtiles";
import { METRO } from "@/core/metro/metro";

export interface GzippedTile {
  id: number;
  bytes: Uint8Array;
}

const HEADER_BYTES = 127;
const SPEC_VERSION = 3;
const UNITS_PER_DEGREE = 1e7;
const RUN_LENGTH = { leafDirectory: 0, tile: 1 };
const IS_CLUSTERED = 1;

/** A PMTiles v3 archive of the metro's vector tiles. The pmtiles package only reads them. */
export function writePmtiles(unsorted: GzippedTile[], maxZoom: number, metadata: unknown): Buffer {
  const tiles = unsorted.toSorted((a, b) => a.id - b.id);
  // The root directory must fit in 16 KB, so it points to one leaf that lists every tile.
  const leaf = directoryOf(tiles, RUN_LENGTH.tile);
  const sections = [
    directoryOf([{ id: 0, bytes: leaf }], RUN_LENGTH.leafDirectory),
    Buffer.from(JSON.stringify(metadata)),
    leaf,
    Buffer.concat(tiles.map(({ bytes }) => bytes)),
  ];
  return Buffer.concat([headerFor(sections, tiles.length, maxZoom), ...sections]);
}

function directoryOf(entries: GzippedTile[], runLength: number): Buffer {
  const numbers = [
    entries.length,
    ...entries.map(({ id }, i) => id - (entries[i - 1]?.id ?? 0)),
    ...entries.map(() => runLength),
    ...entries.map(({ bytes }) => bytes.length),
    // An offset is stored plus one, and zero means "straight after the entry before".
    ...entries.map((_, i) => (i === 0 ? 1 : 0)),
  ];
  return Buffer.from(numbers.flatMap(varint));
}

function varint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...varint(Math.floor(value / 128))];
}

function headerFor(sections: Buffer[], tileCount: number, maxZoom: number): Buffer {
  let end = HEADER_BYTES;
  const spans = sections.flatMap(({ length }) => {
    end += length;
    return [end - length, length];
  });
  const degrees = (values: number[]): Buffer =>
    Buffer.from(Int32Array.from(values, (value) => Math.round(value * UNITS_PER_DEGREE)).buffer);
  return Buffer.concat([
    Buffer.from("PMTiles"),
    Buffer.of(SPEC_VERSION),
    Buffer.from(BigUint64Array.from([...spans, tileCount, tileCount, tileCount], BigInt).buffer),
    Buffer.of(IS_CLUSTERED, Compression.None, Compression.Gzip, TileType.Mvt, 0, maxZoom),
    degrees(METRO.bounds),
    Buffer.of(maxZoom),
    degrees(METRO.centre),
  ]);
}
