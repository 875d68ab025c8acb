// npm run pack:build: builds the offline pack from the metro data and the base map.
import { sizeOf, type PackManifest } from "@/core/pack/manifest";
import { formatSize } from "@/lib/formatSize";
import { ensureMetroData } from "../data/ensureMetroData";
import { exitWithReason } from "../data/exitWithReason";
import { findBasemap } from "../data/sources";
import { buildPack } from "./buildPack";
import { buildRealPack } from "./buildRealPack";

async function build(): Promise<PackManifest> {
  await ensureMetroData();
  if (findBasemap()) return buildRealPack();

  // Loaded late, so that a checkout without dev/ still builds from a real base map.
  const { sampleBaseMap } = await import("../../dev/sampleBaseMap");
  return buildPack(sampleBaseMap());
}

build()
  .then(({ parts }) =>
    console.error(`The offline pack is ready (${formatSize(sizeOf(parts, "bytes"))}).`),
  )
  .catch(exitWithReason);
