import type { PackManifest } from "@/core/pack/manifest";
import { createTurns } from "@/core/turns";
import { recordPacks, setPackDownload, usePackStore } from "@/store/packStore";
import type { FileStore } from "../files";

const PACKS_FOLDER = "packs";

/** Each version has a folder of its own, so a download never writes to the pack in use. */
export function folderOf({ version }: Pick<PackManifest, "version">): string {
  return `${PACKS_FOLDER}/${version}`;
}

const inTurn = createTurns();

/** Calls take turns, so once this settles no folder is still being removed. */
export function removeUnusedFolders(files: FileStore): Promise<void> {
  return inTurn(async () => {
    for (const version of await files.list(PACKS_FOLDER)) {
      const { installed, unfinished } = usePackStore.getState();
      const isUsed = [installed, unfinished].some((pack) => pack?.manifest.version === version);
      if (!isUsed) await files.removeFolder(folderOf({ version }));
    }
  });
}

/** A backup can bring a record back without its files, and a kill can leave files without one. */
export async function tidyPacks(files: FileStore): Promise<void> {
  const recorded = usePackStore.getState();
  const versions = await files.list(PACKS_FOLDER);
  for (const which of ["installed", "unfinished"] as const) {
    const version = recorded[which]?.manifest.version;
    if (version && !versions.includes(version)) await recordPacks({ [which]: null });
  }
  await removeUnusedFolders(files);
}

export async function discardDownload(files: FileStore): Promise<void> {
  setPackDownload({ state: "idle" });
  await recordPacks({ unfinished: null });
  await removeUnusedFolders(files);
}

export async function deletePack(files: FileStore): Promise<void> {
  await recordPacks({ installed: null });
  await discardDownload(files);
}
