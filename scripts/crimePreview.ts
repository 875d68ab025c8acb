// npm run -s crime:preview -- FILE: what importing the file would do to the published levels.
import { readFileSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import type { FeatureCollection } from "geojson";
import { requireWithinLimit } from "@/core/crime/fileLimit";
import { levelChanges, previewImport, type ImportPreview } from "@/core/crime/preview";
import { readCrimeFile } from "@/core/crime/readCrimeFile";
import type { Area } from "@/core/geo/types";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import { exitWithReason } from "./data/exitWithReason";
import { buildPrecincts } from "./data/precincts";
import { findSourceFolder, SOURCE_FILES } from "./data/sources";

const NO_LEVEL = 0;

async function main(args: string[]): Promise<void> {
  if (args.length !== 1) throw new Error("Usage: npm run -s crime:preview -- FILE");
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? ".", args[0]);
  requireWithinLimit(statSync(path).size);
  const file = readCrimeFile(readFileSync(path, "utf8"), Date.now());
  const precincts = buildPrecincts(await readOutlines());
  console.log(linesOf(previewImport(file, PUBLISHED_FIGURES, precincts)).join("\n"));
}

// Read from the source, so that a preview never waits for the road graph to be built.
async function readOutlines(): Promise<FeatureCollection<Area>> {
  const folder = findSourceFolder();
  if (folder) return JSON.parse(readFileSync(join(folder, SOURCE_FILES.precincts), "utf8"));
  console.error("These levels rank only the sample's precincts. Run `npm run data:download`.");
  const { samplePrecincts } = await import("../dev/sampleMetro/outlines");
  return samplePrecincts();
}

function linesOf(preview: ImportPreview): string[] {
  const changes = levelChanges(preview);
  return [
    `Period: ${preview.period}`,
    `Stations matched: ${preview.stationsMatched}`,
    ...preview.cautions.map((caution) => `Caution: ${caution}`),
    `Levels that change: ${changes.length}`,
    ...changes.map(
      ({ name, currentLevel, level }) =>
        `  ${name}: ${currentLevel ?? NO_LEVEL} to ${level ?? NO_LEVEL}`,
    ),
    "",
    "station,crimes,level",
    ...preview.precincts.map(({ name, crimes, level }) => `${name},${crimes},${level ?? NO_LEVEL}`),
  ];
}

main(process.argv.slice(2)).catch(exitWithReason);
