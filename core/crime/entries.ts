import { Refusal } from "../refusal";
import type { Period } from "../risk/period";
import { findCategory, type Category } from "./categories";
import { parsePeriod } from "./periods";
import { remember } from "./remember";
import { groupByPeriod } from "./rowPeriod";
import { columnOf, type Row, type Table } from "./table";
import { unfoldMonths } from "./unfoldMonths";
import { quote } from "./wording";

/** One cell that should hold a count, and what it counts. */
export interface Entry {
  row: Row;
  category: Category;
  cell: string;
}

/** Tables of any shape, seen as entries by period. Only the periods in use are ever listed. */
export interface Sheet {
  /** Those that have a figure anywhere. */
  periods: Period[];
  entriesIn(period: Period): Entry[];
  /** Headings that mention a year, yet name no period. */
  unreadHeadings: string[];
}

export function readSheet(tables: Table[]): Sheet {
  const sheets = tables.map(readShape);
  return {
    periods: sheets.flatMap((sheet) => sheet.periods),
    entriesIn: (period) => sheets.flatMap((sheet) => sheet.entriesIn(period)),
    unreadHeadings: sheets.flatMap((sheet) => sheet.unreadHeadings),
  };
}

function readShape(table: Table): Sheet {
  if (table.headings.some(findCategory)) return readColumnPerCategory(table);
  if (table.headings.some(parsePeriod)) return readColumnPerPeriod(table);
  return readRowPerCategory(unfoldMonths(table));
}

function readColumnPerCategory(table: Table): Sheet {
  const columns = columnsWith(table.headings, findCategory);
  return dateByRow(table, (row) =>
    columns.map(([index, category]) => ({ row, category, cell: row.cells[index] ?? "" })),
  );
}

function readRowPerCategory(table: Table): Sheet {
  const entriesAt = entryReader(table);
  const index = columnOf(table.headings, "count");
  if (index < 0) {
    throw new Refusal(
      "invalid",
      "No column holds the counts. Head it Count, or with its period, such as 2025/26.",
    );
  }
  return dateByRow(table, (row) => entriesAt(row, index));
}

function readColumnPerPeriod(table: Table): Sheet {
  const entriesAt = entryReader(table);
  const columns = columnsWith(table.headings, parsePeriod).filter(([index]) =>
    table.rows.some((row) => entriesAt(row, index)[0]?.cell.trim()),
  );
  return {
    periods: columns.map(([, period]) => period),
    entriesIn: (wanted) =>
      columns
        .filter(([, period]) => isSamePeriod(period, wanted))
        .flatMap(([index]) => table.rows.flatMap((row) => entriesAt(row, index))),
    unreadHeadings: table.headings.filter((text) => /\d\d/.test(text) && !parsePeriod(text)),
  };
}

function dateByRow(table: Table, entriesOf: (row: Row) => Entry[]): Sheet {
  const dated: { period: Period; rows: Row[] }[] = [];
  for (const { label, period, rows } of groupByPeriod(table)) {
    const counted = rows.find((row) => (period || row.station) && entriesOf(row).length > 0);
    if (!counted) continue;
    if (!period) {
      throw new Refusal(
        "invalid",
        `Row ${counted.number}: ${quote(label)} isn't a period of whole months, such as 2025/26 or 2026-04.`,
      );
    }
    dated.push({ period, rows });
  }
  return {
    periods: dated.map(({ period }) => period),
    entriesIn: (wanted) =>
      dated
        .filter(({ period }) => isSamePeriod(period, wanted))
        .flatMap(({ rows }) => rows.flatMap(entriesOf)),
    unreadHeadings: [],
  };
}

/** For a table with a row per category. A row of a category that isn't counted has no entry. */
function entryReader({ headings, rows }: Table): (row: Row, countColumn: number) => Entry[] {
  const categoryNamed = remember(findCategory);
  // Some files have a column of groups beside that of categories, so it is found by what it holds.
  const varieties = headings.map((_heading, index) => {
    const labels = new Set(rows.map(({ cells }) => cells[index] ?? ""));
    return [...labels].filter(findCategory).length;
  });
  const column = varieties.indexOf(Math.max(...varieties));
  if (varieties[column] === 0) {
    throw new Refusal("invalid", "The file names no crime category, such as Murder.");
  }
  return (row, countColumn) => {
    const category = categoryNamed(row.cells[column] ?? "");
    return category ? [{ row, category, cell: row.cells[countColumn] ?? "" }] : [];
  };
}

function columnsWith<Value>(
  headings: string[],
  read: (heading: string) => Value | undefined,
): [index: number, value: Value][] {
  return headings.flatMap((heading, index) => {
    const value = read(heading);
    return value ? [[index, value]] : [];
  });
}

function isSamePeriod(a: Period, b: Period): boolean {
  return a.first === b.first && a.last === b.last;
}
