import { unzipSync } from "fflate";
import type { PackManifest, PackPart } from "@/core/pack/manifest";
import { darkTwin, isTilePath, tileFolder } from "@/core/pack/tiles";
import { Refusal } from "@/core/refusal";
import type { Download, Downloaded, FileStore } from "../files";
import type { PackService } from "../pack";
import { folderOf } from "./packFolders";

/** Few enough to write between two frames. */
const TILES_PER_BATCH = 24;

export interface PackServices {
  pack: PackService;
  files: FileStore;
}

export type Transfer = PackServices & Pick<Download, "signal" | "onProgress">;

type Entry = [path: string, bytes: Uint8Array];

/** Fetches, checks and unpacks a part. Fetching and unpacking each count as half of its bytes. */
export async function installPart(
  manifest: PackManifest,
  part: PackPart,
  transfer: Transfer,
): Promise<void> {
  const { files, signal, onProgress } = transfer;
  const downloaded = await fetchPart(part, {
    ...transfer,
    onProgress: (bytes) => onProgress(bytes / 2),
  });
  check(downloaded, part);

  const batches = batchesOf(downloaded.bytes, manifest);
  for (const [index, unpack] of batches.entries()) {
    if (signal.aborted) throw new Error("The download was cancelled.");
    await files.write(
      new Map(unpack().map(([path, bytes]) => [`${folderOf(manifest)}/${path}`, bytes])),
    );
    onProgress((part.bytes * (1 + (index + 1) / batches.length)) / 2);
  }
}

async function fetchPart(
  part: PackPart,
  { pack, files, signal, onProgress }: Transfer,
): Promise<Downloaded> {
  try {
    return await files.download({ ...(await pack.addressOf(part)), signal, onProgress });
  } catch (cause) {
    throw new Refusal("unavailable", "The download was cut off. Check your connection.", { cause });
  }
}

function check({ status, sha256 }: Downloaded, part: PackPart): void {
  if (sha256 === part.sha256) return;
  if (status === 403) throw new Refusal("premiumNeeded", "Offline maps need Ompad Premium.");
  if (status === 404) throw new Refusal("notFound", "A newer map has come out. Resume to get it.");
  throw new Refusal(
    "unavailable",
    "Part of the map didn't arrive intact. Resume to fetch it again.",
  );
}

/** Small pieces of work, so that the app stays responsive between them. */
function batchesOf(zip: Uint8Array, { darkTileHead }: PackManifest): (() => Entry[])[] {
  const unzip = (isWanted: (path: string) => boolean): Entry[] =>
    Object.entries(unzipSync(zip, { filter: ({ name }) => isWanted(name) }));
  const withTwin = ([path, png]: Entry): Entry[] => [
    [path, png],
    [path.replace(tileFolder("light"), tileFolder("dark")), darkTwin(png, darkTileHead)],
  ];

  // Tiles are stored as they are, so only the other files are slow to take out.
  const tiles = unzip(isTilePath);
  const batches = pathsIn(zip)
    .filter((path) => !isTilePath(path))
    .map((piece) => () => unzip((path) => path === piece));
  for (let i = 0; i < tiles.length; i += TILES_PER_BATCH) {
    batches.push(() => tiles.slice(i, i + TILES_PER_BATCH).flatMap(withTwin));
  }
  return batches;
}

function pathsIn(zip: Uint8Array): string[] {
  const paths: string[] = [];
  unzipSync(zip, {
    filter({ name }) {
      paths.push(name);
      return false;
    },
  });
  return paths;
}
