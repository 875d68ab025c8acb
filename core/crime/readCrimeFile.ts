import { METRO } from "../metro/metro";
import { Refusal } from "../refusal";
import { describePeriod, monthAt, type Month, type Period } from "../risk/period";
import type { CrimeFigures } from "../risk/types";
import { listOf } from "../wording";
import { CATEGORIES } from "./categories";
import { readSheet, type Entry, type Sheet } from "./entries";
import { findLatestYear } from "./latestYear";
import { PRECINCT_NAMES, stationsOpenIn } from "./stations";
import { readTables } from "./table";
import { stationsIn, sum, tallyPrecincts } from "./tally";
import { describeYear, MOST_NAMED, quote } from "./wording";

export interface CrimeFile {
  figures: CrimeFigures;
  stationsMatched: number;
  /** What was left out, where the moderator might have expected it to count. */
  cautions: string[];
}

/** Each precinct's crimes in the file's latest 12 months. Any doubt is a `Refusal` that names it. */
export function readCrimeFile(csv: string, now: number): CrimeFile {
  const tables = readTables(csv);
  if (tables.length === 0) {
    throw new Refusal("invalid", `The file has no ${METRO.name} police station.`);
  }
  const sheet = readSheet(tables);
  const { year, parts } = findLatestYear(sheet.periods, monthAt(now));
  const entriesByPart = parts.map(sheet.entriesIn);
  const entries = entriesByPart.flat();
  requireNothingMissing(year, entries);

  const crimesByPart = parts.map((part, index) => tallyPrecincts(part, entriesByPart[index]));
  const totalOf = (name: string): number => sum(crimesByPart.map((crimes) => crimes[name]));
  // Publishers fill in zeros for the years before a station opened.
  const empty = PRECINCT_NAMES.filter((name) => totalOf(name) === 0);
  if (empty.length > 0) {
    throw wouldLookSafe(year, `Every figure for ${listOf(empty, MOST_NAMED)} is 0`);
  }

  const crimes = Object.fromEntries(PRECINCT_NAMES.map((name) => [name, totalOf(name)]));
  return {
    figures: { period: year, crimes },
    stationsMatched: stationsIn(entries).size,
    cautions: leftOut(sheet, monthAt(now)),
  };
}

function requireNothingMissing(year: Period, entries: Entry[]): void {
  const stations = stationsIn(entries);
  const categories = new Set(entries.map(({ category }) => category));
  const missing = [
    ...stationsOpenIn(year).filter((station) => !stations.has(station)),
    ...CATEGORIES.filter((category) => !categories.has(category)),
  ];
  if (missing.length === 0) return;
  throw wouldLookSafe(
    year,
    `${listOf(missing, MOST_NAMED)} ${missing.length === 1 ? "is" : "are"} missing`,
  );
}

function wouldLookSafe(year: Period, problem: string): Refusal {
  return new Refusal(
    "invalid",
    `${problem} in the file's latest 12 months, ${describeYear(year)}. That would make an area look safer than it is.`,
  );
}

function leftOut({ periods, unreadHeadings }: Sheet, thisMonth: Month): string[] {
  const running = periods.filter(({ last }) => last >= thisMonth).map(describePeriod);
  const cautions: string[] = [];
  if (running.length > 0) {
    cautions.push(`Left out as not yet over: ${listOf(running, MOST_NAMED)}.`);
  }
  if (unreadHeadings.length > 0) {
    cautions.push(
      `Left out as naming no period: ${listOf(unreadHeadings.map(quote), MOST_NAMED)}.`,
    );
  }
  return cautions;
}
