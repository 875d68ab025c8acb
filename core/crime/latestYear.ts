import { Refusal } from "../refusal";
import { describePeriod, yearEnding, type Month, type Period } from "../risk/period";

export interface LatestYear {
  year: Period;
  /** The file's periods that make up the year, with no gap or overlap. */
  parts: Period[];
}

/** A period that is still running would hold only some of its crimes, so it is left out. */
export function findLatestYear(periods: Period[], thisMonth: Month): LatestYear {
  const ended = periods.filter(({ last }) => last < thisMonth).sort((a, b) => b.last - a.last);
  const isSubtotal = (period: Period): boolean => periods.some((part) => holds(period, part));

  const latest = ended.find((period) => !isSubtotal(period));
  if (!latest) throw new Refusal("invalid", "The file has no figures for a period that has ended.");

  const year = yearEnding(latest.last);
  const parts = [latest];
  while (parts[0].first > year.first) {
    const earlier = ended.find(
      (period) => period.last === parts[0].first - 1 && !isSubtotal(period),
    );
    if (!earlier) break;
    parts.unshift(earlier);
  }
  if (parts[0].first !== year.first) {
    throw notAYear({ first: parts[0].first, last: year.last }, year);
  }
  return { year, parts };
}

function holds(whole: Period, part: Period): boolean {
  const isShorter = part.last - part.first < whole.last - whole.first;
  return isShorter && part.first >= whole.first && part.last <= whole.last;
}

function notAYear(covered: Period, year: Period): Refusal {
  const problem =
    covered.first > year.first ? "only, not 12 months" : "and can't be cut down to 12 months";
  return new Refusal(
    "invalid",
    `The file's latest figures cover ${describePeriod(covered)} ${problem}.`,
  );
}
