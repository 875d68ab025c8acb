import { Query } from "firebase-admin/firestore";
import { deleteReport } from "@/core/api/reports";
import { restoreReport } from "@/core/reports/removal";
import { HOUR_MS, MINUTE_MS } from "@/core/time";
import { changeReport } from "@/functions/reports/documents";
import { readRoadReports } from "@/functions/reports/roadReports";
import { call, file, voteTimes } from "../support/reportFunctions";

const steeringIds = async () => (await readRoadReports()).map(({ id }) => id);

/** A report that routing has already read. */
async function knownReport(fields = {}) {
  const filing = await file(fields);
  expect(await steeringIds()).toEqual([filing.reportId]);
  return filing;
}

afterEach(() => jest.restoreAllMocks());

test("a new report counts from the very next request", async () => {
  await knownReport();
  const { reportId } = await file({ type: "closure" });
  expect(await steeringIds()).toContain(reportId);
});

test("a deleted report is gone from the very next request", async () => {
  const { reportId, author } = await knownReport();
  await call(deleteReport, { reportId }, author);
  expect(await steeringIds()).toEqual([]);
});

test("a report with three flags steers nothing until it is restored", async () => {
  const { reportId } = await knownReport();
  await voteTimes(3, "flag", reportId);
  expect(await steeringIds()).toEqual([]);
  await changeReport(reportId, (report) => restoreReport(report, Date.now()));
  expect(await steeringIds()).toEqual([reportId]);
});

test("a report stops steering at its expiry, though nothing is written", async () => {
  await knownReport({ createdAt: Date.now() - 4 * HOUR_MS + MINUTE_MS });
  jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + MINUTE_MS);
  expect(await steeringIds()).toEqual([]);
});

test("while nothing changes, a request runs no query and gets the same array", async () => {
  await knownReport();
  const query = jest.spyOn(Query.prototype, "get");
  expect(await readRoadReports()).toBe(await readRoadReports());
  expect(query).not.toHaveBeenCalled();
});

test("a failed read throws rather than answer from the old copy, and the next recovers", async () => {
  await knownReport();
  await file({ type: "closure" });
  jest.spyOn(Query.prototype, "get").mockRejectedValueOnce(new Error("unavailable"));
  await expect(readRoadReports()).rejects.toThrow("unavailable");
  expect(await steeringIds()).toHaveLength(2);
});
