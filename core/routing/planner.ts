import type { Area } from "../geo/types";
import { COVERAGE_MESSAGE, isCovered } from "../metro/coverage";
import { Refusal } from "../refusal";
import type { RiskLevels } from "../risk/types";
import { withAlternative } from "./choice/alternative";
import { quickestOf } from "./choice/candidate";
import { findPass, noRouteRefusal } from "./choice/passes";
import { shortlist } from "./choice/shortlist";
import { sweepLambdas } from "./choice/sweep";
import { searchFor } from "./choice/tripSearch";
import { findFreewayOffer, topWithoutZones, zoneEffectOf } from "./choice/whatIf";
import { PLAIN_RULES } from "./costs/rules";
import { describeRoutes } from "./describe/route";
import { createEngine } from "./search/engine";
import type { PathFinder } from "./search/pathFinder";
import type { Plan, Planner } from "./types";

export interface PlannerData {
  /** The road graph's file, which is used where it lies. */
  roads: Uint8Array;
  coverage: Area;
  levels: RiskLevels;
}

export function createPlanner({ roads, coverage, levels }: PlannerData): Planner {
  const engine = createEngine(roads, levels);
  return {
    plan(input) {
      if (!isCovered(coverage, input.from) || !isCovered(coverage, input.to)) {
        throw new Refusal("outsideCoverage", COVERAGE_MESSAGE);
      }
      return planTrip(engine.finderFor(input));
    },
    tune: engine.tune,
  };
}

function planTrip(finder: PathFinder): Plan {
  const { trip } = finder;
  const search = searchFor(finder);
  const plain = search(PLAIN_RULES);
  finder.focusOnObstacles(plain?.legs ?? []);
  const unzoned = topWithoutZones(trip, search);
  const pass = findPass(trip, search, trip.zones.items);
  if (!plain || !pass) throw noRouteRefusal(trip, search);

  const chosen = withAlternative(
    trip,
    search,
    pass.rules,
    shortlist(sweepLambdas(trip, search, pass)),
  );
  return {
    routes: describeRoutes(trip, chosen, plain, pass.isFallback),
    zoneEffect: unzoned && zoneEffectOf(trip, chosen[0], unzoned),
    freewayOffer: findFreewayOffer(trip, search, pass.rules, {
      quickest: quickestOf(chosen),
      plain,
    }),
  };
}
