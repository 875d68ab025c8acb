import { isUnreachable } from "@/core/refusal";
import { withinTime } from "@/lib/withinTime";
import { useConnectionStore } from "@/store/connectionStore";
import { readyPack, usePackStore } from "@/store/packStore";
import { setOutOfReach, useReachStore } from "@/store/reachStore";
import type { FileStore } from "../files";
import { openPack, type OpenPack } from "./openPack";

const PATIENCE_MS = 3000;
const PATIENCE_WHILE_OUT_OF_REACH_MS = 500;

const NO_ANSWER = Symbol("no answer");

interface Sources<Answer> {
  server: () => Promise<Answer>;
  pack: (pack: OpenPack) => Promise<Answer>;
}

/** Asks the server, and lets the pack answer when the server can't be reached or is slow. */
export async function askServerOrPack<Answer>(
  files: FileStore,
  sources: Sources<Answer>,
): Promise<Answer> {
  const manifest = readyPack(usePackStore.getState());
  if (!manifest) return sources.server();

  if (useConnectionStore.getState().isOnline) {
    const answer = await withinPatience(askServer(sources.server));
    if (answer !== NO_ANSWER) return answer;
    setOutOfReach(true);
  }
  // The pack's work holds up the app, so the screen first gets a turn to show that it is busy.
  await new Promise((resolve) => setTimeout(resolve));
  return sources.pack(openPack(manifest, files));
}

/** Any reply shows that the server is in reach, even a late one or a refusal. */
export async function askServer<Answer>(
  ask: () => Promise<Answer>,
): Promise<Answer | typeof NO_ANSWER> {
  try {
    const answer = await ask();
    setOutOfReach(false);
    return answer;
  } catch (error) {
    if (isUnreachable(error)) return NO_ANSWER;
    setOutOfReach(false);
    throw error;
  }
}

function withinPatience<Answer>(asking: Promise<Answer>): Promise<Answer | typeof NO_ANSWER> {
  const { isOutOfReach } = useReachStore.getState();
  const patienceMs = isOutOfReach ? PATIENCE_WHILE_OUT_OF_REACH_MS : PATIENCE_MS;
  return withinTime(asking, patienceMs, (): typeof NO_ANSWER => NO_ANSWER);
}
