import { randomBytes } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MAX_PART_BYTES, partFileName } from "@/core/pack/manifest";
import { sha256, writeParts } from "./parts";

const folder = mkdtempSync(join(tmpdir(), "ompad-parts-"));
afterAll(() => rmSync(folder, { recursive: true }));

const tilesOf = (count) =>
  Array.from({ length: count }, (_, y) => [`tiles/light/16/36139/${y}`, randomBytes(3000)]);

test("files too large for one part are split into parts of at most 8 MB", async () => {
  const parts = await writeParts(tilesOf(3000), 0, folder);
  expect(parts.map(({ bytes }) => bytes <= MAX_PART_BYTES)).toEqual([true, true]);
});

test("a part is named after the hash of its bytes", async () => {
  const [part] = await writeParts(tilesOf(1), 0, folder);
  expect(sha256(readFileSync(join(folder, partFileName(part))))).toBe(part.sha256);
});

test("a tile's space on the phone counts whole blocks and its dark twin", async () => {
  const [part] = await writeParts(tilesOf(1), 0, folder);
  expect(part.storedBytes).toBe(2 * 4096);
});
