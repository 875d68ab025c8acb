import type { Area } from "../geo/types";
import { openRoadGraph } from "../graph/roadGraph";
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
import { levelsInOrder } from "./costs/risk";
import { PLAIN_RULES } from "./costs/rules";
import { describeRoutes } from "./describe/route";
import { measureLandmarks } from "./search/landmarks";
import { LinkTable } from "./search/linkTable";
import { PathFinder, type SearchTools } from "./search/pathFinder";
import { TurnBans } from "./search/turnBans";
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
  const fitLevels = precinctLevels.every((level, i) => level === graph.landmarkLevels[i]);
  const tools: SearchTools = {
    bans: new TurnBans(graph),
    links: new LinkTable(graph.arcHead.length),
    landmarks: { costs: graph.landmarkCosts, fitLevels },
  };
  return {
    plan(input) {
      if (!isCovered(coverage, input.from) || !isCovered(coverage, input.to)) {
        throw new Refusal("outsideCoverage", COVERAGE_MESSAGE);
      }
      const trip = makeTrip(input);
      return planTrip(trip, new PathFinder(trip, tools));
    },
    tune() {
      if (tools.landmarks.fitLevels) return;
      tools.landmarks = { costs: measureLandmarks(graph, precinctLevels), fitLevels: true };
    },
  };
}

function planTrip(trip: Trip, finder: PathFinder): Plan {
  const search = searchFor(trip, finder);
  const plain = search(PLAIN_RULES);
  finder.focusOnObstacles(plain?.legs ?? []);
  const unzoned = topWithoutZones(trip, search);
  const pass = findPass(trip, search, trip.zones.items);
  if (!plain || !pass) throw noRouteRefusal(trip, plain);

  const chosen = withAlternative(search, pass.rules, shortlist(sweepLambdas(trip, search, pass)));
  return {
    routes: describeRoutes(trip, chosen, plain, pass.isFallback),
    zoneEffect: unzoned && zoneEffectOf(trip, chosen[0], unzoned),
    freewayOffer: findFreewayOffer(trip, search, pass.rules, {
      quickest: quickestOf(chosen),
      plain,
    }),
  };
}
