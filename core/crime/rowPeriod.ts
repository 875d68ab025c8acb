import type { Period } from "../risk/period";
import type { Role } from "./headings";
import { parseMonthInYear, parsePeriod, parseStartAndEnd } from "./periods";
import { remember } from "./remember";
import { columnOf } from "./table";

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

const BETWEEN_CELLS = " · ";

export interface RowPeriod {
  label: string;
  /** Undefined when the label can't be read. */
  period: Period | undefined;
}

/** Undefined when no column dates the rows. */
export function rowPeriodReader(headings: string[]): ((cells: string[]) => RowPeriod) | undefined {
  const dating = DATINGS.find(({ roles }) => roles.every((role) => columnOf(headings, role) >= 0));
  if (!dating) return undefined;
  const columns = dating.roles.map((role) => columnOf(headings, role));
  const read = remember((label) => ({ label, period: dating.read(...label.split(BETWEEN_CELLS)) }));
  return (cells) => read(columns.map((column) => cells[column]).join(BETWEEN_CELLS));
}

function parsePartOfYear(part: string, year: string): Period | undefined {
  const isWholeYear = /^\s*(total|all)?\s*$/i.test(part);
  if (isWholeYear) return parsePeriod(year);
  return parsePeriod(part) ?? parseMonthInYear(part, year) ?? parsePeriod(`${part} ${year}`);
}
