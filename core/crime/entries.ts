import { Refusal } from "../refusal";
import type { Period } from "../risk/period";
import { findCategory, type Category } from "./categories";
import { parsePeriod } from "./periods";
import { remember } from "./remember";
import { rowPeriodReader } from "./rowPeriod";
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
  const categories = categoriesByRow(table);
  const index = columnOf(table.headings, "count");
  if (index < 0) {
    throw new Refusal(
      "invalid",
      "No column holds the counts. Head it Count, or with its period, such as 2025/26.",
    );
  }
  return dateByRow({ ...table, rows: [...categories.keys()] }, (row) => {
    const category = categories.get(row);
    return category ? [{ row, category, cell: row.cells[index] ?? "" }] : [];
  });
}

function readColumnPerPeriod(table: Table): Sheet {
  const rows = [...categoriesByRow(table)];
  const columns = columnsWith(table.headings, parsePeriod).filter(([index]) =>
    rows.some(([row]) => row.cells[index]?.trim()),
  );
  return {
    periods: columns.map(([, period]) => period),
    entriesIn: (wanted) =>
      columns
        .filter(([, period]) => isSamePeriod(period, wanted))
        .flatMap(([index]) =>
          rows.map(([row, category]) => ({ row, category, cell: row.cells[index] ?? "" })),
        ),
    unreadHeadings: table.headings.filter((text) => /\d\d/.test(text) && !parsePeriod(text)),
  };
}

function dateByRow({ headings, rows }: Table, entriesOf: (row: Row) => Entry[]): Sheet {
  const periodOf = rowPeriodReader(headings);
  if (!periodOf) {
    throw new Refusal(
      "invalid",
      "The file doesn't say which months it covers. Add a Period column, with values such as 2025/26.",
    );
  }
  const dated = rows.flatMap((row) => {
    const { label, period } = periodOf(row.cells);
    if (period) return { row, period };
    if (row.station === null) return [];
    throw new Refusal(
      "invalid",
      `Row ${row.number}: ${quote(label)} isn't a period of whole months, such as 2025/26 or 2026-04.`,
    );
  });
  return {
    periods: [...new Set(dated.map(({ period }) => period))],
    entriesIn: (wanted) =>
      dated
        .filter(({ period }) => isSamePeriod(period, wanted))
        .flatMap(({ row }) => entriesOf(row)),
    unreadHeadings: [],
  };
}

// Some files have a column of groups beside that of categories, so it is found by what it holds.
function categoriesByRow({ headings, rows }: Table): Map<Row, Category> {
  const categoryNamed = remember(findCategory);
  const categoriesIn = (index: number): Map<Row, Category> => {
    const categories = new Map<Row, Category>();
    for (const row of rows) {
      const category = categoryNamed(row.cells[index] ?? "");
      if (category) categories.set(row, category);
    }
    return categories;
  };
  const fullest = headings
    .map((_heading, index) => categoriesIn(index))
    .reduce((best, next) => (variety(next) > variety(best) ? next : best));
  if (fullest.size > 0) return fullest;
  throw new Refusal(
    "invalid",
    "The file names no crime category, such as Murder or Common assault.",
  );
}

function variety(categories: Map<Row, Category>): number {
  return new Set(categories.values()).size;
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
