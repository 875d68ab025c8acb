import * as fc from "fast-check";
import { MINUTE_MS } from "../time";
import { typicalSlowdown } from "./profile";

const slowdownAt = (localTime) => typicalSlowdown(Date.parse(`${localTime}+02:00`));
const anyTime = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

test("roads flow freely at night", () => {
  expect(slowdownAt("2026-10-06T02:00")).toEqual({ freeway: 1, main: 1, local: 1 });
});

test("the weekday rush hour falls in local time, and slows freeways most", () => {
  expect(slowdownAt("2026-10-06T07:30")).toEqual({ freeway: 1.7, main: 1.5, local: 1.2 });
});

test("Sunday has no morning rush", () => {
  expect(slowdownAt("2026-10-04T07:30").freeway).toBe(1);
});

test("leaving a minute later never changes the estimate by more than a percent", () => {
  const changesGently = (time) =>
    Math.abs(typicalSlowdown(time + MINUTE_MS).freeway - typicalSlowdown(time).freeway) < 0.01;
  fc.assert(fc.property(anyTime, changesGently), { seed: 1, numRuns: 2000 });
});
