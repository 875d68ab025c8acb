// npm run data:download [-- NAME...]: fills data/sources/ from upstream, or renews the sources named.
import { METRO } from "@/core/metro/metro";
import { downloadSource } from "./downloads/downloadSource";
import { exitWithReason } from "./exitWithReason";
import { DOWNLOAD_FOLDER, SOURCE_FILES, type SourceName } from "./sources";

async function download(asked: string[]): Promise<void> {
  const known = Object.keys(SOURCE_FILES);
  const unknown = asked.find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(`There is no source called "${unknown}". Choose from: ${known.join(", ")}.`);
  }
  for (const name of (asked.length > 0 ? asked : known) as SourceName[]) {
    console.error(`Downloading ${SOURCE_FILES[name]}`);
    await downloadSource(name, METRO.sources[name], DOWNLOAD_FOLDER, (progress) =>
      console.error(`  ${progress}`),
    );
  }
  console.error("Done. `npm run dev` and `npm run data:build` build from data/sources/.");
}

download(process.argv.slice(2)).catch(exitWithReason);
