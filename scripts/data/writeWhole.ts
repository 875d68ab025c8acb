import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

export type Content = string | Uint8Array | AsyncIterable<Uint8Array>;

/** Readers see the old file or the new one, never part of either, even if the write fails. */
export async function writeWhole(path: string, content: Content): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(partial, content);
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}
