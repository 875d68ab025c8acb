import { monthOf, MONTHS_IN_YEAR, yearEnding, type Month, type Period } from "../risk/period";
import { parseMonth, parseMonthOfYear } from "./dates";

const MONTHS_IN_QUARTER = 3;
/** SAPS's financial year ends in March. */
const MARCH = 3;

/** Reads labels such as "2025/26", "Q1 2026/27", "2026-04-01" and "April to June 2026". */
export function parsePeriod(label: string): Period | undefined {
  const text = toWords(label);
  return parseYear(text) ?? parseQuarter(text) ?? parseOneMonth(text) ?? parseRange(text);
}

export function parseStartAndEnd(start: string, end: string): Period | undefined {
  return between(parseMonth(toWords(start), "start"), parseMonth(toWords(end), "end"));
}

/** Reads a month such as "January" or "1" within a year such as "2026" or "2025/26". */
export function parseMonthInYear(monthLabel: string, yearLabel: string): Period | undefined {
  const year = parseYear(toWords(yearLabel));
  const month = year && latestMonthNamed(toWords(monthLabel), year.last);
  return between(month, month);
}

function toWords(label: string): string {
  return label
    .toLowerCase()
    .replace(/[t ](0?0:00|23:59)[\d:.]*z?\s*$/, "")
    .replace(/(\d)(st|nd|rd|th) quarter/, "q$1")
    .replace(/[a-z]+/g, " $& ")
    .replace(/\b(fy|financial|year|total|to|st|nd|rd|th|m|x)\b/g, "")
    .replace(/\b(quarter|qtr)\b/, "q")
    .replace(/\bsept\b/, "sep")
    .replace(/[^a-z0-9%]+/g, " ")
    .trim();
}

function parseYear(text: string): Period | undefined {
  const [, start, end] = /^((?:19|20|21)\d\d)(?: (\d\d|\d{4}))?$/.exec(text) ?? [];
  if (!start) return undefined;
  if (!end) return yearEnding(monthOf(Number(start), MONTHS_IN_YEAR));
  const nextYear = Number(start) + 1;
  return String(nextYear).endsWith(end) ? yearEnding(monthOf(nextYear, MARCH)) : undefined;
}

function parseQuarter(text: string): Period | undefined {
  const quarter = /\bq ([1-4])\b/.exec(text);
  const year = quarter && parseYear(text.replace(quarter[0], "").trim());
  if (!year) return undefined;
  const first = year.first + (Number(quarter[1]) - 1) * MONTHS_IN_QUARTER;
  return { first, last: first + MONTHS_IN_QUARTER - 1 };
}

function parseOneMonth(text: string): Period | undefined {
  const month = parseMonth(text, "either");
  return between(month, month);
}

// A dash joins both a date's parts and a range's ends, so every place to split is tried.
function parseRange(text: string): Period | undefined {
  const words = text.split(" ");
  for (const split of [1, 2, 3]) {
    const start = words.slice(0, split).join(" ");
    const last = parseMonth(words.slice(split).join(" "), "end");
    const range = last && between(parseMonth(start, "start") ?? startByName(start, last), last);
    if (range) return range;
  }
  return undefined;
}

function startByName(start: string, last: Month): Month | undefined {
  return /^[a-z]+$/.test(start) ? latestMonthNamed(start, last) : undefined;
}

function latestMonthNamed(name: string, upTo: Month): Month | undefined {
  const monthOfYear = parseMonthOfYear(name);
  return monthOfYear === undefined ? undefined : upTo - ((upTo - monthOfYear) % MONTHS_IN_YEAR);
}

function between(first: Month | undefined, last: Month | undefined): Period | undefined {
  return first && last && first <= last ? { first, last } : undefined;
}
