import { travel } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import type { Guidance } from "@/core/guidance/guidance";
import { bearingInto, lineBetween, passesWithin, pointAt } from "@/core/guidance/track";

const WRONG_WAY_M = 500;
const PLAINLY_ASTRAY_M = 100;

/** What is left of the route. */
export function pathToEnd({ track, alongM }: Guidance): LngLat[] {
  return lineBetween(track, alongM, track.lengthM);
}

/** Along the route to the next real turn, and then straight on, road or no road. */
export function pathMissingTurn({ track, route, alongM }: Guidance): LngLat[] {
  const straightOn = (fromM: number, metres: number): LngLat =>
    travel(pointAt(track, fromM), metres, bearingInto(track, fromM));
  const turn = route.steps.find(
    (step) =>
      step.alongM > alongM &&
      passesWithin(track, straightOn(step.alongM, 2 * PLAINLY_ASTRAY_M), PLAINLY_ASTRAY_M)
        .length === 0,
  );
  const turnM = turn?.alongM ?? track.lengthM;
  return [...lineBetween(track, alongM, turnM), straightOn(turnM, WRONG_WAY_M)];
}
