import { equalPrecincts } from "@/tests/support/riskPrecincts";
import { levelsFrom, publishedLevels } from "./levels";
import { PUBLISHED_FIGURES } from "./publishedFigures";

function levelsForTotals(totals) {
  const precincts = totals.map((_total, index) => ({ name: String(index), areaKm2: 1 }));
  return levelsFrom(precincts, { period: PUBLISHED_FIGURES.period, crimes: { ...totals } });
}

test("62 precincts give 12 at level 1, 8 at level 2 and 5 at level 3", () => {
  const levels = Object.values(publishedLevels(equalPrecincts()));
  const countAt = (level) => levels.filter((each) => each === level).length;
  expect([1, 2, 3].map(countAt)).toEqual([12, 8, 5]);
});

test("a score must be above a percentile, not on it", () => {
  const levels = levelsForTotals(Array.from({ length: 101 }, (_, total) => total));
  const aroundEachPercentile = [60, 61, 80, 81, 93, 94].map((total) => levels[total]);
  expect(aroundEachPercentile).toEqual([undefined, 1, 1, 2, 2, 3]);
});

test("precincts that all score the same have no level", () => {
  expect(levelsForTotals([5, 5, 5, 5])).toEqual({});
});

test("a small precinct outranks larger ones that have more crime", () => {
  const precincts = equalPrecincts().map((precinct) =>
    precinct.name === "Camps Bay" ? { ...precinct, areaKm2: 0.01 } : precinct,
  );
  expect(publishedLevels(precincts)["Camps Bay"]).toBe(3);
});
