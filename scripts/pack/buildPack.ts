import { existsSync, readdirSync, readFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { TileSource } from "protomaps-leaflet";
import { boundsAround } from "@/core/geo/bounds";
import type { Area } from "@/core/geo/types";
import { isCovered } from "@/core/metro/coverage";
import { METRO } from "@/core/metro/metro";
import {
  MANIFEST_FILE,
  PACK_FORMAT,
  partFileName,
  PIECE_BYTES,
  piecesOf,
} from "@/core/pack/manifest";
import type { DataFile, PackManifest, PackPart } from "@/core/pack/manifest";
import { openMetroData } from "@/functions/platform/metroData";
import { writeWhole } from "../data/writeWhole";
import { IS_PACK_SMALL, METRO_FOLDER, PACK_FOLDER } from "../paths";
import { sha256, writeParts } from "./parts";
import { drawTiles } from "./tiles/drawTiles";
import { tileHead } from "./tiles/png";

const DRAWING_CODE = join(__dirname, "tiles");
const DRAWN_TILES_FILE = join(PACK_FOLDER, "tiles.json");
const SMALL_PACK_RADIUS_M = 1500;
const VERSION_LENGTH = 12;

export interface BaseMap {
  source: TileSource;
  /** Changes whenever the source does. */
  stamp: string;
}

/** Writes the pack from the built metro. Tiles take minutes, so they are drawn only when stale. */
export async function buildPack(baseMap: BaseMap): Promise<PackManifest> {
  const metro = openMetroData(METRO_FOLDER);
  const { coverage, version: metroVersion } = metro.manifest();
  const [roads, places] = [metro.bytes("roads"), metro.bytes("places")];
  const tiles = await tileParts(baseMap, coverage);
  const contents = {
    format: PACK_FORMAT,
    region: METRO.id,
    metroVersion,
    parts: [...(await dataParts("roads", roads)), ...(await dataParts("places", places)), ...tiles],
    dataBytes: { roads: roads.length, places: places.length },
    darkTileHead: [...tileHead("dark")],
    coverage,
  };
  const manifest = {
    version: sha256(JSON.stringify(contents)).slice(0, VERSION_LENGTH),
    ...contents,
  };

  // Written last, so that the function that serves the pack never offers half of one.
  await writeWhole(join(PACK_FOLDER, MANIFEST_FILE), JSON.stringify(manifest));
  await removeOtherParts(manifest.parts);
  return manifest;
}

function dataParts(file: DataFile, bytes: Uint8Array): Promise<PackPart[]> {
  const pieces = piecesOf(file, bytes.length);
  return writeParts(
    pieces.map(({ path, offset }) => [path, bytes.subarray(offset, offset + PIECE_BYTES)]),
    6,
    PACK_FOLDER,
  );
}

async function tileParts({ source, stamp }: BaseMap, coverage: Area): Promise<PackPart[]> {
  const code = readdirSync(DRAWING_CODE).map((file) =>
    readFileSync(join(DRAWING_CODE, file), "utf8"),
  );
  const fingerprint = sha256(
    JSON.stringify([code, tileHead("light"), stamp, coverage, METRO.bounds]),
  );
  const drawn = existsSync(DRAWN_TILES_FILE)
    ? JSON.parse(readFileSync(DRAWN_TILES_FILE, "utf8"))
    : null;
  if (drawn?.fingerprint === fingerprint) return drawn.parts;

  console.error("Drawing the offline map's tiles. This can take a few minutes.");
  const tiles = await drawTiles(source, {
    bounds: METRO.bounds,
    detailBounds: IS_PACK_SMALL ? boundsAround(METRO.centre, SMALL_PACK_RADIUS_M) : METRO.bounds,
    hasStreetLevel: (at) => isCovered(coverage, at),
  });
  const parts = await writeParts(Object.entries(tiles), 0, PACK_FOLDER);
  await writeWhole(DRAWN_TILES_FILE, JSON.stringify({ fingerprint, parts }));
  return parts;
}

async function removeOtherParts(parts: PackPart[]): Promise<void> {
  const current = parts.map(partFileName);
  const stale = readdirSync(PACK_FOLDER).filter(
    (file) => file.endsWith(".zip") && !current.includes(file),
  );
  await Promise.all(stale.map((file) => rm(join(PACK_FOLDER, file))));
}
