import { once } from "@/core/once";
import { readDataFile } from "@/core/pack/dataFiles";
import type { DataFile, PackManifest } from "@/core/pack/manifest";
import { openPlaceIndex, type PlaceIndex } from "@/core/places/placeIndex";
import { Refusal } from "@/core/refusal";
import type { RiskZone } from "@/core/risk/types";
import { createPlanner } from "@/core/routing/planner";
import type { Planner } from "@/core/routing/types";
import type { FileStore } from "../files";
import { folderOf } from "./packFolders";

/** Each half is read when it is first needed, and then kept. */
export interface OpenPack {
  places(): Promise<PlaceIndex>;
  planner(riskZones: RiskZone[]): Promise<Planner>;
}

// Memory is let go with the manifest, when its pack is replaced or deleted.
const openPacks = new WeakMap<PackManifest, OpenPack>();

export function openPack(manifest: PackManifest, files: FileStore): OpenPack {
  const pack = openPacks.get(manifest) ?? open(manifest, files);
  openPacks.set(manifest, pack);
  return pack;
}

function open(manifest: PackManifest, files: FileStore): OpenPack {
  const readRoads = once(() => read(manifest, files, "roads"));
  let current: { riskZones: RiskZone[]; planner: Planner } | undefined;
  return {
    places: once(async () => openPlaceIndex(await read(manifest, files, "places"))),
    async planner(riskZones) {
      const roads = await readRoads();
      if (current?.riskZones !== riskZones) {
        const levels = Object.fromEntries(riskZones.map((zone) => [zone.stationArea, zone.level]));
        current = {
          riskZones,
          planner: createPlanner({ roads, coverage: manifest.coverage, levels }),
        };
      }
      return current.planner;
    },
  };
}

async function read(manifest: PackManifest, files: FileStore, file: DataFile): Promise<Uint8Array> {
  try {
    return await readDataFile(manifest, file, (path) =>
      files.read(`${folderOf(manifest)}/${path}`),
    );
  } catch (cause) {
    openPacks.delete(manifest);
    throw new Refusal(
      "unavailable",
      "The offline map can't be read. Delete it and download it again.",
      { cause },
    );
  }
}
