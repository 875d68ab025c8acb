import { turnDeg } from "../geo/measure";
import type { RouteHazard, ZoneCrossing } from "../routing/types";
import type { Guidance } from "./guidance";
import { headingOf } from "./motion";
import { bearingAt, indexAt } from "./track";

const HAZARD_NOTICE_M = 2000;
const ZONE_NOTICE_M = 1000;
// A step stays up until its junction is behind the car, not merely under it.
const JUNCTION_M = 12;
const ROUNDABOUT_M_PER_EXIT = 15;
const UNDER_WAY_DEG = 60;

/** The index of the step that the driver has to take next. */
export function nextStepIndex(guidance: Guidance): number {
  const { steps } = guidance.route;
  const reached = reachedStepIndex(guidance);
  const { alongM, roundabout } = steps[reached];
  const lengthM = JUNCTION_M + (roundabout?.exit ?? 0) * ROUNDABOUT_M_PER_EXIT;
  const doneM = Math.min(alongM + lengthM, (alongM + steps[reached + 1].alongM) / 2);
  const isDone = guidance.alongM >= doneM || (reached === 0 && isUnderWay(guidance));
  return isDone ? reached + 1 : reached;
}

/** How far the driver has to go to a place on the route. */
export function distanceToM({ phase, alongM, offM, approachM }: Guidance, placeM: number): number {
  return Math.max(0, placeM - alongM) + (phase.kind === "offRoute" ? offM : approachM);
}

export function remainingS(guidance: Guidance): number {
  const { steps, durationS } = guidance.route;
  const reached = reachedStepIndex(guidance);
  const [from, to] = [steps[reached], steps[reached + 1]];
  const share = Math.min(1, (guidance.alongM - from.alongM) / Math.max(1, to.alongM - from.alongM));
  return Math.max(0, durationS - from.alongS - share * (to.alongS - from.alongS));
}

export function hazardsAhead({ hazards, alongM }: Guidance): RouteHazard[] {
  return hazards.filter(
    (hazard) => hazard.alongM > alongM && hazard.alongM <= alongM + HAZARD_NOTICE_M,
  );
}

/** The level-3 zone about to be entered. A road that weaves along a border enters only once. */
export function highRiskAhead({ route, alongM }: Guidance): ZoneCrossing | undefined {
  return route.crossings
    .filter(({ level }) => level === 3)
    .filter(({ fromM }, i, all) => i === 0 || fromM - all[i - 1].toM > ZONE_NOTICE_M)
    .find(({ fromM }) => fromM > alongM && fromM <= alongM + ZONE_NOTICE_M);
}

/** The last step that the driver has come to, short of arriving. */
function reachedStepIndex({ route: { steps }, alongM }: Guidance): number {
  return indexAt(steps.length - 1, (i) => steps[i].alongM, alongM);
}

function isUnderWay({ track, motion }: Guidance): boolean {
  const headingDeg = headingOf(motion);
  return (
    headingDeg !== undefined && Math.abs(turnDeg(headingDeg, bearingAt(track, 0))) <= UNDER_WAY_DEG
  );
}
