import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { BuildOptions } from "esbuild";
import { ROOT } from "../paths";

// The Firebase CLI and the cloud runtime load these themselves, so they stay out of the bundle.
const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions"];

/** Makes the folder a functions codebase, and gives the options that bundle the entry into it. */
export function prepareCodebase(entry: string, folder: string): BuildOptions {
  const { packages } = JSON.parse(readFileSync(join(ROOT, "package-lock.json"), "utf8"));
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, packages[`node_modules/${name}`].version]),
  );
  const manifest = { private: true, main: "index.js", engines: { node: "22" }, dependencies };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "package.json"), JSON.stringify(manifest, null, 2));

  return {
    entryPoints: [join(ROOT, entry)],
    outfile: join(folder, manifest.main),
    bundle: true,
    platform: "node",
    target: "node20",
    external: EXTERNAL_PACKAGES,
  };
}
