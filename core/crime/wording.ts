import { describePeriod, MONTH_NAMES, MONTHS_IN_YEAR, yearOf, type Period } from "../risk/period";

const MOST_LISTED = 5;
const MOST_QUOTED_CHARACTERS = 40;

/** Such as "Langa, Nyanga and Delft". A long list ends in "and 9 more". */
export function listOf(names: string[]): string {
  const extra = names.length - MOST_LISTED;
  const items = extra > 1 ? [...names.slice(0, MOST_LISTED), `${extra} more`] : names;
  if (items.length === 1) return items[0];
  return `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;
}

export function quote(cell: string): string {
  return `“${cell.trim().slice(0, MOST_QUOTED_CHARACTERS)}”`;
}

/** Gives a financial year its SAPS name too: "April 2025 to March 2026 (2025/26)". */
export function describeYear(year: Period): string {
  if (MONTH_NAMES[year.first % MONTHS_IN_YEAR] !== "April") return describePeriod(year);
  return `${describePeriod(year)} (${yearOf(year.first)}/${String(yearOf(year.last)).slice(2)})`;
}
