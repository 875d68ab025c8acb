import { travel } from "../geo/measure";
import { METRO } from "../metro/metro";
import { HOUR_MS, MINUTE_MS } from "../time";
import { endOfShare, isNews } from "./rules";

const journey = {
  destination: { name: "Home", at: [18.4, -33.9] },
  etaAt: HOUR_MS,
  arrivedAt: null,
};
const sent = { at: METRO.centre, headingDeg: 0, journey };
const movedBy = (metres) => ({ ...sent, at: travel(sent.at, metres, 90) });
const withJourney = (changes) => ({ ...sent, journey: { ...journey, ...changes } });

test("a share ends five minutes after arrival", () => {
  expect(endOfShare(HOUR_MS, 10 * MINUTE_MS)).toBe(15 * MINUTE_MS);
});

test("arriving at the last moment doesn't lengthen a share", () => {
  expect(endOfShare(HOUR_MS, 59 * MINUTE_MS)).toBe(HOUR_MS);
});

test.each([
  ["driving on", movedBy(20)],
  ["arriving", withJourney({ arrivedAt: HOUR_MS })],
  ["a new destination", withJourney({ destination: { name: "Work", at: [18.5, -33.9] } })],
  ["an ETA that has slipped by two minutes", withJourney({ etaAt: HOUR_MS + 2 * MINUTE_MS })],
  ["ending the drive", { ...sent, journey: null }],
])("%s is news to the viewer", (_, current) => {
  expect(isNews(current, sent)).toBe(true);
});

test("the wander of a parked phone is no news", () => {
  expect(isNews(movedBy(8), sent)).toBe(false);
});
