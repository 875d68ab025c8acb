import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { describeView } from "./wording";

const NOON = new Date(2026, 0, 1, 12).getTime();
const TRIP = {
  destination: { name: "Canal Walk" },
  arrivalInMs: 12 * MINUTE_MS,
  hasArrived: false,
};

const wordsFor = ({ ageMs = 0, trip = TRIP, sinceMs = 0 }) =>
  describeView({ position: { ageMs }, trip }, NOON, NOON + sinceMs);

test("a position is live for a minute", () => {
  expect(wordsFor({ ageMs: 59 * SECOND_MS }).age).toBe("Live · updated 59 s ago");
});

test("after a minute without an update the driver was last seen", () => {
  expect(wordsFor({ ageMs: MINUTE_MS }).age).toBe("Last seen 1 min ago");
});

test("a position goes on ageing while the viewer has no connection", () => {
  expect(wordsFor({ sinceMs: 3 * MINUTE_MS }).age).toBe("Last seen 3 min ago");
});

test("a drive shows its arrival time and the time left", () => {
  expect(wordsFor({})).toMatchObject({
    headline: "Arriving at 12:12",
    detail: "12 min to Canal Walk",
  });
});

test("there is no countdown for a driver who hasn't been seen", () => {
  expect(wordsFor({ ageMs: 2 * MINUTE_MS }).detail).toBe("On the way to Canal Walk");
});

test("a passed ETA is never called an arrival", () => {
  expect(wordsFor({ trip: { ...TRIP, arrivalInMs: -MINUTE_MS } }).headline).toBe(
    "Expected at 11:59",
  );
});
