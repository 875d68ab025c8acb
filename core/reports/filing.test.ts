import { aReport, newReport, SPOT } from "@/tests/support/reports";
import { travel } from "../geo/measure";
import { HOUR_MS, MINUTE_MS } from "../time";
import { createReport, findOriginal } from "./filing";

const NOW = Date.UTC(2026, 9, 1);

const reportAt = (metres, fields) =>
  aReport({ at: travel(SPOT, metres, 45), createdAt: NOW, ...fields });

test.each([
  ["incident", 4],
  ["closure", 12],
  ["hazard", 24],
  ["pothole", 720],
])("a new %s lasts %i hours from when it was made", (type, hours) => {
  const createdAt = NOW - HOUR_MS;
  expect(createReport(newReport({ type, createdAt }), NOW).expiresAt).toBe(
    createdAt + hours * HOUR_MS,
  );
});

test("a report dated in the future is refused", () => {
  expect(() => createReport(newReport({ createdAt: NOW + 3 * MINUTE_MS }), NOW)).toThrow(
    "in the future",
  );
});

test("a report from a slightly fast clock is dated now", () => {
  expect(createReport(newReport({ createdAt: NOW + MINUTE_MS }), NOW).createdAt).toBe(NOW);
});

test("a report older than its lifetime is refused", () => {
  expect(() => createReport(newReport({ createdAt: NOW - 4 * HOUR_MS }), NOW)).toThrow("too old");
});

test("a duplicate joins the nearest report within 50 m", () => {
  const nearest = reportAt(-20);
  expect(findOriginal(reportAt(0), [reportAt(45), nearest], NOW)).toBe(nearest);
});

test.each([
  ["51 m away", reportAt(51)],
  ["of another type", reportAt(0, { type: "pothole" })],
  ["past its expiry", reportAt(0, { expiresAt: NOW })],
  ["hidden by flags", reportAt(0, { status: "hidden" })],
])("a report %s takes no duplicates", (_, other) => {
  expect(findOriginal(reportAt(0), [other], NOW)).toBeUndefined();
});
