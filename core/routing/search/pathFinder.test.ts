import * as fc from "fast-check";
import { outlineOf, spansInside } from "@/core/geo/clip";
import { arcLine, arcsAfter, nodePoint, openRoadGraph } from "@/core/graph/roadGraph";
import { levelsOf, roadsOf, tripInput, zoneToAvoid } from "@/tests/support/roads";
import { anyShape, anyTown } from "@/tests/support/roadsRandom";
import { PLAIN_RULES } from "../costs/rules";
import { standingCosts } from "../costs/standingCosts";
import { turnEffortS } from "../costs/tallies";
import { levelOf } from "../trip";
import { createEngine } from "./engine";

const anySearch = fc.noBias(
  fc.record({
    ends: fc.uniqueArray(fc.nat(150), { minLength: 2, maxLength: 2 }),
    shape: anyShape,
    caution: fc.constantFrom("ban", "lastResort"),
    lambda: fc.constantFrom(0, 40, 300, 900, 2500),
  }),
);

/** Every arc's cost, with bans found by testing each arc against the zone. */
function bruteForceCosts(trip, { shape, caution, lambda }) {
  const outline = outlineOf(shape);
  return standingCosts(trip.graph, trip.levels, lambda).map((cost, arc) => {
    const isBanned = caution === "ban" && levelOf(trip, arc) === 3;
    return isBanned || spansInside(outline, arcLine(trip.graph, arc)).length > 0 ? Infinity : cost;
  });
}

/** Dijkstra over arcs, with no heap, estimate, pruning or shortcut. */
function plainDijkstra(graph, arcCosts, [from, to]) {
  const open = new Map();
  const done = new Set();
  arcCosts.forEach((cost, arc) => graph.arcHead[arc ^ 1] === from && open.set(arc, cost));
  while (open.size > 0) {
    const [arc, cost] = [...open].reduce((best, next) => (next[1] < best[1] ? next : best));
    if (graph.arcHead[arc] === to || cost === Infinity) return cost;
    open.delete(arc);
    done.add(arc);
    for (const next of arcsAfter(graph, arc).filter((each) => !done.has(each))) {
      open.set(
        next,
        Math.min(open.get(next) ?? Infinity, cost + turnEffortS(graph, arc, next) + arcCosts[next]),
      );
    }
  }
  return Infinity;
}

function costOfPath(graph, arcCosts, legs) {
  const turnS = (i) => (i === 0 ? 0 : turnEffortS(graph, legs[i - 1].arc, legs[i].arc));
  return legs?.reduce((sum, { arc }, i) => sum + turnS(i) + arcCosts[arc], 0) ?? Infinity;
}

/** Thirty random searches in each of five random towns, each made by the finder and by Dijkstra. */
function randomSearches(highways, levelsFor = levelsOf) {
  return fc.sample(anyTown(highways), { seed: 3, numRuns: 5 }).flatMap((town, seed) => {
    const roads = roadsOf(town);
    const graph = openRoadGraph(roads);
    const engine = createEngine(roads, levelsFor(town));
    return fc.sample(anySearch, { seed, numRuns: 30 }).map((search) => {
      const { caution, lambda, ends, shape } = search;
      const [from, to] = ends.map((node) => nodePoint(graph, node));
      const zone = zoneToAvoid(shape);
      const finder = engine.finderFor(tripInput([0, 0], [0, 0], { from, to, avoidZones: [zone] }));
      const legs = finder.find({
        ...PLAIN_RULES,
        caution,
        lambda,
        zoneRates: new Map([[zone, Infinity]]),
      });
      const arcCosts = bruteForceCosts(finder.trip, search);
      return {
        graph,
        legs,
        found: costOfPath(graph, arcCosts, legs),
        best: plainDijkstra(graph, arcCosts, ends),
      };
    });
  });
}

const MAIN_ROADS = ["primary", "secondary"];
const onMainRoads = randomSearches(MAIN_ROADS);
const onAnyRoads = randomSearches([...MAIN_ROADS, "tertiary", "residential"]);
const differing = (searches, share) =>
  searches
    .filter(({ found, best }) => found !== best && !(Math.abs(found / best - 1) < share))
    .map(({ found, best }) => ({ found, best }));

test("the random searches include both open and blocked trips", () => {
  expect(new Set(onMainRoads.map(({ best }) => best < Infinity))).toEqual(new Set([true, false]));
});

test("on main roads, a path costs exactly what plain Dijkstra's does", () => {
  expect(differing(onMainRoads, 1e-5)).toEqual([]);
});

test("it still does at other risk levels than the graph was built with", () => {
  expect(
    differing(
      randomSearches(MAIN_ROADS, () => ({ "Level 1": 3, "Level 3": 1 })),
      1e-5,
    ),
  ).toEqual([]);
});

test("leaving out far-off side streets never loses the only way", () => {
  expect(onAnyRoads.map(({ found }) => found < Infinity)).toEqual(
    onAnyRoads.map(({ best }) => best < Infinity),
  );
});

test("leaving out far-off side streets costs under 1% on average", () => {
  const ratios = onAnyRoads.filter(({ legs }) => legs).map(({ found, best }) => found / best);
  expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.01);
});

test("every path is unbroken and keeps to one-ways", () => {
  const breaks = [...onMainRoads, ...onAnyRoads].flatMap(({ graph, legs }) =>
    (legs ?? []).filter(({ arc }, i) => i > 0 && !arcsAfter(graph, legs[i - 1].arc).includes(arc)),
  );
  expect(breaks).toEqual([]);
});
