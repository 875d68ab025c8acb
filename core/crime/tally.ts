import { Refusal } from "../refusal";
import { describePeriod, type Period } from "../risk/period";
import type { CrimeFigures } from "../risk/types";
import { listOf } from "../wording";
import { CATEGORIES, type Category } from "./categories";
import { parseCount } from "./counts";
import type { Entry } from "./entries";
import { PRECINCT_NAMES, precinctOf, stationsOpenIn } from "./stations";
import { quote } from "./wording";

/** Each precinct's crimes in one of the file's periods. */
export function tallyPrecincts(period: Period, entries: Entry[]): CrimeFigures["crimes"] {
  const crimes = Object.fromEntries(PRECINCT_NAMES.map((name) => [name, 0]));
  for (const station of new Set([...stationsOpenIn(period), ...stationsIn(entries)])) {
    const own = entries.filter(({ row }) => row.station === station);
    crimes[precinctOf(station)] += tallyStation(station, period, own);
  }
  if (sum(Object.values(crimes)) > 0) return crimes;
  throw new Refusal(
    "invalid",
    `Every figure for ${describePeriod(period)} is 0. Remove that period if it has no figures yet.`,
  );
}

export function stationsIn(entries: Entry[]): Set<string> {
  return new Set(entries.map(({ row }) => row.station).filter((station) => station !== null));
}

export function sum(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

/** A repeated row counts once, if its copies agree. */
function tallyStation(station: string, period: Period, entries: Entry[]): number {
  const firstEntries = new Map<Category, Entry>();
  for (const entry of entries) {
    const first = firstEntries.get(entry.category) ?? entry;
    if (countOf(first) !== countOf(entry)) throw disagreement(first, entry, period);
    firstEntries.set(entry.category, first);
  }

  const missing = CATEGORIES.filter((category) => !firstEntries.has(category));
  if (missing.length > 0) {
    throw new Refusal(
      "invalid",
      `${station} has no figure for ${listOf(missing)} in ${describePeriod(period)}. Give 0 where there were none.`,
    );
  }
  return sum([...firstEntries.values()].map(countOf));
}

function countOf({ row, category, cell }: Entry): number {
  const count = parseCount(cell);
  if (count !== undefined) return count;
  const found = cell.trim() === "" ? "is blank" : `is ${quote(cell)}`;
  throw new Refusal(
    "invalid",
    `Row ${row.number}: ${category} at ${row.station} ${found}. Give the number of crimes, or 0 where there were none.`,
  );
}

function disagreement(first: Entry, second: Entry, period: Period): Refusal {
  const figures = [first, second].map((entry) => `${countOf(entry)} in row ${entry.row.number}`);
  return new Refusal(
    "invalid",
    `${first.row.station} has two figures for ${first.category} in ${describePeriod(period)}: ${listOf(figures)}. Keep only one.`,
  );
}
