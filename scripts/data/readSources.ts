import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { MetroSources } from "./buildMetro";
import { buildCoverage } from "./coverage";
import { readOsm } from "./readOsm";
import { SOURCE_FILES } from "./sources";

export async function readSources(folder: string): Promise<MetroSources> {
  const textOf = (file: string): string => readFileSync(join(folder, file), "utf8");
  return {
    osm: await readOsm(join(folder, SOURCE_FILES.roads)),
    coverage: buildCoverage(JSON.parse(textOf(SOURCE_FILES.boundary))),
    precincts: JSON.parse(textOf(SOURCE_FILES.precincts)),
  };
}
