import { copyFileSync, mkdirSync, watchFile, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { BUILD_FOLDER, METRO_FOLDER, PACK_FOLDER, ROOT } from "@/scripts/paths";
import { buildViewer } from "@/scripts/release/buildViewer";
import { prepareCodebase } from "@/scripts/release/functionsBundle";
import { context } from "esbuild";
import execa from "execa";
import { PORTS, PROJECT_ID } from "../addresses";
import { onExit, stopOnExit } from "./program";

// The Firebase CLI reads only files beside its config, so each set of ports gets a folder.
const EMULATOR_FOLDER = join(BUILD_FOLDER, `emulators-${PORTS.functions}`);
const CODEBASES = ["main", "pack"];
const RULES = "firestore.rules";

/** Puts the dev functions and the rules where the emulators read them, and keeps them fresh if asked. */
export async function stageBackend(watchesSource: boolean): Promise<void> {
  mkdirSync(EMULATOR_FOLDER, { recursive: true });
  const copyRules = (): void => copyFileSync(join(ROOT, RULES), join(EMULATOR_FOLDER, RULES));
  copyRules();
  if (watchesSource) watchFile(join(ROOT, RULES), copyRules);

  for (const name of CODEBASES) {
    const bundler = await context(
      prepareCodebase(`dev/functions/${name}.ts`, join(EMULATOR_FOLDER, name)),
    );
    onExit(() => bundler.dispose());
    await bundler.rebuild();
    if (watchesSource) await bundler.watch();
  }
  await buildViewer(join(EMULATOR_FOLDER, "main"));
}

export async function startEmulators(host: string): Promise<void> {
  writeFileSync(join(EMULATOR_FOLDER, "firebase.json"), JSON.stringify(emulatorConfig(host)));
  const emulators = execa("firebase", ["emulators:start", "--project", PROJECT_ID], {
    cwd: EMULATOR_FOLDER,
    env: {
      ...process.env,
      METRO_FOLDER,
      PACK_FOLDER,
      METADATA_SERVER_DETECTION: "none",
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
    },
    all: true,
    buffer: false,
    reject: false,
    // Out of Ctrl-C's reach: a second signal makes the CLI quit and leave Java running.
    detached: true,
  });
  stopOnExit(emulators);
  if (emulators.all) await waitUntilReady(emulators.all);
}

function emulatorConfig(host: string): object {
  const names = ["auth", "functions", "eventarc", "tasks", "hub", "logging"] as const;
  return {
    firestore: { rules: RULES },
    functions: CODEBASES.map((name) => ({ codebase: name, source: name })),
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: PORTS[name] }])),
      firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
      ui: { enabled: false },
      // Each file of function or rules tests works in a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Shows the CLI's start-up chatter only if it fails, and after that only what functions log. */
function waitUntilReady(output: NodeJS.ReadableStream): Promise<void> {
  const startUp: string[] = [];
  let isReady = false;
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on("line", (line) => {
        if (!isReady) startUp.push(line);
        else if (/^(>|⚠)/.test(line) && !line.includes('"severity":"DEBUG"')) console.log(line);

        if (line.includes("Failed to load function definition")) {
          reject(new Error(startUp.join("\n")));
        }
        isReady ||= line.includes("All emulators ready");
        if (isReady) resolve();
      })
      .on("close", () => reject(new Error(`The emulators didn't start:\n${startUp.join("\n")}`)));
  });
}
