import { describePeriod } from "../risk/period";
import { parsePeriod, parseStartAndEnd } from "./periods";

test.each(["2025/26", "2025/2026", "2025-2026", "FY2025-26", "2025–26", "X2025.2026"])(
  "%s is a financial year",
  (label) => {
    expect(describePeriod(parsePeriod(label))).toBe("April 2025 to March 2026");
  },
);

test.each([
  "2026Q2",
  "Q1 2026/27",
  "2026/27 1st quarter",
  "April to June 2026",
  "April 2026 to \nJune 2026",
  "Apr-26 - Jun-26",
  "2026-04-01 to 2026-06-30",
])("%j is a quarter", (label) => {
  expect(describePeriod(parsePeriod(label))).toBe("April 2026 to June 2026");
});

test.each([
  "2026-04",
  "202604",
  "2026M04",
  "Apr-26",
  "APRIL 2026",
  "2026-04-01",
  "2026-04-30T00:00:00Z",
  "2026/04/01 00:00",
  "01/04/2026",
  "4/1/2026",
  "4/1/26",
  "1st April 2026",
  "46113",
])("%s is a month", (label) => {
  expect(describePeriod(parsePeriod(label))).toBe("April 2026");
});

test.each([
  "",
  "Total",
  "April",
  "2026-04-15",
  "2023/26",
  "2025/26 %",
  "Change 2024/25 to 2025/26",
])("%j is no period", (label) => {
  expect(parsePeriod(label)).toBeUndefined();
});

test.each([
  ["01/07/2025", "30/06/2026"],
  ["7/1/2025", "6/30/2026"],
  ["July 2025", "June 2026"],
])("a period runs from %s to %s", (start, end) => {
  expect(describePeriod(parseStartAndEnd(start, end))).toBe("July 2025 to June 2026");
});

test("an end on the first of a month is unreadable, since that month may or may not count", () => {
  expect(parseStartAndEnd("2026-04-01", "2026-05-01")).toBeUndefined();
});
