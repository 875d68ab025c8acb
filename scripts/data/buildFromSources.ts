import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { METRO_FOLDER, ROOT } from "../paths";
import { buildMetro } from "./buildMetro";
import { readSources } from "./readSources";
import { FILES_TO_BUILD_FROM, findSourceFolder } from "./sources";

const PLACES_SCRIPT = join(__dirname, "printPlaces.ts");

/** Brings the real metro's files up to date. A release calls this, so it never uses the sample. */
export async function buildFromSources(): Promise<void> {
  const folder = findSourceFolder();
  if (!folder) {
    throw new Error(
      "The real metro's sources are needed. Run `npm run data:download`, and leave OMPAD_METRO unset.",
    );
  }
  const sourceFiles = FILES_TO_BUILD_FROM.map((file) => join(folder, file));
  await buildMetro(
    {
      isSample: false,
      modules: [__filename, PLACES_SCRIPT],
      sourceFiles,
      read: () => readSources(folder),
      placesMeanwhile: () => placesInOwnProcess(folder),
    },
    METRO_FOLDER,
  );
}

async function placesInOwnProcess(folder: string): Promise<Uint8Array> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", PLACES_SCRIPT, folder],
    { cwd: ROOT, encoding: "buffer", maxBuffer: Infinity },
  );
  return stdout;
}
