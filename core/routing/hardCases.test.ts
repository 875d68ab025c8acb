// Cases that have broken other routers. Number 7 is in shapeLayer.test.ts, and 13 in steps.test.ts.
import {
  box,
  boxRing,
  circle,
  loop,
  mainRoadAndLoop,
  path,
  planAcross,
  plannerFor,
  reportAt,
  roadsOn,
  tripInput,
  way,
  zoneToAvoid,
} from "@/tests/support/roads";

const ways = mainRoadAndLoop();
const avoiding = (shape) => ({ avoidZones: [zoneToAvoid(shape)] });
const isDiverted = (shape) =>
  roadsOn(planAcross({ ways }, avoiding(shape)).routes[0]).includes("North Loop");

test("1. a thin zone across a long edge, with no vertex inside, blocks it", () => {
  expect(isDiverted(box([2000, -50], [2001, 50]))).toBe(true);
});

test.each([
  ["eastbound", [0, 0], [4000, 0]],
  ["westbound", [4000, 0], [0, 0]],
])("2. a zone over both carriageways diverts a trip %s", (_, from, to) => {
  const divided = [
    way("West End", path("0,0 500,0")),
    loop("Eastbound", 10, { oneway: "yes" }),
    loop("Westbound", -10, { oneway: "-1" }),
    way("East End", path("3500,0 4000,0")),
    loop("South Loop", -600),
  ];
  const { routes } = plannerFor({ ways: divided }).plan(
    tripInput(from, to, avoiding(circle([2000, 0], 100))),
  );
  expect(routes.map(({ via }) => via)).toEqual([["South Loop"]]);
});

test("3. a zone inside a U-bend blocks nothing", () => {
  const town = { ways: [way("Bend", path("0,0 1800,0 1800,900 2200,900 2200,0 4000,0"))] };
  expect(planAcross(town, avoiding(circle([2000, 500], 190))).routes[0].label).toBe("Clear");
});

test("3. a long thin zone beside the road blocks nothing", () => {
  expect(isDiverted(box([600, 3], [3400, 8]))).toBe(false);
});

test("4. clockwise, anticlockwise, open and closed rings give one route", () => {
  const closed = boxRing([1900, -100], [2100, 100]);
  const rings = [closed, [...closed].reverse(), closed.slice(1), closed.slice(1).reverse()];
  expect(rings.map((each) => isDiverted({ type: "Polygon", coordinates: [each] }))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test("5. every part of a multi-part zone counts", () => {
  const parts = [[boxRing([0, -900], [100, -800])], [boxRing([1900, -100], [2100, 100])]];
  expect(isDiverted({ type: "MultiPolygon", coordinates: parts })).toBe(true);
});

test("5. a road in a zone's hole does not count", () => {
  const rings = [boxRing([-900, -900], [4900, 900]), boxRing([-50, -50], [4050, 50])];
  const precincts = [{ name: "Ring", level: 3, shape: { type: "Polygon", coordinates: rings } }];
  expect(planAcross({ ways, precincts }).routes[0].label).toBe("Clear");
});

test.each(Array.from({ length: 24 }, (_, i) => i * 15))(
  "6. roads 5 m inside and outside a 2 km circle are told apart at %i°",
  (degrees) => {
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
    const labelAt = (radiusM) => {
      const [from, to] = [-500, 500].map((side) => [
        radiusM * sin + side * cos,
        radiusM * cos - side * sin,
      ]);
      return plannerFor({ ways: [way("Tangent", [from, to])] }).plan(
        tripInput(from, to, avoiding(circle([0, 0], 2000))),
      ).routes[0].label;
    };
    expect([labelAt(1995), labelAt(2005)]).toEqual(["Safest available", "Clear"]);
  },
);

test("8. every candidate obeys every exclusion", () => {
  const town = {
    ways: [
      ways[0],
      loop("Zoned", 200),
      loop("Closed", -200),
      loop("Incident", 400),
      loop("Open North", 600),
      loop("Open South", -650),
    ],
    precincts: [{ name: "Midtown", level: 3, shape: box([1900, -50], [2100, 50]) }],
  };
  const reports = [reportAt("closure", [2000, -200]), reportAt("incident", [2000, 400])];
  const { routes } = planAcross(town, { reports, ...avoiding(circle([2000, 200], 100)) });
  expect(routes.map((route) => roadsOn(route)[1])).toEqual(["Open North", "Open South"]);
});

test.each([
  ["between them blocks", 2000, true],
  ["behind them does not", 800, false],
  ["beyond them does not", 3200, false],
])("9. with both ends on one edge, a closure %s", (_, east, isBlocked) => {
  const input = tripInput([1000, 0], [3000, 0], { reports: [reportAt("closure", [east, 0])] });
  expect(roadsOn(plannerFor({ ways }).plan(input).routes[0]).includes("North Loop")).toBe(
    isBlocked,
  );
});

test("10. a trip wholly inside a large zone counts every metre", () => {
  const precincts = [{ name: "Everywhere", level: 2, shape: box([-9000, -9000], [9000, 9000]) }];
  expect(planAcross({ ways, precincts }).routes[0].metresByLevel[2]).toBeCloseTo(4000, 0);
});

test("11. a pin beside a cut-off island of road still gets a route", () => {
  const town = { ways: [...ways, way("Island", path("1900,-300 2100,-300"))] };
  expect(plannerFor(town).plan(tripInput([0, 0], [2000, -295])).routes[0].distanceM).toBeCloseTo(
    2000,
    0,
  );
});

test("12. only the driven part of the first and last edge counts", () => {
  const precincts = [{ name: "Everywhere", level: 1, shape: box([-9000, -9000], [9000, 9000]) }];
  const avoidZones = [
    zoneToAvoid(circle([100, 0], 100), "Behind"),
    zoneToAvoid(circle([3900, 0], 100), "Beyond"),
  ];
  expect(
    plannerFor({ ways, precincts }).plan(tripInput([300, 0], [3700, 0], { avoidZones })).routes[0],
  ).toMatchObject({
    label: "Reduced risk",
    distanceM: expect.closeTo(3400, 0),
    metresByLevel: { 1: expect.closeTo(3400, 0) },
  });
});
