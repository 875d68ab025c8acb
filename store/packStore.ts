import { create } from "zustand";
import { PACK_FORMAT, type PackManifest } from "@/core/pack/manifest";
import { createPersistedStore } from "./persisted";

export interface InstalledPack {
  manifest: PackManifest;
  downloadedAt: number;
}

export interface UnfinishedPack {
  manifest: PackManifest;
  partsDone: number;
}

interface Packs {
  installed: InstalledPack | null;
  unfinished: UnfinishedPack | null;
}

export const usePackStore = createPersistedStore<Packs>({
  name: "pack",
  owner: "phone",
  version: 1,
  initial: { installed: null, unfinished: null },
});

export function hasAnyPack({ installed, unfinished }: Packs): boolean {
  return Boolean(installed ?? unfinished);
}

/** The installed pack, unless an update of the app has left it unreadable. */
export function readyPack({ installed }: Packs): PackManifest | null {
  return installed?.manifest.format === PACK_FORMAT ? installed.manifest : null;
}

/** Settles once the record is on disk, after which the files that it dropped may go. */
export async function recordPacks(packs: Partial<Packs>): Promise<void> {
  await usePackStore.setState(packs);
}

type PackDownload =
  | { state: "idle" }
  | { state: "downloading"; bytesDone: number; cancel: () => void }
  | { state: "failed"; error: unknown };

export const usePackDownloadStore = create<PackDownload>(() => ({ state: "idle" }));

export function setPackDownload(download: PackDownload): void {
  usePackDownloadStore.setState(download, true);
}
