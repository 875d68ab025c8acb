import {
  box,
  circle,
  loop,
  path,
  planAcross,
  plannerFor,
  reportAt,
  tripInput,
  way,
  zoneToAvoid,
} from "@/tests/support/roads";

/** The N2 runs through a kilometre of level 3, and Farm Road bows out this far to miss it. */
function townWithDetour(outM) {
  return {
    ways: [
      way("West End", path("0,0 500,0")),
      way("", path("500,0 2000,0 3500,0"), { highway: "motorway", ref: "N2", oneway: "no" }),
      way("East End", path("3500,0 4000,0")),
      loop("Farm Road", outM),
    ],
    precincts: [{ name: "Midtown", level: 3, shape: box([1500, -900], [2500, 100]) }],
  };
}

const town = townWithDetour(3000);
const ON = { stayOnFreeways: true };

test("a freeway in level 3 is closed by default", () => {
  expect(planAcross(town).routes.map(({ via }) => via)).toEqual([["Farm Road"]]);
});

test("the switch is offered with the time it saves and the freeway in high-risk zones", () => {
  const { routes, freewayOffer } = planAcross(town);
  expect(freewayOffer).toEqual({
    savedS: routes[0].durationS - planAcross(town, ON).routes[0].durationS,
    highRiskM: expect.closeTo(1000, 0),
  });
});

test("the switch is not offered to save less than five minutes", () => {
  expect(planAcross(townWithDetour(600)).freewayOffer).toBeNull();
});

test("with the switch on, zones along a freeway cost nothing", () => {
  const [route] = planAcross(town, ON).routes;
  expect(route).toMatchObject({ via: ["N2"], cost: route.durationS });
});

test("with the switch on, the card still counts the zone and is never Clear", () => {
  expect(planAcross(town, ON).routes[0]).toMatchObject({
    label: "Reduced risk",
    crossings: [{ stationArea: "Midtown" }],
    notices: [{ kind: "freeway", text: "1.0 km of freeway in high-risk zones." }],
  });
});

test.each([
  ["a closure", { reports: [reportAt("closure", [1000, 0])] }],
  ["an incident", { reports: [reportAt("incident", [1000, 0])] }],
  ["the driver's zone", { avoidZones: [zoneToAvoid(circle([1000, 0], 100))] }],
])("with the switch on, %s still closes the freeway, and level 3 its streets", (_, obstacle) => {
  const withStreet = { ...town, ways: [...town.ways, loop("Midtown Street", -300)] };
  expect(planAcross(withStreet, { ...ON, ...obstacle }).routes.map(({ via }) => via)).toEqual([
    ["Farm Road"],
  ]);
});

test("the fallback leaves level-3 streets by a freeway in the same zone", () => {
  const ways = [...town.ways, way("Midtown Street", path("2000,0 2000,-100 3500,-100 3500,0"))];
  const { routes } = plannerFor({ ...town, ways }).plan(tripInput([2050, -100], [4000, 0]));
  expect(routes.map(({ via }) => via[0])).toEqual(["N2"]);
});
