import { createHash } from "node:crypto";
import { join } from "node:path";
import { zipSync, type ZipOptions } from "fflate";
import { MAX_PART_BYTES, partFileName, type PackPart } from "@/core/pack/manifest";
import { isTilePath } from "@/core/pack/tiles";
import { writeWhole } from "../data/writeWhole";

type Entry = [path: string, bytes: Uint8Array];

/** More than a zip's two headers for one of our paths. */
const ENTRY_OVERHEAD_BYTES = 200;
const DISK_BLOCK_BYTES = 4096;
// With a fixed date, the same files give the same part.
const ZIP_DATE = new Date(2000, 0, 1);

export function sha256(content: string | Uint8Array): string {
  return createHash("sha256").update(content).digest("hex");
}

export async function writeParts(
  entries: Entry[],
  level: ZipOptions["level"],
  folder: string,
): Promise<PackPart[]> {
  const parts: PackPart[] = [];
  for (const group of groupsThatFit(entries)) {
    const zip = zipSync(Object.fromEntries(group), { level, mtime: ZIP_DATE });
    const storedBytes = group.reduce((total, entry) => total + storedBytesOf(entry), 0);
    const part = { sha256: sha256(zip), bytes: zip.length, storedBytes };
    await writeWhole(join(folder, partFileName(part)), zip);
    parts.push(part);
  }
  return parts;
}

function groupsThatFit(entries: Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  let room = 0;
  for (const entry of entries) {
    const bytes = entry[1].length + ENTRY_OVERHEAD_BYTES;
    if (bytes > room) {
      groups.push([]);
      room = MAX_PART_BYTES;
    }
    groups[groups.length - 1].push(entry);
    room -= bytes;
  }
  return groups;
}

function storedBytesOf([path, bytes]: Entry): number {
  const copies = isTilePath(path) ? 2 : 1;
  return copies * Math.ceil(bytes.length / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES;
}
