import { mainRoadAndLoop, planAcross, roadsOn } from "@/tests/support/roads";

const town = { ways: mainRoadAndLoop() };
const [freeFlowing] = planAcross(town).routes;
const middle = freeFlowing.stretches.find(({ fromM, toM }) => fromM < 2000 && toM > 2000);

function topRouteIn(slowdown, liveKmh = []) {
  const traffic = { slowdown: { freeway: 1, main: slowdown, local: 1 }, liveKmh: new Map(liveKmh) };
  return planAcross(town, { traffic }).routes[0];
}

test("a plan without traffic says so", () => {
  expect(freeFlowing.traffic).toBe("none");
});

test("typical traffic stretches the ETA", () => {
  expect(topRouteIn(1.5)).toMatchObject({
    traffic: "typical",
    durationS: expect.closeTo(1.5 * freeFlowing.durationS),
  });
});

test("a live speed on the route makes its ETA live", () => {
  expect(topRouteIn(1, [[middle.id, 45]]).traffic).toBe("live");
});

test("a live speed overrides the typical slowdown", () => {
  expect(topRouteIn(1.5, [[middle.id, 60]]).durationS).toBeLessThan(topRouteIn(1.5).durationS);
});

test("speeding drivers don't shorten the ETA", () => {
  expect(topRouteIn(1, [[middle.id, 140]]).durationS).toBeCloseTo(freeFlowing.durationS);
});

test("a jam is driven round", () => {
  expect(roadsOn(topRouteIn(1, [[middle.id, 8]]))).toContain("North Loop");
});

test("a jam that can't be driven round is marked on the route", () => {
  const traffic = {
    slowdown: { freeway: 1, main: 1, local: 1 },
    liveKmh: new Map([
      [1, 8],
      [2, 8],
    ]),
  };
  expect(planAcross({ ways: [town.ways[0]] }, { traffic }).routes[0].stretches).toMatchObject([
    { isSlow: true },
  ]);
});

test("live speeds elsewhere leave the ETA typical", () => {
  expect(topRouteIn(1, [[999, 8]]).traffic).toBe("typical");
});
