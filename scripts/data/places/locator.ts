import { boundsAround } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { withoutBrackets } from "./aliases";
import { boundsTree } from "./boundsTree";
import type { Whereabouts } from "./entry";
import { sizeOf } from "./features";
import { suburbContains, type Suburb } from "./suburbs";

export type Locator = (at: LngLat) => Whereabouts;

const FURTHEST_ADDRESS_M = 6000;
const TOWN_REACH_M = 4500;
const SUBURB_REACH_M = 2500;
const TOWN_IN_ADDRESS_M = 2000;
// A tree keeps its boxes in single precision.
const BOX_ROUNDING_M = 1;

export function createLocator(suburbs: Suburb[]): Locator {
  const withStanding = (standing: Suburb["standing"]): Suburb[] =>
    suburbs.filter((suburb) => suburb.standing === standing);
  const homeOf = homeFinder(suburbs.filter(({ standing }) => standing !== "minor"));
  const neighboursOf = nearestFinder(suburbs, 3, SUBURB_REACH_M);
  const notablesOf = nearestFinder(withStanding("notable"), 3, SUBURB_REACH_M);
  const townsOf = nearestFinder(withStanding("town"), 2, TOWN_REACH_M);
  const closeTownOf = nearestFinder(withStanding("town"), 1, TOWN_IN_ADDRESS_M);

  return (at) => {
    const home = homeOf(at);
    if (!home) return { address: `Near ${METRO.name}`, context: [], nearby: [] };
    // Few know Audas Estate until they hear that it is in Somerset West.
    const isObscure = home.standing === "ordinary" && home.outline.length === 0;
    const parts = isObscure ? [home, ...closeTownOf(home.at)] : [home];
    return {
      address: parts.map(({ name }) => withoutBrackets(name)).join(", "),
      context: parts.flatMap(({ aliases }) => aliases),
      nearby: [...neighboursOf(at), ...notablesOf(at), ...townsOf(at)].map(({ name }) => name),
    };
  };
}

/** The smallest outline around a point, else the nearest suburb that is mapped without one. */
function homeFinder(suburbs: Suburb[]): (at: LngLat) => Suburb | undefined {
  const outlined = suburbs
    .filter(({ outline, standing }) => outline.length > 0 && standing !== "town")
    .sort((a, b) => sizeOf(a.bounds) - sizeOf(b.bounds));
  const outlineAround = outlineFinder(outlined);
  const others = suburbs.filter((each) => !outlined.includes(each) && !outlineAround(each.at));
  const nearestOther = nearestFinder(others, 1, SUBURB_REACH_M);
  const nearestOfAll = nearestFinder([...outlined, ...others], 1, FURTHEST_ADDRESS_M);
  return (at) => outlineAround(at) ?? nearestOther(at)[0] ?? nearestOfAll(at)[0];
}

/** The first of the suburbs whose outline holds a point. */
function outlineFinder(suburbs: Suburb[]): (at: LngLat) => Suburb | undefined {
  if (suburbs.length === 0) return () => undefined;
  const tree = boundsTree(suburbs.map(({ outline }) => outline.flat()));
  return (at) =>
    tree
      .search(...boundsAround(at, BOX_ROUNDING_M))
      .sort((a, b) => a - b)
      .map((i) => suburbs[i])
      .find((suburb) => suburbContains(suburb, at));
}

function nearestFinder(suburbs: Suburb[], most: number, reachM: number): (at: LngLat) => Suburb[] {
  const tree = boundsTree(suburbs.map(({ at }) => [at]));
  return (at) =>
    tree
      .neighbors(...at, most)
      .map((i) => suburbs[i])
      .filter((suburb) => distanceM(at, suburb.at) <= reachM);
}
