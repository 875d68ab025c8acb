// npm run -s crime:preview -- FILE: what importing the file would do to the published levels.
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { requireWithinLimit } from "@/core/crime/fileLimit";
import { levelChanges, previewImport, type ImportPreview } from "@/core/crime/preview";
import { readCrimeFile } from "@/core/crime/readCrimeFile";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import { openMetroData } from "@/functions/platform/metroData";
import { ensureMetroData } from "./data/ensureMetroData";
import { exitWithReason } from "./data/exitWithReason";
import { METRO_FOLDER } from "./paths";

const NO_LEVEL = 0;

async function main(args: string[]): Promise<void> {
  if (args.length !== 1) throw new Error("Usage: npm run -s crime:preview -- FILE");
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? ".", args[0]);
  requireWithinLimit(statSync(path).size);
  const file = readCrimeFile(readFileSync(path, "utf8"), Date.now());

  await ensureMetroData();
  const metro = openMetroData(METRO_FOLDER);
  if (metro.manifest().isSample) {
    console.error("These levels rank the sample's precincts only. Run `npm run data:download`.");
  }
  console.log(linesOf(previewImport(file, PUBLISHED_FIGURES, metro.json("precincts"))).join("\n"));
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
