/** Months since the start of year 0, so that months can be compared and counted. */
export type Month = number;

/** Whole months, both ends included. */
export interface Period {
  first: Month;
  last: Month;
}

export const MONTHS_IN_YEAR = 12;

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** January is 1. */
export function monthOf(year: number, monthOfYear: number): Month {
  return year * MONTHS_IN_YEAR + monthOfYear - 1;
}

export function yearEnding(last: Month): Period {
  return { first: last - MONTHS_IN_YEAR + 1, last };
}

export function monthAt(timeMs: number): Month {
  const date = new Date(timeMs);
  return monthOf(date.getUTCFullYear(), date.getUTCMonth() + 1);
}

export function yearOf(month: Month): number {
  return Math.floor(month / MONTHS_IN_YEAR);
}

/** Such as "2026-07-01". */
export function firstDayOf(month: Month): string {
  return `${yearOf(month)}-${String((month % MONTHS_IN_YEAR) + 1).padStart(2, "0")}-01`;
}

function describeMonth(month: Month): string {
  return `${MONTH_NAMES[month % MONTHS_IN_YEAR]} ${yearOf(month)}`;
}

/** Such as "July 2025 to June 2026". */
export function describePeriod({ first, last }: Period): string {
  return first === last
    ? describeMonth(first)
    : `${describeMonth(first)} to ${describeMonth(last)}`;
}
