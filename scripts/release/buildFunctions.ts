// npm run functions:build [-- main|pack]: builds folders that deploy by themselves, data included.
import { cpSync, existsSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { buildFromSources } from "../data/buildFromSources";
import { exitWithReason } from "../data/exitWithReason";
import { buildRealPack } from "../pack/buildRealPack";
import { BUILD_FOLDER, METRO_FOLDER, PACK_FOLDER, ROOT } from "../paths";
import { buildViewer } from "./buildViewer";
import { prepareCodebase } from "./functionsBundle";

const SETTINGS_FILE = join(ROOT, "functions", ".env");

const CODEBASES: Record<string, (folder: string) => Promise<void>> = {
  async main(folder) {
    await build(prepareCodebase("functions/index.ts", folder));
    await buildViewer(folder);
    cpSync(METRO_FOLDER, join(folder, "metro"), { recursive: true });
    if (existsSync(SETTINGS_FILE)) cpSync(SETTINGS_FILE, join(folder, ".env"));
  },
  async pack(folder) {
    await buildRealPack();
    await build(prepareCodebase("functions/pack/index.ts", folder));
    cpSync(PACK_FOLDER, join(folder, "pack"), { recursive: true });
  },
};

async function buildCodebases(names: string[]): Promise<void> {
  // This fails without the real sources, so the sample metro can't be deployed.
  await buildFromSources();
  for (const name of names) {
    if (!(name in CODEBASES)) throw new Error(`"${name}" is no codebase. Choose main or pack.`);
    const folder = join(BUILD_FOLDER, "functions", name);
    rmSync(folder, { recursive: true, force: true });
    await CODEBASES[name](folder);
    console.log(`Built ${folder}`);
  }
}

const asked = process.argv.slice(2);
buildCodebases(asked.length > 0 ? asked : Object.keys(CODEBASES)).catch(exitWithReason);
