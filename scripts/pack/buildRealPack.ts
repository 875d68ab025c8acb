import { readFileSync } from "node:fs";
import { FileSource, PMTiles } from "pmtiles";
import { PmtilesSource } from "protomaps-leaflet";
import type { PackManifest } from "@/core/pack/manifest";
import { findBasemap } from "../data/sources";
import { buildPack } from "./buildPack";
import { sha256 } from "./parts";

/** A release calls this, so it never uses the sample. */
export async function buildRealPack(): Promise<PackManifest> {
  const path = findBasemap();
  if (!path) throw new Error("The offline pack needs the base map. Run `npm run data:download`.");
  const bytes = readFileSync(path);
  // protomaps-leaflet is typed against an older release of the same reader.
  const archive = new PMTiles(
    new FileSource(new File([bytes], path)),
  ) as unknown as PmtilesSource["p"];
  return buildPack({ source: new PmtilesSource(archive, false), stamp: sha256(bytes) });
}
