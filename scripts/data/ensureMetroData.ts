import { join } from "node:path";
import { METRO_FOLDER, ROOT } from "../paths";
import { buildFromSources } from "./buildFromSources";
import { buildMetro } from "./buildMetro";
import { findSourceFolder } from "./sources";

const SAMPLE_MODULE = join(ROOT, "dev", "sampleMetro", "index.ts");

/** Brings the metro's files up to date: from the real sources if there are any, else the sample. */
export async function ensureMetroData(): Promise<void> {
  if (findSourceFolder()) return buildFromSources();

  // Loaded late, so that a checkout without dev/ still builds from real sources.
  const { sampleSources } = await import("../../dev/sampleMetro");
  await buildMetro(
    { isSample: true, modules: [SAMPLE_MODULE], sourceFiles: [], read: sampleSources },
    METRO_FOLDER,
  );
}
