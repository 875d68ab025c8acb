import { setTimeout as pause } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { PMTiles, zxyToTileId } from "pmtiles";
import { METRO } from "@/core/metro/metro";
import { tilesOver } from "../../pack/tiles/grid";
import { writePmtiles, type GzippedTile } from "./writePmtiles";

const MAX_ZOOM = 15;
/** The pack draws a little past the metro, and a tile's labels need its neighbours. */
const MARGIN_TILES = 2;
const PARALLEL_REQUESTS = 12;
const RETRY_PAUSES_MS = [200, 2000, 10_000];
const REPORT_EVERY_TILES = 500;

/** Reads the metro's tiles out of a planet's archive by range requests, into a small archive. */
export async function extractBasemap(
  url: string,
  report: (progress: string) => void,
): Promise<Uint8Array> {
  let planet = new PMTiles(url);
  const maxZoom = Math.min(MAX_ZOOM, (await planet.getHeader()).maxZoom);
  const zooms = Array.from({ length: maxZoom + 1 }, (_, z) => z);
  const waiting = zooms.flatMap((z) => tilesOver(METRO.bounds, z, MARGIN_TILES)).filter(isOnEarth);
  const total = waiting.length;
  const tiles: GzippedTile[] = [];

  async function read(z: number, x: number, y: number): Promise<ArrayBuffer | undefined> {
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return (await planet.getZxy(z, x, y))?.data;
      } catch (error) {
        report(`tile ${z}/${x}/${y} will be tried again: ${error}`);
        await pause(pauseMs);
        // A reader remembers a failed request for a directory, and would fail the same way.
        planet = new PMTiles(url);
      }
    }
    return (await planet.getZxy(z, x, y))?.data;
  }

  async function readWaitingTiles(): Promise<void> {
    for (let tile = waiting.pop(); tile; tile = waiting.pop()) {
      const { z, x, y } = tile;
      if (waiting.length % REPORT_EVERY_TILES === 0) {
        report(`${total - waiting.length} of ${total} tiles`);
      }
      const data = await read(z, x, y);
      if (data) tiles.push({ id: zxyToTileId(z, x, y), bytes: gzipSync(new Uint8Array(data)) });
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_REQUESTS }, readWaitingTiles));
  return writePmtiles(tiles, maxZoom, await planet.getMetadata());
}

function isOnEarth({ z, x, y }: { z: number; x: number; y: number }): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** z;
}
