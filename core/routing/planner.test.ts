import {
  box,
  circle,
  loop,
  mainRoadAndLoop,
  onMainRoad,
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
const ACROSS = tripInput([0, 0], [4000, 0]);
const labelsOf = ({ routes }) => routes.map(({ label }) => label);

describe("the two passes", () => {
  test("a route that crosses nothing is Clear", () => {
    expect(planAcross({ ways }).routes[0]).toMatchObject({
      label: "Clear",
      via: ["Main Road"],
      notices: [],
    });
  });

  test("no route enters level 3 while there is a way round", () => {
    const { routes } = planAcross({ ways, precincts: onMainRoad(3) });
    expect(routes.map(roadsOn)).toEqual([["Main Road", "North Loop", "Main Road"]]);
  });

  test("a destination in level 3 gets the safest available route, and is told why", () => {
    const [route] = plannerFor({ ways, precincts: onMainRoad(3) }).plan(
      tripInput([0, 0], [1795, 0]),
    ).routes;
    expect(route).toMatchObject({
      label: "Safest available",
      notices: [{ kind: "highRisk", text: "300 m on streets in high-risk zones: Midtown." }],
    });
  });

  test("the fallback takes the short way out of level 3, though it leads away from the destination", () => {
    const { routes } = plannerFor({ ways, precincts: onMainRoad(3) }).plan(
      tripInput([1600, 0], [4000, 0]),
    );
    expect(routes.map((route) => Math.round(route.metresByLevel[3]))).toEqual([100]);
  });

  test("an incident is driven round", () => {
    const [route] = planAcross({ ways }, { reports: [reportAt("incident", [2000, 25])] }).routes;
    expect(route).toMatchObject({
      label: "Clear",
      avoids: { hazardIds: ["incident at 2000,25"] },
    });
  });

  test("an incident on the only way is passed, with a notice", () => {
    const [route] = planAcross({ ways }, { reports: [reportAt("incident", [250, 0])] }).routes;
    expect(route).toMatchObject({ label: "Safest available", notices: [{ kind: "incident" }] });
  });

  test("the fallback still drives round the incidents that it can", () => {
    const reports = [reportAt("incident", [250, 0]), reportAt("incident", [2000, 0])];
    expect(planAcross({ ways }, { reports }).routes.map(({ hazards }) => hazards.length)).toEqual([
      1,
    ]);
  });

  test("a route keeps off a road that runs just outside an incident's buffer", () => {
    const town = { ways: [...mainRoadAndLoop(300), loop("Side Ramp", -40)] };
    const [route] = planAcross(town, { reports: [reportAt("incident", [2000, 0])] }).routes;
    expect(roadsOn(route)).toContain("North Loop");
  });
});

describe("cost and choice", () => {
  test.each([
    [1, 1.5],
    [2, 2],
    [3, 3],
  ])("a kilometre at level %i multiplies the time by %d", (level, factor) => {
    const [route] = planAcross({ ways: [ways[0]], precincts: onMainRoad(level) }).routes;
    expect(route.cost / route.durationS).toBeCloseTo(factor, 2);
  });

  test("only potholes within 15 m add 120 s each", () => {
    const reports = [reportAt("pothole", [200, 14]), reportAt("pothole", [300, 16])];
    const [route] = planAcross({ ways }, { reports }).routes;
    expect(route.cost - route.durationS).toBeCloseTo(120);
  });

  test("a pothole at a junction counts once", () => {
    const [route] = planAcross({ ways }, { reports: [reportAt("pothole", [500, 0])] }).routes;
    expect(route.hazards).toMatchObject([{ type: "pothole", alongM: expect.closeTo(500, 0) }]);
  });

  test("a short way round a pothole ranks first", () => {
    const plan = planAcross(
      { ways: mainRoadAndLoop(200) },
      { reports: [reportAt("pothole", [2000, 0])] },
    );
    expect(labelsOf(plan)).toEqual(["Clear", "Reduced risk"]);
  });

  test("the safer route ranks first and the quickest is still offered", () => {
    expect(labelsOf(planAcross({ ways, precincts: onMainRoad(2) }))).toEqual([
      "Clear",
      "Reduced risk",
    ]);
  });

  test("a detour longer by both 40% and ten minutes is not offered, however cheap", () => {
    const precincts = [{ name: "Midtown", level: 2, shape: box([510, -100], [3490, 100]) }];
    const slowWays = [
      way("Main Road", ways[0].spots, { maxspeed: "20" }),
      loop("North Loop", 8000),
    ];
    expect(labelsOf(planAcross({ ways: slowWays, precincts }))).toEqual(["Reduced risk"]);
  });

  test("an ordinary alternative is offered where risk gives none", () => {
    const { routes } = planAcross({ ways: mainRoadAndLoop(200) });
    expect(routes.map(({ via }) => via)).toEqual([["Main Road"], ["Main Road", "North Loop"]]);
  });

  test("a near copy is no alternative", () => {
    const town = {
      ways: [
        way("Main Road", path("0,0 1900,0 2100,0 4000,0")),
        way("Lay-by", path("1900,0 2000,20 2100,0")),
      ],
    };
    expect(planAcross(town).routes).toHaveLength(1);
  });

  test("a rat run that saves a few seconds loses to the main road", () => {
    const ratRun = way("Rat Run", path("1800,0 2200,0"), {
      highway: "residential",
      maxspeed: "60",
    });
    const town = {
      ways: [way("Main Road", path("0,0 1800,0 1820,0 2000,260 2180,0 2200,0 4000,0")), ratRun],
    };
    expect(planAcross(town).routes[0].distanceM).toBeGreaterThan(4100);
  });
});

describe("the driver's zones", () => {
  const schoolRun = zoneToAvoid(circle([2000, 0], 200), "School run");
  const elsewhere = zoneToAvoid(circle([2000, -3000], 200), "Elsewhere");

  test("the plan names the zones that changed the route, and what they cost", () => {
    const { routes, zoneEffect } = planAcross({ ways }, { avoidZones: [schoolRun, elsewhere] });
    expect(zoneEffect).toEqual({
      zones: [{ id: schoolRun.id, name: "School run" }],
      extraS: routes[0].durationS - planAcross({ ways }).routes[0].durationS,
    });
  });

  test("a zone that is not in the way changes nothing", () => {
    expect(planAcross({ ways }, { avoidZones: [elsewhere] })).toEqual(planAcross({ ways }));
  });

  test("one plan's zones and reports leave no trace on the next", () => {
    const planner = plannerFor({ ways });
    planner.plan({ ...ACROSS, avoidZones: [schoolRun], reports: [reportAt("closure", [1000, 0])] });
    expect(planner.plan(ACROSS)).toEqual(planAcross({ ways }));
  });
});

describe("changes while the planner is open", () => {
  const builtTown = { ways, precincts: onMainRoad(3) };

  test("a report added to the same array counts in the next plan", () => {
    const planner = plannerFor({ ways });
    const reports = [reportAt("hazard", [0, 900])];
    planner.plan({ ...ACROSS, reports });
    reports.push(reportAt("closure", [2000, 0]));
    expect(roadsOn(planner.plan({ ...ACROSS, reports }).routes[0])).toContain("North Loop");
  });

  test("new risk levels give the routes of a graph built with them", () => {
    expect(plannerFor(builtTown, { Midtown: 1 }).plan(ACROSS)).toEqual(
      planAcross({ ways, precincts: onMainRoad(1) }),
    );
  });

  test("tuning for new levels changes no route", () => {
    const planner = plannerFor(builtTown, { Midtown: 1 });
    const before = planner.plan(ACROSS);
    planner.tune();
    expect(planner.plan(ACROSS)).toEqual(before);
  });

  test("a plan gives up once it is out of time", () => {
    expect(() => planAcross({ ways }, { isOutOfTime: () => true })).toThrow(
      expect.objectContaining({ reason: "timedOut" }),
    );
  });
});
