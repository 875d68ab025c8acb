import { Refusal } from "../refusal";
import type { Period } from "../risk/period";
import type { Role } from "./headings";
import { parseMonthInYear, parsePeriod, parseStartAndEnd } from "./periods";
import { columnOf, type Row, type Table } from "./table";

interface Dating {
  roles: Role[];
  read: (...cells: string[]) => Period | undefined;
}

/** The columns by which a row may be dated, the most exact first. */
const DATINGS: Dating[] = [
  { roles: ["start", "end"], read: parseStartAndEnd },
  { roles: ["month", "year"], read: parsePartOfYear },
  { roles: ["month"], read: parsePeriod },
  {
    roles: ["quarter", "year"],
    read: (quarter, year) => parsePartOfYear(quarter.replace(/^\s*\d\s*$/, "Q$&"), year),
  },
  { roles: ["quarter"], read: parsePeriod },
  { roles: ["period", "year"], read: parsePartOfYear },
  { roles: ["period"], read: parsePeriod },
  { roles: ["year"], read: parsePeriod },
];

export interface PeriodRows {
  label: string;
  /** Undefined when the label can't be read. */
  period: Period | undefined;
  rows: Row[];
}

export function groupByPeriod({ headings, rows }: Table): PeriodRows[] {
  const dating = DATINGS.find(({ roles }) => roles.every((role) => columnOf(headings, role) >= 0));
  if (!dating) {
    throw new Refusal(
      "invalid",
      "The file doesn't say which months it covers. Add a Period column, with values such as 2025/26.",
    );
  }
  const columns = dating.roles.map((role) => columnOf(headings, role));
  const groups = new Map<string, PeriodRows>();
  for (const row of rows) {
    const cells = columns.map((column) => row.cells[column] ?? "");
    const label = cells.join(", ");
    const group = groups.get(label);
    if (group) group.rows.push(row);
    else groups.set(label, { label, period: dating.read(...cells), rows: [row] });
  }
  return [...groups.values()];
}

function parsePartOfYear(part: string, year: string): Period | undefined {
  const isWholeYear = /^\s*(total|all)?\s*$/i.test(part);
  if (isWholeYear) return parsePeriod(year);
  return parsePeriod(part) ?? parseMonthInYear(part, year) ?? parsePeriod(`${part} ${year}`);
}
