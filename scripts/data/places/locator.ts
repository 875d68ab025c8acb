import { boundsAround } from "@/core/geo/bounds";
import { distanceM, rulerAt } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { withoutBrackets } from "./aliases";
import { boundsTree } from "./boundsTree";
import type { Whereabouts } from "./entry";
import { leastBy } from "./lists";
import { suburbContains, type Suburb } from "./suburbs";

export type Locator = (at: LngLat) => Whereabouts;

const TOWN_REACH_M = 6000;
const TOWN_IN_ADDRESS_M = 3000;
const NEIGHBOUR_REACH_M = 2500;
const MAX_NEIGHBOURS = 4;
const MAX_TOWNS = 2;

export function createLocator(suburbs: Suburb[]): Locator {
  const tree = boundsTree(suburbs.map(({ at }) => [at]));
  return (at) => {
    const ruler = rulerAt(at[1]);
    const around = tree
      .search(...boundsAround(at, TOWN_REACH_M))
      .map((i) => ({ suburb: suburbs[i], awayM: ruler.distance(at, suburbs[i].at) }))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ suburb }) => suburb);
    return whereabouts(at, around);
  };
}

function whereabouts(at: LngLat, nearestFirst: Suburb[]): Whereabouts {
  const home = homeSuburb(at, nearestFirst);
  if (!home) return { address: METRO.name, context: [], nearby: [] };

  const towns = nearestFirst.filter(({ isTown }) => isTown).slice(0, MAX_TOWNS);
  const neighbours = nearestFirst
    .slice(0, MAX_NEIGHBOURS)
    .filter((suburb) => distanceM(at, suburb.at) <= NEIGHBOUR_REACH_M);
  // Few know Audas Estate until they hear that it is in Somerset West.
  const isObscure = !home.isTown && !home.isNotable && home.outline.length === 0;
  const town = towns.find((each) => isObscure && distanceM(home.at, each.at) <= TOWN_IN_ADDRESS_M);
  const parts = town ? [home, town] : [home];
  return {
    address: parts.map(({ name }) => withoutBrackets(name)).join(", "),
    context: parts.flatMap(({ aliases }) => aliases),
    nearby: [...neighbours, ...towns].map(({ name }) => name),
  };
}

/** The smallest outline around the point, else the nearest suburb that may reach it. */
function homeSuburb(at: LngLat, nearestFirst: Suburb[]): Suburb | undefined {
  const major = nearestFirst.filter(({ isMinor }) => !isMinor);
  const containing = major.filter((suburb) => !suburb.isTown && suburbContains(suburb, at));
  if (containing.length > 0) {
    return leastBy(
      containing,
      ({ bounds: [west, south, east, north] }) => (east - west) * (north - south),
    );
  }
  const mayReach = (suburb: Suburb): boolean =>
    suburb.outline.length > 0
      ? suburbContains(suburb, at)
      : distanceM(at, suburb.at) <= NEIGHBOUR_REACH_M;
  return major.find(mayReach) ?? major[0];
}
