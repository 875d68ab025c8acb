import { constants, setPriority } from "node:os";
import { ROOT } from "@/scripts/paths";
import execa from "execa";
import { stopOnExit } from "./program";

/** Builds the pack with whatever time the servers leave over. Until then the app says it isn't ready. */
export function startPackBuild(): void {
  const build = execa(process.execPath, ["--import", "tsx", "scripts/pack/build.ts"], {
    cwd: ROOT,
    stdio: ["ignore", "inherit", "inherit"],
    reject: false,
  });
  if (build.pid) setPriority(build.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  stopOnExit(build);
}
