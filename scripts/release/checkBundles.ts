// npm run bundles:check: builds every release bundle, and fails if one holds any tooling.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { sync as run } from "execa";
import { BUILD_FOLDER } from "../paths";
import { prepareCodebase } from "./functionsBundle";

const FOLDER = join(BUILD_FOLDER, "bundles");
const TOOLING = /^\/?(dev|tests|scripts)\//;

function phoneSources(platform: string): string[] {
  const folder = join(FOLDER, "_expo", "static", "js", platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), "utf8")).sources);
}

function functionSources(entry: string): string[] {
  const options = prepareCodebase(entry, join(FOLDER, "functions"));
  return Object.keys(buildSync({ ...options, metafile: true, write: false }).metafile.inputs);
}

function check(bundle: string, sources: string[]): void {
  // Were paths spelled another way, the search below would find nothing and prove nothing.
  if (!sources.some((source) => /^\/?core\//.test(source))) {
    throw new Error(`The ${bundle} bundle lists no source in core/.`);
  }
  const strays = sources.filter((source) => TOOLING.test(source));
  if (strays.length > 0) throw new Error(`The ${bundle} bundle holds ${strays.join(", ")}.`);
  console.log(`${bundle}: ${sources.length} modules, none from dev/, tests/ or scripts/`);
}

const EXPORT =
  "export --platform android --platform ios --source-maps --no-bytecode --no-minify --output-dir";
run("expo", [...EXPORT.split(" "), FOLDER], {
  env: { ...process.env, EXPO_OFFLINE: "1" },
  stdout: "ignore",
  stderr: "inherit",
});

check("Android", phoneSources("android"));
check("iOS", phoneSources("ios"));
check("main functions", functionSources("functions/index.ts"));
check("pack functions", functionSources("functions/pack/index.ts"));
