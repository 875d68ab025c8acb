import { nameFinder } from "./names";

const SPELLINGS = {
  station: [
    "Police station",
    "SAPS station",
    "Station name",
    "Police station name",
    "Station area",
    "Precinct",
    "Police precinct",
    "Place",
    "COMPNT_NM",
  ],
  province: ["Province name", "Prov"],
  /** SAPS's workbook says here whether a row is a station's, a district's or a province's. */
  compLevel: [],
  count: [
    "Counts",
    "Crime count",
    "Crimes",
    "Number of crimes",
    "Number of cases",
    "Cases",
    "Incidents",
    "Incidences",
    "Number",
    "Total",
    "Value",
  ],
  start: ["Period start", "Start date", "Date from", "From"],
  end: ["Period end", "End date", "Date to", "To"],
  month: ["Year month", "Month name"],
  quarter: ["Qtr", "Year quarter"],
  period: ["Date", "Reporting period", "Time period"],
  year: ["Calendar year", "Financial year", "Fiscal year", "Fin year", "FY"],
};

/** What a column holds. */
export type Role = keyof typeof SPELLINGS;

export const findRole = nameFinder<Role>(SPELLINGS);
