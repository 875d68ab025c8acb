// npm run -s replay: answers trips and searches, one JSON object a line. See docs/routing.md.
import { join } from "node:path";
import { buildSync } from "esbuild";
import { sync as run } from "execa";
import { ensureMetroData } from "./data/ensureMetroData";
import { exitWithReason } from "./data/exitWithReason";
import { BUILD_FOLDER, METRO_FOLDER } from "./paths";

async function replay(): Promise<void> {
  await ensureMetroData();
  // Bundled as the functions are, so that the times are those of the code that is deployed.
  const outfile = join(BUILD_FOLDER, "replay.js");
  buildSync({
    entryPoints: [join(__dirname, "replayLines.ts")],
    bundle: true,
    platform: "node",
    outfile,
  });
  process.exitCode = run(process.execPath, [outfile, METRO_FOLDER], {
    stdio: "inherit",
    reject: false,
  }).exitCode;
}

replay().catch(exitWithReason);
