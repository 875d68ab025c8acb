import { readFileSync } from "node:fs";
import { join } from "node:path";
import { METRO_FOLDER } from "../paths";
import { buildMetro, type MetroSources } from "./buildMetro";
import { buildCoverage } from "./coverage";
import { readOsm } from "./readOsm";
import { FILES_TO_BUILD_FROM, findSourceFolder, SOURCE_FILES } from "./sources";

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
    { isSample: false, modules: [__filename], sourceFiles, read: () => readSources(folder) },
    METRO_FOLDER,
  );
}

async function readSources(folder: string): Promise<MetroSources> {
  const textOf = (file: string): string => readFileSync(join(folder, file), "utf8");
  return {
    osm: await readOsm(join(folder, SOURCE_FILES.roads)),
    coverage: buildCoverage(JSON.parse(textOf(SOURCE_FILES.boundary))),
    precincts: JSON.parse(textOf(SOURCE_FILES.precincts)),
  };
}
