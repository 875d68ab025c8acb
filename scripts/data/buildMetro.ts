import { createHash } from "node:crypto";
import { existsSync, readFileSync, statSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join, relative } from "node:path";
import { buildSync } from "esbuild";
import type { FeatureCollection } from "geojson";
import type { Area } from "@/core/geo/types";
import { METRO_FILES, type MetroManifest } from "@/core/metro/files";
import { publishedLevels } from "@/core/risk/levels";
import { ROOT } from "../paths";
import type { OsmExtract } from "./osm";
import { buildPlaces } from "./places/buildPlaces";
import { buildPrecincts, requireEveryPrecinct } from "./precincts";
import { buildRoads } from "./roads/buildRoads";
import { writeWhole } from "./writeWhole";

const FINGERPRINT_FILE = "fingerprint.txt";
const VERSION_LENGTH = 12;

export interface MetroSources {
  osm: OsmExtract;
  coverage: Area;
  precincts: FeatureCollection<Area>;
}

export interface Recipe {
  isSample: boolean;
  /** The output is stale once one of these modules changes, or anything that they import. */
  modules: string[];
  sourceFiles: string[];
  read: () => MetroSources | Promise<MetroSources>;
  /** Builds the place index on another core, while this one builds the road graph. */
  placesMeanwhile?: () => Promise<Uint8Array>;
}

/** Builds the metro's files into the folder, unless those in it are up to date. */
export async function buildMetro(recipe: Recipe, folder: string): Promise<void> {
  const fingerprint = fingerprintOf(recipe);
  const fingerprintPath = join(folder, FINGERPRINT_FILE);
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, "utf8") === fingerprint) return;

  console.error(`Building the ${recipe.isSample ? "sample metro" : "metro data"}`);
  console.error("  reading the sources");
  const files = await buildFiles(recipe, await recipe.read());

  // Removed first and written last, so that an interrupted build never passes for a whole one.
  await rm(fingerprintPath, { force: true });
  for (const [name, content] of Object.entries(files)) {
    await writeWhole(join(folder, name), content);
  }
  await writeWhole(fingerprintPath, fingerprint);
  console.error(`  written to ${relative(ROOT, folder)}`);
}

async function buildFiles(
  { isSample, placesMeanwhile }: Recipe,
  sources: MetroSources,
): Promise<Record<string, string | Uint8Array>> {
  const { osm, coverage } = sources;
  console.error("  precincts");
  const precincts = buildPrecincts(sources.precincts);
  if (!isSample) requireEveryPrecinct(precincts);
  console.error("  place index and road graph");
  const places = placesMeanwhile?.() ?? buildPlaces(osm, coverage);
  const roads = buildRoads(osm, precincts, publishedLevels(precincts));

  const files = {
    [METRO_FILES.precincts]: JSON.stringify(precincts),
    [METRO_FILES.roads]: roads,
    [METRO_FILES.places]: await places,
  };
  const version = hashOf([...Object.values(files), JSON.stringify(coverage)]);
  const manifest: MetroManifest = { version: version.slice(0, VERSION_LENGTH), isSample, coverage };
  return { ...files, [METRO_FILES.manifest]: JSON.stringify(manifest) };
}

function fingerprintOf({ modules, sourceFiles }: Recipe): string {
  const { outputFiles } = buildSync({
    entryPoints: [__filename, ...modules],
    absWorkingDir: ROOT,
    outdir: "unwritten",
    platform: "node",
    bundle: true,
    external: ["esbuild"],
    minify: true,
    write: false,
  });
  const sourceStamps = sourceFiles.map((path) => {
    const { size, mtimeMs } = statSync(path);
    return `${path} ${size} ${mtimeMs}`;
  });
  return hashOf([...outputFiles.map(({ contents }) => contents), ...sourceStamps]);
}

function hashOf(contents: (string | Uint8Array)[]): string {
  const hash = createHash("sha256");
  for (const content of contents) hash.update(content);
  return hash.digest("hex");
}
