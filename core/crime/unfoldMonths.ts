import { yearEnding } from "../risk/period";
import { findRole } from "./headings";
import { parsePeriod } from "./periods";
import type { Table } from "./table";

const ANY_YEAR = 2000;
const MIN_PARTS = 3;

/**
 * A table with a row per year and columns such as "Jan" or "Q1" becomes one with a row for each of
 * those. Its Total column is dropped, since that may cover only the year so far.
 */
export function unfoldMonths(table: Table): Table {
  const indexes = table.headings.map((_heading, index) => index);
  const parts = indexes.filter((index) => namesPartOfYear(table.headings[index]));
  if (parts.length < MIN_PARTS) return table;

  const kept = indexes.filter((i) => !parts.includes(i) && findRole(table.headings[i]) !== "count");
  const keep = (cells: string[]): string[] => kept.map((index) => cells[index]);
  return {
    headings: [...keep(table.headings), "Month", "Count"],
    rows: table.rows.flatMap((row) =>
      parts
        .filter((index) => row.cells[index]?.trim())
        .map((i) => ({ ...row, cells: [...keep(row.cells), table.headings[i], row.cells[i]] })),
    ),
  };
}

function namesPartOfYear(heading: string): boolean {
  const period = parsePeriod(`${heading} ${ANY_YEAR}`);
  return period !== undefined && period.first > yearEnding(period.last).first;
}
