import { parkedAt } from "@/tests/support/driveFixes";
import { driving, hazardAt, highRisk, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { guidanceFor, guide } from "@/tests/support/drives";
import { at, reportAt } from "@/tests/support/roads";
import { hazardsOn, newBlockages } from "./hazards";
import { hazardsAhead, highRiskAhead, nextStepIndex, remainingS } from "./outlook";
import { trackOf } from "./track";

const after = (metres, extra = {}) =>
  guide(routeThrough(ONE_TURN, extra), driving(ONE_TURN))[metres / 10];

test("a parked driver is first told which way to set off", () => {
  expect(nextStepIndex(guidanceFor(routeThrough(ONE_TURN), parkedAt(at(0, 0))))).toBe(0);
});

test("a driver already under way is shown the first turn", () => {
  expect(nextStepIndex(after(0))).toBe(1);
});

test("a turn stays up until its junction is behind the car", () => {
  expect([2990, 3010, 3020].map((metres) => nextStepIndex(after(metres)))).toEqual([1, 1, 2]);
});

test("the time left falls with the distance driven", () => {
  expect(remainingS(after(1500))).toBeCloseTo(250, 0);
});

test("a hazard shows from 2 km before it until it is passed", () => {
  const hazards = [hazardAt("pothole", 2505)];
  expect(
    [500, 510, 2500, 2510].map((metres) => hazardsAhead(after(metres, { hazards })).length),
  ).toEqual([0, 1, 1, 0]);
});

test("a level-3 zone is noticed before it is entered", () => {
  const crossings = [{ ...highRisk(200, 2000), level: 2 }, highRisk(2000, 2500)];
  expect(
    [100, 1500, 2100].map((metres) => highRiskAhead(after(metres, { crossings }))?.fromM),
  ).toEqual([undefined, 2000, undefined]);
});

test("a road that weaves along a zone's border gives one notice", () => {
  const crossings = [highRisk(1000, 1100), highRisk(1300, 1400)];
  expect(highRiskAhead(after(1200, { crossings }))).toBeUndefined();
});

test("a pothole in the next street is no hazard on the route", () => {
  const reports = [reportAt("pothole", [10, 500]), reportAt("pothole", [25, 700])];
  expect(hazardsOn(after(0).track, reports)).toEqual([
    { ...reports[0], alongM: expect.closeTo(500, 0) },
  ]);
});

test("a report that the route passes twice is a hazard both times", () => {
  const track = trackOf([at(0, 0), at(0, 400), at(0, 800), at(0, 0)]);
  expect(
    hazardsOn(track, [reportAt("hazard", [0, 400])]).map(({ alongM }) => Math.round(alongM)),
  ).toEqual([400, 1200]);
});

test("only closures and incidents that lie ahead and weren't planned for call for a detour", () => {
  const [behind, known, pothole, fresh] = [
    hazardAt("closure", 100),
    hazardAt("incident", 900),
    hazardAt("pothole", 950),
    hazardAt("closure", 2900),
  ];
  const guidance = {
    ...after(500, { hazards: [known] }),
    hazards: [behind, known, pothole, fresh],
  };
  expect(newBlockages(guidance)).toEqual([fresh]);
});
