import { PACK_FORMAT, sizeOf, type PackManifest, type PackPart } from "@/core/pack/manifest";
import { Refusal } from "@/core/refusal";
import { formatSize } from "@/lib/formatSize";
import {
  recordPacks,
  setPackDownload,
  usePackDownloadStore,
  usePackStore,
} from "@/store/packStore";
import type { FileStore } from "../files";
import { installPart, type PackServices, type Transfer } from "./installPart";
import { removeUnusedFolders } from "./packFolders";

/** Room for a part on its way in, and for the phone to go on working. */
const SPARE_BYTES = 50_000_000;

/** Downloads, resumes or updates the pack. The outcome is left in the stores. */
export async function downloadPack(services: PackServices): Promise<void> {
  if (usePackDownloadStore.getState().state === "downloading") return;
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = (): void => controller.abort();
  const onProgress = (bytesDone: number): void =>
    setPackDownload({ state: "downloading", bytesDone, cancel });

  onProgress(0);
  try {
    const manifest = await offeredManifest(services);
    const isInstalled = manifest.version === usePackStore.getState().installed?.manifest.version;
    if (!isInstalled) await install(manifest, { ...services, signal, onProgress });
    setPackDownload({ state: "idle" });
  } catch (error) {
    setPackDownload(signal.aborted ? { state: "idle" } : { state: "failed", error });
  }
}

async function offeredManifest({ pack }: PackServices): Promise<PackManifest> {
  const manifest = await pack.describe();
  if (!manifest) {
    throw new Refusal("notFound", "The offline map isn't ready yet. Please try again later.");
  }
  if (manifest.format !== PACK_FORMAT) {
    throw new Refusal("invalid", "Update Ompad to get the latest offline map.");
  }
  return manifest;
}

async function install(manifest: PackManifest, transfer: Transfer): Promise<void> {
  const { parts } = manifest;
  const firstPart = await prepareToResume(manifest, transfer.files);
  await requireSpace(parts.slice(firstPart), transfer.files);

  for (let partsDone = firstPart; partsDone < parts.length; partsDone++) {
    await recordPacks({ unfinished: { manifest, partsDone } });
    const bytesBefore = sizeOf(parts.slice(0, partsDone), "bytes");
    const onProgress = (bytes: number): void => transfer.onProgress(bytesBefore + bytes);
    await installPart(manifest, parts[partsDone], { ...transfer, onProgress });
  }
  await recordPacks({ installed: { manifest, downloadedAt: Date.now() }, unfinished: null });
  await removeUnusedFolders(transfer.files);
}

/** Gives how many parts are already in place, having dropped those of any other version. */
async function prepareToResume({ version }: PackManifest, files: FileStore): Promise<number> {
  const { unfinished } = usePackStore.getState();
  const resumed = unfinished?.manifest.version === version ? unfinished : null;
  await recordPacks({ unfinished: resumed });
  await removeUnusedFolders(files);
  return resumed?.partsDone ?? 0;
}

async function requireSpace(parts: PackPart[], files: FileStore): Promise<void> {
  const lackingBytes = sizeOf(parts, "storedBytes") + SPARE_BYTES - (await files.freeBytes());
  if (lackingBytes <= 0) return;
  throw new Refusal(
    "limitReached",
    `Your phone is too full. Free up ${formatSize(lackingBytes)} and try again.`,
  );
}
