import { distancesAlongM } from "@/core/geo/measure";
import { box, mainRoadAndLoop, onMainRoad, path, planAcross, way } from "@/tests/support/roads";

const ways = mainRoadAndLoop();

test("it names what it avoids and the time that costs", () => {
  const [safer, quicker] = planAcross({ ways, precincts: onMainRoad(2) }).routes;
  expect(safer.avoids).toMatchObject({
    shareOfExposure: 1,
    precincts: ["Midtown"],
    extraS: safer.durationS - quicker.durationS,
  });
});

test("it says where it crosses each zone", () => {
  expect(planAcross({ ways: [ways[0]], precincts: onMainRoad(2) }).routes[0].crossings).toEqual([
    {
      stationArea: "Midtown",
      level: 2,
      fromM: expect.closeTo(1500, 0),
      toM: expect.closeTo(2500, 0),
    },
  ]);
});

test("its distance is measured on its line", () => {
  const [{ line, distanceM }] = planAcross({ ways, precincts: onMainRoad(3) }).routes;
  expect(distanceM).toBe(distancesAlongM(line).at(-1));
});

test("a toll road gets a notice", () => {
  const town = { ways: [way("Cliff Drive", path("0,0 4000,0"), { toll: "yes" })] };
  expect(planAcross(town).routes[0].notices).toEqual([
    { kind: "toll", text: "Cliff Drive is a toll road." },
  ]);
});

test("a detour that adds streets in zones says so", () => {
  const precincts = [
    ...onMainRoad(3),
    { name: "Uptown", level: 1, shape: box([1000, 500], [3200, 700]) },
  ];
  expect(planAcross({ ways, precincts }).routes[0].notices).toEqual([
    { kind: "moreStreets", text: "1.2 km more on streets in risk zones than the quickest way." },
  ]);
});
