import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { unzipSync, type Unzipped } from "fflate";
import {
  MANIFEST_FILE,
  partFileName,
  type PackManifest,
  type PackPart,
} from "@/core/pack/manifest";
import { darkTwin, isTilePath, tilePath, type Scheme, type Tile } from "@/core/pack/tiles";

/** The folder that `npm run pack:build` writes, which is empty until that has finished. */
export interface BuiltPack {
  manifest(): PackManifest | null;
  pathOf(part: PackPart): string;
  tile(scheme: Scheme, tile: Tile): Uint8Array | undefined;
}

interface Tiles {
  light: Unzipped;
  darkHead: number[];
}

export function openBuiltPack(folder: string): BuiltPack {
  const manifestPath = join(folder, MANIFEST_FILE);
  const pathOf = (part: PackPart): string => join(folder, partFileName(part));
  const manifest = (): PackManifest | null =>
    existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, "utf8")) : null;

  function readTiles(): Tiles | undefined {
    const built = manifest();
    if (!built) return undefined;
    const unzipped = built.parts.map((part) =>
      unzipSync(readFileSync(pathOf(part)), { filter: ({ name }) => isTilePath(name) }),
    );
    return { light: Object.assign({}, ...unzipped), darkHead: built.darkTileHead };
  }

  let tiles: Tiles | undefined;
  function tile(scheme: Scheme, wanted: Tile): Uint8Array | undefined {
    tiles ??= readTiles();
    const light = tiles?.light[tilePath("light", wanted)];
    return tiles && light && scheme === "dark" ? darkTwin(light, tiles.darkHead) : light;
  }

  return { manifest, pathOf, tile };
}
