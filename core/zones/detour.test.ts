import { at, circle, HOME, routeOf } from "@/tests/support/zones";
import { describeDetour } from "./detour";

const TRIP = { from: at(-900, 0), to: at(900, 0) };
const notice = (text) => ({ notices: [{ kind: "ownZone", text }] });

function textFor({ trip = TRIP, before = {}, after = {} }) {
  const routes = { withoutZone: routeOf(before), withZone: routeOf(after) };
  return describeDetour(circle(), { trip, ...routes }).text;
}

test("a detour is priced in minutes", () => {
  expect(textFor({ after: { distanceM: 8000, durationS: 850 } })).toBe(
    "The detour adds 4 min to your trip.",
  );
});

test("a quicker route is never priced below nothing", () => {
  expect(textFor({ after: { distanceM: 4000, durationS: 400 } })).toMatch("adds no time");
});

test("a detour into high-risk zones says so", () => {
  const after = { distanceM: 8000, metresByLevel: { 1: 0, 2: 0, 3: 900 } };
  expect(textFor({ after })).toMatch("high-risk zones");
});

test("a zone off the route changes nothing, even if the trip enters another zone", () => {
  expect(textFor({ before: notice("Home"), after: notice("Home") })).toMatch("doesn't change");
});

test("a trip with an end in the zone says which end", () => {
  expect(textFor({ trip: { ...TRIP, from: HOME } })).toMatch("starts inside");
  expect(textFor({ trip: { ...TRIP, to: HOME } })).toMatch("ends inside");
});

test("a zone over the only way is not called avoided", () => {
  expect(textFor({ after: notice("New zone") })).toMatch("no way around");
});
