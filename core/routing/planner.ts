import type { Area } from "../geo/types";
import { openRoadGraph } from "../graph/roadGraph";
import { COVERAGE_MESSAGE, isCovered } from "../metro/coverage";
import { Refusal } from "../refusal";
import type { RiskLevels } from "../risk/types";
import { withAlternative } from "./choice/alternative";
import { assess, quickestOf, type Search } from "./choice/candidate";
import { findPass, noRouteRefusal, PLAIN_RULES } from "./choice/passes";
import { shortlist } from "./choice/shortlist";
import { sweepLambdas } from "./choice/sweep";
import { findFreewayOffer, findZoneEffect } from "./choice/whatIf";
import { levelsInOrder } from "./costs/risk";
import { describeRoutes } from "./describe/route";
import { PathFinder } from "./search/pathFinder";
import { createTripMaker, type Trip } from "./trip";
import type { Plan, Planner } from "./types";

export interface PlannerData {
  /** The road graph's file, which is used where it lies. */
  roads: Uint8Array;
  coverage: Area;
  levels: RiskLevels;
}

export function createPlanner({ roads, coverage, levels }: PlannerData): Planner {
  const graph = openRoadGraph(roads);
  const precinctLevels = levelsInOrder(graph.precincts, levels);
  const makeTrip = createTripMaker(graph, precinctLevels);
  const finder = new PathFinder(graph, precinctLevels);
  return {
    plan(input) {
      if (!isCovered(coverage, input.from) || !isCovered(coverage, input.to)) {
        throw new Refusal("outsideCoverage", COVERAGE_MESSAGE);
      }
      const trip = makeTrip(input);
      return planTrip(trip, (rules) => {
        const legs = finder.find(trip, rules);
        return legs && assess(trip, legs);
      });
    },
    tune: () => finder.tune(),
  };
}

function planTrip(trip: Trip, search: Search): Plan {
  const plain = search(PLAIN_RULES);
  const pass = findPass(trip, search, trip.zones.items);
  if (!plain || !pass) throw noRouteRefusal(trip, plain);

  const chosen = withAlternative(
    trip,
    search,
    pass.rules,
    shortlist(sweepLambdas(trip, search, pass)),
  );
  return {
    routes: describeRoutes(trip, chosen, plain, pass.isFallback),
    zoneEffect: findZoneEffect(trip, search, chosen[0]),
    freewayOffer: findFreewayOffer(trip, search, pass.rules, {
      quickest: quickestOf(chosen),
      plain,
    }),
  };
}
