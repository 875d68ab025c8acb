import { isPastLimit, type Guidance } from "../guidance/guidance";
import type { RoadReport } from "../reports/types";
import type { Route } from "../routing/types";
import { SECOND_MS } from "../time";
import { ARRIVAL, calls, detourOffer, isStepTopic, previews, warnings, type Cue } from "./cues";
import { pronounce } from "./spoken";

/** What the voice has said so far. */
interface Narration {
  route: Route | null;
  covered: string[];
  spokeAtMs: number;
}

interface Narrated {
  narration: Narration;
  words: string | null;
}

export const NOTHING_SAID: Narration = { route: null, covered: [], spokeAtMs: -Infinity };

// What can wait does, so that a turn never queues behind several other sentences.
const PAUSE_MS = 4 * SECOND_MS;

export function narrate(
  before: Narration,
  guidance: Guidance,
  detourAround?: RoadReport,
  warning?: string | null,
): Narrated {
  const { route, motion } = guidance;
  const covered =
    route === before.route ? before.covered : before.covered.filter((topic) => !isStepTopic(topic));
  const hasPaused = Math.abs(motion.timeMs - before.spokeAtMs) >= PAUSE_MS;
  const news = [
    ...(warning ? [{ topics: [warning], text: warning }] : []),
    ...(detourAround ? [detourOffer(detourAround)] : []),
  ];
  const cue = dueCues(guidance, hasPaused, news).find(
    ({ topics }) => !topics.some((topic) => covered.includes(topic)),
  );
  if (!cue) return { narration: { ...before, route, covered }, words: null };
  return {
    narration: {
      route,
      covered: covered.concat(cue.topics, cue.settles ?? []),
      spokeAtMs: motion.timeMs,
    },
    words: pronounce(cue.text),
  };
}

/** Most urgent first. */
function dueCues(guidance: Guidance, hasPaused: boolean, news: Cue[]): Cue[] {
  if (guidance.phase.kind === "arrived") return [ARRIVAL];
  if (guidance.phase.kind === "offRoute" || isPastLimit(guidance) || !guidance.hasSignal) return [];
  if (!hasPaused) return calls(guidance);
  return [...calls(guidance), ...news, ...warnings(guidance), ...previews(guidance)];
}
