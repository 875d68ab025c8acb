import { addDays } from "date-fns/addDays";
import { isFirstDayOfMonth } from "date-fns/isFirstDayOfMonth";
import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";
import { parse } from "date-fns/parse";
import { monthOf, type Month } from "../risk/period";

// Dates arrive here with single spaces for separators.
const MONTH_FORMATS = ["yyyy M", "M yyyy", "yyyyMM", "MMMM yyyy", "yyyy MMMM", "MMMM yy"];
const DAY_FORMATS = [
  "yyyy M d",
  "yyyyMMdd",
  "d M yyyy",
  "M d yyyy",
  "d MMMM yyyy",
  "MMMM d yyyy",
  "d M yy",
  "M d yy",
  "d MMMM yy",
];

const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;
/** Two-digit years are read as the nearest to this one. */
const MID_CENTURY = new Date(2040, 0, 1);
const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30);

/** Which days of a month may stand for it. */
const EDGES = {
  start: isFirstDayOfMonth,
  end: isLastDayOfMonth,
  either: (date: Date) => isFirstDayOfMonth(date) || isLastDayOfMonth(date),
};

/**
 * Figures cover whole months, so a date must be a month's first or last day.
 * That leaves only one way to read 01/07/2025 or 7/1/2025.
 */
export function parseMonth(text: string, edge: keyof typeof EDGES): Month | undefined {
  const date = /^\d{5}$/.test(text)
    ? [addDays(SPREADSHEET_DAY_ZERO, Number(text))].find((day) => EDGES[edge](day))
    : (readings(text, MONTH_FORMATS)[0] ??
      readings(text, DAY_FORMATS).find((day) => EDGES[edge](day)));
  return date && monthOf(date.getFullYear(), date.getMonth() + 1);
}

/** January is 0. */
export function parseMonthOfYear(text: string): number | undefined {
  return readings(text, ["M", "MMMM"])[0]?.getMonth();
}

function readings(text: string, formats: string[]): Date[] {
  return formats
    .map((format) => parse(text, format, MID_CENTURY))
    .filter((date) => date.getFullYear() >= EARLIEST_YEAR && date.getFullYear() <= LATEST_YEAR);
}
