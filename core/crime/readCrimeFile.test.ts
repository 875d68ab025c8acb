import { csvOf, rowPerCategory, STATIONS } from "@/tests/support/crimeFiles";
import { describePeriod, MONTH_NAMES } from "../risk/period";
import { CATEGORIES } from "./categories";
import { readCrimeFile } from "./readCrimeFile";

const NOW = Date.UTC(2026, 9, 1);
const MONTHS_OF_2025 = MONTH_NAMES.map((name) => `${name} 2025`);
const A_YEAR_OF_ONES = Array(12).fill(1);

const read = (file) => readCrimeFile(typeof file === "string" ? file : csvOf(file), NOW);
const langaIn = (file) => read(file).figures.crimes.Langa;
const periodOf = (file) => describePeriod(read(file).figures.period);

/** Ten crimes in each of the twelve categories, so 120 a station. */
const plainFile = () => rowPerCategory(["Period", "Count"], ["2025/26", 10]);
const isLangaMurder = (row) => row[0] === "Langa" && row[1] === "Murder";
const withLangaMurders = (count) =>
  plainFile().map((row) => (isLangaMurder(row) ? row.with(3, count) : row));

describe("shapes", () => {
  test("a row per category is summed", () => {
    expect(langaIn(plainFile())).toBe(120);
  });

  test("a column per category is summed for the latest year", () => {
    const rowsFor = (year, count) => STATIONS.map((name) => [year, name, ...Array(12).fill(count)]);
    const headings = ["year", "station", ...CATEGORIES];
    expect(langaIn([headings, ...rowsFor("2025/2026", 2), ...rowsFor("2024/2025", 9)])).toBe(24);
  });

  test("a column per year gives the latest, whatever their order", () => {
    expect(langaIn(rowPerCategory(["2025-2026", "2024-2025"], [2, 9]))).toBe(24);
  });

  test("a row per quarter gives the latest four", () => {
    const quarters = ["2025Q2", "2025Q3", "2025Q4", "2026Q1", "2026Q2"].map((name) => [name, 1]);
    const file = rowPerCategory(["date", "Incidences"], ...quarters);
    expect([periodOf(file), langaIn(file)]).toEqual(["July 2025 to June 2026", 48]);
  });

  test("January of a financial year falls in its second calendar year", () => {
    const months = MONTH_NAMES.map((name) => ["2025/26", name, 1]);
    const file = rowPerCategory(["Financial year", "Month", "Count"], ...months);
    expect([periodOf(file), langaIn(file)]).toEqual(["April 2025 to March 2026", 144]);
  });

  test("a row per year with a column per month reaches back into last year", () => {
    const file = rowPerCategory(
      ["Year", ...MONTH_NAMES, "Total"],
      [2025, ...A_YEAR_OF_ONES, 12],
      [2026, 2, 2, ...Array(10).fill(""), 4],
    );
    expect([periodOf(file), langaIn(file)]).toEqual(["March 2025 to February 2026", 168]);
  });

  test("four quarterly sheets pasted one below another make a year", () => {
    const quarters = ["Jul-Sep 2025", "Oct-Dec 2025", "Jan-Mar 2026", "Apr-Jun 2026"];
    expect(langaIn(quarters.flatMap((quarter) => rowPerCategory([quarter], [1])))).toBe(48);
  });
});

describe("what is counted", () => {
  test("subtotals and parts of categories add nothing", () => {
    const others = ["Contact crime (Crimes against the person)", "Carjacking", "Rape", "Total"];
    const extra = others.map((category) => ["Langa", category, "2025/26", 70]);
    expect(langaIn([...plainFile(), ...extra])).toBe(120);
  });

  test("totals for a quarter or a year add nothing to their months", () => {
    const headings = [...MONTHS_OF_2025, "October 2025 to \nDecember 2025", "2025"];
    expect(langaIn(rowPerCategory(headings, [...A_YEAR_OF_ONES, 3, 12]))).toBe(144);
  });

  test("Makhaza counts under Harare", () => {
    expect(read(plainFile()).figures.crimes.Harare).toBe(240);
  });

  test("Makhaza isn't expected before it opened", () => {
    const file = rowPerCategory(["2022/23"], [10]).filter(([station]) => station !== "Makhaza");
    expect(read(file).stationsMatched).toBe(62);
  });

  test("a repeated row counts once", () => {
    expect(langaIn([...plainFile(), ["Langa", "Murder", "2025/26", 10]])).toBe(120);
  });

  test("a station of the same name in another province is passed over", () => {
    const file = rowPerCategory(["Province", "2025/26"], ["Western Cape", 10], ["Limpopo", 3]);
    expect(langaIn(file)).toBe(120);
  });

  test("a cluster named after a station is passed over", () => {
    const file = rowPerCategory(["Comp level", "2025/26"], ["Station", 10], ["Cluster", 80]);
    expect(langaIn(file)).toBe(120);
  });

  test("a row isn't taken for headings because a count equals one", () => {
    expect(langaIn(rowPerCategory(["Comp level", "2025"], ["Station", 2025]))).toBe(12 * 2025);
  });

  test("a year that is still running is left out, with a caution", () => {
    const { figures, cautions } = read(rowPerCategory(["2025/26", "2026/27"], [10, 2]));
    expect(figures.crimes.Langa).toBe(120);
    expect(cautions).toEqual(["Left out as not yet over: April 2026 to March 2027."]);
  });

  test("a column that looks dated but can't be read is pointed out", () => {
    const { cautions } = read(rowPerCategory(["2024/25", "2025/26 so far"], [10, 2]));
    expect(cautions).toEqual(["Left out as naming no period: “2025/26 so far”."]);
  });

  test("an empty column for a coming period is passed over", () => {
    expect(langaIn(rowPerCategory(["2024/25", "2025/26"], [10, ""]))).toBe(120);
  });
});

test.each([
  ["semicolons", csvOf(plainFile(), ";")],
  ["tabs", csvOf(plainFile(), "\t")],
  ["a byte-order mark", `\uFEFF${csvOf(plainFile())}`],
  ["mixed line ends", csvOf(plainFile()).replace("\n", "\r\n")],
  ["capitals", csvOf(plainFile()).toUpperCase()],
  ["titles with commas above semicolons", `Crime, by station, 2026\n\n${csvOf(plainFile(), ";")}`],
  ["short category names", csvOf(plainFile()).replace(/Assault with[^,]*/g, "assault_gbh")],
  ["longer station names", csvOf(plainFile()).replaceAll("Langa", "Langa SAPS")],
])("a file saved with %s reads the same", (_change, csv) => {
  expect(read(csv)).toEqual(read(plainFile()));
});

describe("refusals", () => {
  test.each(["Samora Machel", "Makhaza", "Common robbery"])("a missing %s is named", (name) => {
    const file = plainFile().filter((row) => !row.includes(name));
    expect(() => read(file)).toThrow(new RegExp(`^${name} is missing.*2025/26`));
  });

  test("a category missing at one station names both", () => {
    const file = plainFile().filter((row) => !isLangaMurder(row));
    expect(() => read(file)).toThrow("Langa has no figure for Murder");
  });

  test("a station with nothing but zeros is named", () => {
    const file = plainFile().map((row) => (row[0] === "Langa" ? row.with(3, 0) : row));
    expect(() => read(file)).toThrow("Every figure for Langa is 0");
  });

  test("a month filled in with zeros is named", () => {
    const file = rowPerCategory(MONTHS_OF_2025, A_YEAR_OF_ONES.with(11, 0));
    expect(() => read(file)).toThrow("Every figure for December 2025 is 0");
  });

  test("a blank count names its row", () => {
    expect(() => read(withLangaMurders(""))).toThrow(/^Row \d+: Murder at Langa is blank/);
  });

  test("rows that disagree are both named", () => {
    const file = [...plainFile(), ["Athlone", "Murder", "2025/26", 3]];
    expect(() => read(file)).toThrow(`10 in row 2 and 3 in row ${file.length}`);
  });

  test("an unquoted thousands comma isn't read as a smaller number", () => {
    const csv = csvOf(withLangaMurders(1234)).replace("1234", "1,234");
    expect(() => read(csv)).toThrow("more cells than there are headings");
  });

  test("an unclosed quotation mark doesn't swallow the rows below it", () => {
    expect(() => read(csvOf(plainFile()).replace("Langa", '"Langa'))).toThrow("quotation mark");
  });

  test("the same quarter of four years is not a year", () => {
    const quarters = [2023, 2024, 2025, 2026].map((year) => `April to June ${year}`);
    expect(() => read(rowPerCategory(quarters, [1, 1, 1, 1]))).toThrow(
      "April 2026 to June 2026 only, not 12 months",
    );
  });

  test("two years in one figure can't be split", () => {
    const file = rowPerCategory(["From", "To", "Count"], ["2024-07-01", "2026-06-30", 1]);
    expect(() => read(file)).toThrow("can't be cut down to 12 months");
  });

  test("merged station cells don't leave an older year to be read", () => {
    const rows = STATIONS.flatMap((station) => [
      [station, "2024/25", ...A_YEAR_OF_ONES],
      ["", "2025/26", ...A_YEAR_OF_ONES],
    ]);
    expect(() => read([["Station", "Year", ...CATEGORIES], ...rows])).toThrow("are missing");
  });

  test("two columns that could be the count are named", () => {
    const file = rowPerCategory(["Period", "Count", "Total"], ["2025/26", 1, 12]);
    expect(() => read(file)).toThrow("“Count” and “Total” could each be the count");
  });

  test("a period that can't be read names its row", () => {
    const file = rowPerCategory(["Period", "Count"], ["last winter", 1]);
    expect(() => read(file)).toThrow("Row 2: “last winter” isn't a period");
  });

  test("a file with no dates is asked for them", () => {
    expect(() => read(rowPerCategory(["Count"], [1]))).toThrow("doesn't say which months");
  });

  test("another province's file has no metro station", () => {
    expect(() => read("Station,Category,2025/26\nAmalia,Murder,1")).toThrow("no Cape Town");
  });

  test("a file that isn't a table asks for CSV", () => {
    expect(() => read("PK\u0003\u0004")).toThrow("saved as CSV");
  });
});
