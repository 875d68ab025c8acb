import { parse } from "papaparse";
import { Refusal } from "../refusal";
import { listOf } from "../wording";
import { findRole, type Role } from "./headings";
import { simplifyName } from "./names";
import { remember } from "./remember";
import { findStation, isMetroProvince } from "./stations";
import { quote } from "./wording";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_TITLE_CHARACTERS = 100_000;
const MIN_COLUMNS = 3;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Null where the cell is blank. */
  station: string | null;
  cells: string[];
}

export interface Table {
  headings: string[];
  rows: Row[];
}

/** Gives a metro station's name, null for a blank, and undefined for anywhere else. */
type StationReader = (cells: string[]) => string | null | undefined;

/**
 * The file's tables, without the rows of districts and of stations elsewhere.
 * There are several when sheets were pasted one below another, each with its own headings.
 */
export function readTables(csv: string): Table[] {
  const text = csv.replace(/\r\n?/g, "\n");
  const tables: (Table & { stationOf: StationReader })[] = [];
  const earlierHeadings = new Set<string>();
  let number = 0;
  parse<string[]>(text, {
    delimiter: findSeparator(text),
    step: ({ data: cells, errors }) => {
      number += 1;
      if (errors.length > 0) {
        throw new Refusal("invalid", `Row ${number} has a quotation mark out of place.`);
      }
      if (!cells.some(isFilled)) return;
      if (startsTable(cells, earlierHeadings)) {
        cells.filter(hasLetters).forEach((heading) => earlierHeadings.add(heading));
        tables.push({ headings: cells, rows: [], stationOf: stationReader(cells) });
        return;
      }
      const table = tables.at(-1);
      const station = table?.stationOf(cells);
      if (station !== undefined) table?.rows.push({ number, station, cells });
    },
  });
  tables.forEach(requireAlignedCells);
  return tables.filter(({ rows }) => rows.some(({ station }) => station));
}

/** The index of the one column with that role, or -1. */
export function columnOf(headings: string[], role: Role): number {
  const matches = headings.filter((heading) => findRole(heading) === role);
  if (matches.length > 1) {
    const names = listOf(matches.map(quote));
    throw new Refusal("invalid", `The columns ${names} could each be the ${role}. Keep only one.`);
  }
  return headings.indexOf(matches[0]);
}

// Title rows mislead the parser's own guess, so the separator is the one that reveals the headings.
function findSeparator(text: string): string {
  const opening = text.slice(0, MAX_TITLE_CHARACTERS);
  const separator = SEPARATORS.find((delimiter) =>
    parse<string[]>(opening, { delimiter }).data.some(isHeadingRow),
  );
  if (separator) return separator;
  throw new Refusal(
    "invalid",
    "No row of headings has a Station column. Choose crime statistics saved as CSV (UTF-8).",
  );
}

// Every row of SAPS's workbook has the word "Station", so later headings must repeat two earlier ones.
function startsTable(cells: string[], earlier: Set<string>): boolean {
  const isLikeEarlier = earlier.size === 0 || cells.filter((cell) => earlier.has(cell)).length >= 2;
  return isLikeEarlier && isHeadingRow(cells);
}

function isHeadingRow(cells: string[]): boolean {
  const words = cells.filter((cell) => isFilled(cell) && !cell.includes("\0"));
  return words.length >= MIN_COLUMNS && words.some((cell) => findRole(cell) === "station");
}

function hasLetters(cell: string): boolean {
  return /[a-z]/i.test(cell);
}

function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

function stationReader(headings: string[]): StationReader {
  const stationColumn = columnOf(headings, "station");
  const provinceColumn = columnOf(headings, "province");
  const levelColumn = columnOf(headings, "compLevel");
  const stationNamed = remember((name) => (name.trim() === "" ? null : findStation(name)));
  const isHere = remember((province) => province.trim() === "" || isMetroProvince(province));
  const isStation = remember((level) => ["", "station"].includes(simplifyName(level)));

  return (cells) =>
    isHere(cells[provinceColumn] ?? "") && isStation(cells[levelColumn] ?? "")
      ? stationNamed(cells[stationColumn] ?? "")
      : undefined;
}

// An unquoted 1,234 would be read as 1, and would move every cell after it.
function requireAlignedCells({ headings, rows }: Table): void {
  const named = rows.filter(({ station }) => station !== null);
  const narrowest = named.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const wide = named.find(({ cells }) => cells.length > Math.max(headings.length, narrowest));
  if (!wide) return;
  throw new Refusal(
    "invalid",
    `Row ${wide.number} has more cells than there are headings. Look for a comma inside a number.`,
  );
}
