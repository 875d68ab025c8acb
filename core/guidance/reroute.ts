import type { RouteRequest } from "../api/routing";
import { distanceM, travel, turnDeg } from "../geo/measure";
import type { Fix } from "../geo/types";
import type { Notice, Plan, Route } from "../routing/types";
import type { Directions } from "./guidance";
import { headingOf } from "./motion";
import { bearingAt, bearingInto, passesWithin, pointAt, trackOf } from "./track";

export type PlanRoute = (request: RouteRequest) => Promise<Plan>;

/** For the reply to come, the instruction to be heard and the car to slow down. */
const FIRST_TURN_S = 6;
const MOST_TURNS_SKIPPED = 2;
// Short, so that nothing excluded can lie between the junction and the new start.
const PAST_JUNCTION_M = 10;
const ON_ROAD_M = 4;
const ROADS_PARTED_M = 60;
const STRAIGHT_ON_DEG = 30;
const EXCLUSIONS: Notice["kind"][] = ["ownZone", "incident"];

/**
 * The trip again, with all its choices, from where the driver is now. A first turn that comes too
 * soon to take is skipped, if the road goes on past it and that way is no riskier.
 */
export async function reroute(plan: PlanRoute, trip: RouteRequest, fix: Fix): Promise<Directions> {
  let [route] = (await plan({ ...trip, from: fix.at, headingDeg: headingOf(fix) })).routes;
  for (let skipped = 0; skipped < MOST_TURNS_SKIPPED && turnsTooSoon(route, fix); skipped++) {
    const later = await planPastFirstTurn(plan, trip, route);
    if (!later || isRiskier(later, route)) break;
    route = later;
  }
  return { route, from: fix.at, to: trip.to };
}

function turnsTooSoon({ line, steps: [, first] }: Route, fix: Fix): boolean {
  if (first.manoeuvre === "arrive" || headingOf(fix) === undefined) return false;
  return distanceM(fix.at, line[0]) + first.alongM < (fix.speedMps ?? 0) * FIRST_TURN_S;
}

async function planPastFirstTurn(
  plan: PlanRoute,
  trip: RouteRequest,
  route: Route,
): Promise<Route | null> {
  const track = trackOf(route.line);
  const turnM = route.steps[1].alongM;
  const headingDeg = bearingInto(track, turnM);
  const from = travel(pointAt(track, turnM), PAST_JUNCTION_M, headingDeg);
  // If this fails, the route with the early turn is still a good answer.
  const [reply] = await Promise.allSettled([plan({ ...trip, from, headingDeg })]);
  if (reply.status === "rejected") return null;

  const [later] = reply.value.routes;
  const laterTrack = trackOf(later.line);
  const goesStraightOn =
    distanceM(from, later.line[0]) <= ON_ROAD_M &&
    Math.abs(turnDeg(headingDeg, bearingAt(laterTrack, 0))) <= STRAIGHT_ON_DEG &&
    passesWithin(track, pointAt(laterTrack, ROADS_PARTED_M), ON_ROAD_M).length === 0;
  return goesStraightOn ? later : null;
}

/** The early turn may be the last one before a zone, an incident or a closure. */
function isRiskier(later: Route, route: Route): boolean {
  const warnsOf = ({ notices }: Route, kind: Notice["kind"]): boolean =>
    notices.some((notice) => notice.kind === kind);
  const nearsClosure = route.hazards.some(({ type }) => type === "closure");
  const addsHighRisk = later.metresByLevel[3] > route.metresByLevel[3] + PAST_JUNCTION_M;
  return (
    nearsClosure ||
    addsHighRisk ||
    EXCLUSIONS.some((kind) => warnsOf(later, kind) && !warnsOf(route, kind))
  );
}
