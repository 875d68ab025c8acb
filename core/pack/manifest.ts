import type { Area } from "../geo/types";
import { GRAPH_FORMAT } from "../graph/format";
import { PLACES_FORMAT } from "../places/format";

const LAYOUT_VERSION = 1;

/** An app reads only packs of its own format. */
export const PACK_FORMAT = [LAYOUT_VERSION, GRAPH_FORMAT.version, PLACES_FORMAT.version].join(".");

export const MANIFEST_FILE = "manifest.json";
export const MAX_PART_BYTES = 8_000_000;

/** The graph and the index travel in pieces, so that inflating one never freezes a phone. */
export const PIECE_BYTES = 256 * 1024;

export type DataFile = "roads" | "places";

/** A zip file, which is named after its hash. */
export interface PackPart {
  sha256: string;
  bytes: number;
  /** The space that its files take on a phone. */
  storedBytes: number;
}

export interface PackManifest {
  format: string;
  region: string;
  /** Changes whenever anything in the pack does. */
  version: string;
  /** The version of the metro data that it was built from. */
  metroVersion: string;
  parts: PackPart[];
  dataBytes: Record<DataFile, number>;
  /** A dark tile's bytes up to the end of its palette. */
  darkTileHead: number[];
  coverage: Area;
}

export function partFileName({ sha256 }: PackPart): string {
  return `${sha256}.zip`;
}

export function sizeOf(parts: PackPart[], measure: "bytes" | "storedBytes"): number {
  return parts.reduce((total, part) => total + part[measure], 0);
}

export function piecesOf(file: DataFile, bytes: number): { path: string; offset: number }[] {
  return Array.from({ length: Math.ceil(bytes / PIECE_BYTES) }, (_, index) => ({
    path: `${file}/${index}`,
    offset: index * PIECE_BYTES,
  }));
}
