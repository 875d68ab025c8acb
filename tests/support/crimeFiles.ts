import { unparse } from "papaparse";
import { CATEGORIES } from "@/core/crime/categories";
import { PRECINCT_NAMES } from "@/core/crime/stations";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";

export type Rows = (string | number)[][];

export const STATIONS = [...PRECINCT_NAMES, "Makhaza"];

export function csvOf(rows: Rows, delimiter = ","): string {
  return unparse(rows, { delimiter, newline: "\n" });
}

/** A row for each station, category and ending; an ending is the rest of the row's cells. */
export function rowPerCategory(headings: string[], ...endings: Rows): Rows {
  const rows = STATIONS.flatMap((station) =>
    CATEGORIES.flatMap((category) => endings.map((ending) => [station, category, ...ending])),
  );
  return [["Station", "Category", ...headings], ...rows];
}

/** A file for 2025/26 with the published totals, apart from those given. */
export function fileWithTotals(changes: Record<string, number>, period = "2025/26"): string {
  const totals: Record<string, number> = { ...PUBLISHED_FIGURES.crimes, Makhaza: 0, ...changes };
  const rows = Object.entries(totals).map(([station, total]) => [
    station,
    period,
    ...CATEGORIES.map((category) => (category === "Common assault" ? total : 0)),
  ]);
  return csvOf([["Station", "Period", ...CATEGORIES], ...rows]);
}
