import { aReport, SPOT } from "@/tests/support/reports";
import { boundsAround } from "../geo/bounds";
import { travel } from "../geo/measure";
import { clusterReports, frameFor } from "./clusters";

const east = (metres) => travel(SPOT, metres, 90);
const view = (radiusM, centre = SPOT) => ({ bounds: boundsAround(centre, radiusM), width: 390 });

function typesByPin(reports, radiusM) {
  const clusters = clusterReports(reports, frameFor(view(radiusM), null));
  return clusters.map((cluster) => cluster.reports.map(({ type }) => type));
}

const neighbours = [aReport({ type: "pothole" }), aReport({ type: "closure", at: east(200) })];

test("reports that would overlap share a pin, led by the most serious", () => {
  expect(typesByPin(neighbours, 5000)).toEqual([["closure", "pothole"]]);
});

test("zooming in parts them", () => {
  expect(typesByPin(neighbours, 300)).toHaveLength(2);
});

test("reports on the same spot share a pin however close the view", () => {
  expect(typesByPin([aReport(), aReport({ type: "hazard" })], 2)).toHaveLength(1);
});

test("a report far out of view gets no pin", () => {
  expect(typesByPin([aReport({ at: east(2000) })], 500)).toEqual([]);
});

test("a nudge of the camera keeps the frame", () => {
  const frame = frameFor(view(500), null);
  expect(frameFor(view(510, east(100)), frame)).toBe(frame);
});

test.each([
  ["panning away", view(500, east(400))],
  ["zooming in", view(150)],
])("%s makes a new frame", (_, next) => {
  const frame = frameFor(view(500), null);
  expect(frameFor(next, frame)).not.toBe(frame);
});
