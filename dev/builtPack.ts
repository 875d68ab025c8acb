import { setTimeout as delay } from "node:timers/promises";
import type { PackManifest } from "@/core/pack/manifest";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { openBuiltPack } from "@/functions/pack/builtPack";
import { openMetroData } from "@/functions/platform/metroData";
import { METRO_FOLDER, PACK_FOLDER } from "@/scripts/paths";

const PATIENCE_MS = 5 * MINUTE_MS;

/** Waits for the background build to make a pack of the current metro data. */
export async function whenPackIsBuilt(): Promise<PackManifest> {
  const { version } = openMetroData(METRO_FOLDER).manifest();
  for (let waitedMs = 0; waitedMs < PATIENCE_MS; waitedMs += SECOND_MS) {
    const manifest = openBuiltPack(PACK_FOLDER).manifest();
    if (manifest?.metroVersion === version) return manifest;
    await delay(SECOND_MS);
  }
  throw new Error("The offline pack wasn't built. `npm run pack:build` shows why.");
}
