import { describePeriod, MONTH_NAMES, MONTHS_IN_YEAR, yearOf, type Period } from "../risk/period";

/** A longer list ends in "and 9 more". */
export const MOST_NAMED = 12;
const MOST_QUOTED_CHARACTERS = 40;

export function quote(cell: string): string {
  return `“${cell.trim().slice(0, MOST_QUOTED_CHARACTERS)}”`;
}

/** Gives a financial year its SAPS name too: "April 2025 to March 2026 (2025/26)". */
export function describeYear(year: Period): string {
  if (MONTH_NAMES[year.first % MONTHS_IN_YEAR] !== "April") return describePeriod(year);
  return `${describePeriod(year)} (${yearOf(year.first)}/${String(yearOf(year.last)).slice(2)})`;
}
