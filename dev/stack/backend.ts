import { ensureMetroData } from "@/scripts/data/ensureMetroData";
import { startBaseMapServer } from "./baseMapServer";
import { stageBackend, startEmulators } from "./emulators";
import { startMailServer } from "./mailServer";
import { startPackBuild } from "./packBuild";
import { checkPrerequisites } from "./prerequisites";

interface Options {
  /** The address to listen on. */
  host: string;
  watchesSource: boolean;
}

/** Starts all that the dev app talks to. */
export async function startBackend({ host, watchesSource }: Options): Promise<void> {
  checkPrerequisites();
  await ensureMetroData();
  console.log("Starting the Firebase emulators…");
  await stageBackend(watchesSource);
  await Promise.all([startEmulators(host), startMailServer(host), startBaseMapServer(host)]);
  startPackBuild();
}
