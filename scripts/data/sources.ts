import { existsSync } from "node:fs";
import { join } from "node:path";
import { METRO, type Metro } from "@/core/metro/metro";
import { ROOT } from "../paths";

export type SourceName = keyof Metro["sources"];

export const SOURCE_FILES: Record<SourceName, string> = {
  roads: `${METRO.id}.osm.pbf`,
  boundary: "boundary.geojson",
  precincts: "precincts.geojson",
  basemap: "basemap.pmtiles",
};

/** The base map is left out: only the offline pack's tiles are made from it. */
export const FILES_TO_BUILD_FROM = [
  SOURCE_FILES.roads,
  SOURCE_FILES.boundary,
  SOURCE_FILES.precincts,
];

export const DOWNLOAD_FOLDER = join(ROOT, "data", "sources");
const SHARED_FOLDER = join(ROOT, "..", "shared", "data");

/** The first folder with every source in it. Null when there is none, or the sample is asked for. */
export function findSourceFolder(): string | null {
  if (process.env.OMPAD_METRO === "sample") return null;
  const isComplete = (folder: string): boolean =>
    FILES_TO_BUILD_FROM.every((file) => existsSync(join(folder, file)));
  return [DOWNLOAD_FOLDER, SHARED_FOLDER].find(isComplete) ?? null;
}

export function findBasemap(): string | null {
  const folder = findSourceFolder();
  const path = folder && join(folder, SOURCE_FILES.basemap);
  return path && existsSync(path) ? path : null;
}
