import type { Guidance } from "../guidance/guidance";
import { distanceToM, hazardsAhead, highRiskAhead, nextStepIndex } from "../guidance/outlook";
import type { ReportType, RoadReport } from "../reports/types";
import type { Step } from "../routing/types";
import { spokenDistance } from "./spoken";

/** Something that is worth saying now, unless one of its topics has been covered already. */
export interface Cue {
  topics: string[];
  /** Other topics that it makes needless. */
  settles?: string[];
  text: string;
}

const CALL_S = 8;
// With this little time left, a turn is called even before the one in front of it is done.
const LAST_CALL_S = 5;
const PREVIEW_FROM_S = 35;
const PREVIEW_UNTIL_S = 18;
const LONG_ROAD_S = 50;
const WARNING_S = 25;
// A car that is crawling or standing is timed as if it were about to do 30 km/h.
const LEAST_PACE_MPS = 8;
const ONE_BREATH_M = 50;
const ONE_CLUSTER_M = 200;

const HAZARD_NAMES: Record<ReportType, string> = {
  incident: "Incident",
  closure: "Road closure",
  pothole: "Pothole",
  hazard: "Hazard",
};

export const ARRIVAL: Cue = { topics: ["arrival"], text: "You have arrived." };

export function stepTopic(stage: "call" | "preview" | "longRoad", index: number): string {
  return `step ${index} ${stage}`;
}

export function isStepTopic(topic: string): boolean {
  return topic.startsWith("step ");
}

/** What the driver has to do now. */
export function calls(guidance: Guidance): Cue[] {
  const { steps } = guidance.route;
  const next = nextStepIndex(guidance);
  const due = next === 0 ? [departureCall(steps)] : [];
  for (let i = next; i < steps.length; i++) {
    if (secondsTo(guidance, steps[i].alongM) > (i === next ? CALL_S : LAST_CALL_S)) break;
    if (steps[i].alongM > guidance.alongM) due.push(callOf(steps, i));
  }
  return due;
}

export function warnings(guidance: Guidance): Cue[] {
  const hazards = hazardsAhead(guidance);
  const due = hazards
    .filter(({ alongM }) => secondsTo(guidance, alongM) <= WARNING_S)
    .map(({ type, alongM }, i) => {
      const cluster = hazards
        .slice(i)
        .filter((other) => other.type === type && other.alongM <= alongM + ONE_CLUSTER_M);
      const name = HAZARD_NAMES[type] + (cluster.length > 1 ? "s" : "");
      return {
        topics: cluster.map(({ id }) => `hazard ${id}`),
        text: `${name} reported in ${distanceTo(guidance, alongM)}.`,
      };
    });

  const zone = highRiskAhead(guidance);
  if (!zone || secondsTo(guidance, zone.fromM) > WARNING_S) return due;
  return [
    ...due,
    {
      topics: [`zone ${zone.stationArea}`],
      text: `High-risk zone in ${distanceTo(guidance, zone.fromM)}.`,
    },
  ];
}

export function detourOffer({ id, type }: RoadReport): Cue {
  return {
    topics: [`detour ${id}`],
    text: `${HAZARD_NAMES[type]} reported on your route. There is a way around it on screen.`,
  };
}

/** What comes next, while there is still time to spare. */
export function previews(guidance: Guidance): Cue[] {
  const next = nextStepIndex(guidance);
  const step = guidance.route.steps[next];
  const seconds = secondsTo(guidance, step.alongM);
  const distance = distanceTo(guidance, step.alongM);
  if (next === 0 || seconds < PREVIEW_UNTIL_S) return [];
  const longRoad = stepTopic("longRoad", next);
  if (seconds <= PREVIEW_FROM_S) {
    return [
      {
        topics: [stepTopic("preview", next)],
        settles: [longRoad],
        text: `In ${distance}, ${midSentence(step)}.`,
      },
    ];
  }
  return seconds >= LONG_ROAD_S ? [{ topics: [longRoad], text: `Continue for ${distance}.` }] : [];
}

/** Known by its words, so that a driver who can't turn round yet isn't told to at every reroute. */
function departureCall(steps: Step[]): Cue {
  const call = callOf(steps, 0);
  return { ...call, topics: [call.text, ...call.topics] };
}

function callOf(steps: Step[], index: number): Cue {
  const [step, following] = [steps[index], steps.at(index + 1)];
  const cue = (indexes: number[], text: string): Cue => ({
    topics: indexes.map((i) => stepTopic("call", i)),
    settles: indexes.map((i) => stepTopic("preview", i)),
    text,
  });
  if (!following) return cue([index], "Your destination is just ahead.");
  if (following.alongM - step.alongM > ONE_BREATH_M) return cue([index], `${step.text}.`);
  return cue([index, index + 1], `${step.text}, then ${midSentence(following)}.`);
}

function midSentence({ text }: Step): string {
  return text[0].toLowerCase() + text.slice(1);
}

function secondsTo(guidance: Guidance, placeM: number): number {
  return distanceToM(guidance, placeM) / Math.max(LEAST_PACE_MPS, guidance.motion.speedMps ?? 0);
}

function distanceTo(guidance: Guidance, placeM: number): string {
  return spokenDistance(distanceToM(guidance, placeM));
}
