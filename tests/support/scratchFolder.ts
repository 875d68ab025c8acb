import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const parent = mkdtempSync(join(tmpdir(), "ompad-"));
afterAll(() => rmSync(parent, { recursive: true }));

/** An empty folder, removed once the file's tests have run. */
export function scratchFolder() {
  return mkdtempSync(join(parent, "test-"));
}
