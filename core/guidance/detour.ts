import type { RouteRequest } from "../api/routing";
import { distanceM } from "../geo/measure";
import type { RouteHazard } from "../routing/types";
import { newWarning } from "./exclusions";
import { OFF_ROUTE_M, type Directions, type Guidance } from "./guidance";
import { hazardsOn, newBlockages } from "./hazards";
import { remainingS } from "./outlook";
import { reroute, type PlanRoute } from "./reroute";
import { passesWithin, trackOf, type Track } from "./track";

/** A way around a closure or an incident that was reported after the route was planned. */
export interface Detour {
  hazard: RouteHazard;
  directions: Directions;
  track: Track;
  extraS: number;
  warning: string | null;
}

/** Null when the best route from here still passes the hazard. */
export async function findDetour(
  plan: PlanRoute,
  trip: RouteRequest,
  guidance: Guidance,
  hazard: RouteHazard,
): Promise<Detour | null> {
  const directions = await reroute(plan, trip, guidance.motion);
  const track = trackOf(directions.route.line);
  if (hazardsOn(track, [hazard]).length > 0) return null;
  return {
    hazard,
    directions,
    track,
    extraS: directions.route.durationS - remainingS(guidance),
    warning: newWarning(guidance.route, directions.route),
  };
}

/** False once the report has gone or is behind the driver, or they have passed the turn-off. */
export function isStillOpen({ hazard, directions, track }: Detour, guidance: Guidance): boolean {
  const reachM = OFF_ROUTE_M + distanceM(directions.from, track.line[0]);
  return (
    newBlockages(guidance).some(({ id }) => id === hazard.id) &&
    passesWithin(track, guidance.motion.at, reachM).length > 0
  );
}
