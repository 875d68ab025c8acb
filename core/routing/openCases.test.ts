import { distanceM } from "@/core/geo/measure";
import {
  at,
  box,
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
const topRoute = (town, from, to, extra?) =>
  plannerFor(town).plan(tripInput(from, to, extra)).routes[0];
const endsAt = (route, spot) => distanceM(route.line.at(-1), at(...spot)) < 1;

describe("the driver's own zone", () => {
  const home = zoneToAvoid(circle([0, 0], 200), "Home");

  test("an end inside it gets the safest available route, with a notice that names it", () => {
    expect(planAcross({ ways }, { avoidZones: [home] }).routes[0]).toMatchObject({
      label: "Safest available",
      notices: [{ kind: "ownZone", text: "This trip can't stay out of your zone Home." }],
    });
  });

  test("an end inside one zone leaves the others excluded", () => {
    const avoidZones = [home, zoneToAvoid(circle([2000, 0], 100))];
    expect(planAcross({ ways: mainRoadAndLoop(3000) }, { avoidZones }).routes.map(roadsOn)).toEqual(
      [["Main Road", "North Loop", "Main Road"]],
    );
  });

  test("an end inside one leaves level 3 excluded", () => {
    const precincts = [{ name: "Midtown", level: 3, shape: box([1990, -100], [2000, 100]) }];
    expect(
      planAcross({ ways, precincts }, { avoidZones: [home] }).routes.flatMap(
        ({ crossings }) => crossings,
      ),
    ).toEqual([]);
  });

  test("only the zone that covers the only way is entered", () => {
    const avoidZones = [
      zoneToAvoid(circle([250, 0], 100), "Bridge"),
      zoneToAvoid(circle([2000, 0], 100)),
    ];
    expect(planAcross({ ways: mainRoadAndLoop(3000) }, { avoidZones }).routes).toMatchObject([
      {
        label: "Safest available",
        notices: [{ text: "This trip can't stay out of your zone Bridge." }],
      },
    ]);
  });

  test("a short trip within one circle doesn't go round the outside", () => {
    const town = { ways: mainRoadAndLoop(8000) };
    const route = topRoute(town, [600, 0], [3400, 0], {
      avoidZones: [zoneToAvoid(circle([2000, 0], 1450))],
    });
    expect(roadsOn(route)).toEqual(["Main Road"]);
  });

  test("a trip from just inside its edge leaves by the near side", () => {
    const route = topRoute({ ways: mainRoadAndLoop(1500) }, [600, 0], [4000, 0], {
      avoidZones: [zoneToAvoid(circle([2000, 0], 1450))],
    });
    expect(roadsOn(route)).toContain("North Loop");
  });
});

describe("closures", () => {
  const reports = [reportAt("closure", [2000, 0])];

  test("an end just past a closure drives off on its own side", () => {
    expect(roadsOn(topRoute({ ways }, [2010, 0], [4000, 0], { reports }))).toEqual(["Main Road"]);
  });

  test("a closure that is left behind is no hazard on the route", () => {
    expect(topRoute({ ways }, [2010, 0], [4000, 0], { reports })).toMatchObject({
      label: "Clear",
      hazards: [],
      avoids: { hazardIds: [] },
    });
  });

  test("an end just short of a closure never passes it", () => {
    expect(roadsOn(topRoute({ ways }, [1990, 0], [4000, 0], { reports }))).toContain("North Loop");
  });

  test("a destination just past a closure is reached from its own side", () => {
    expect(roadsOn(topRoute({ ways }, [0, 0], [2010, 0], { reports }))).toContain("North Loop");
  });

  test("a closure on the only way gives no route, and names that road", () => {
    const town = {
      ways: [
        ...ways,
        way("Bridge Street", path("4000,0 4500,0")),
        way("Far Road", path("4500,0 6000,0")),
        way("Far Loop", path("4500,0 5000,900 6000,0")),
      ],
    };
    const closures = [...reports, reportAt("closure", [4250, 0]), reportAt("closure", [5200, 0])];
    expect(() => topRoute(town, [0, 0], [6000, 0], { reports: closures })).toThrow(
      "Bridge Street is reported closed, and there is no other way.",
    );
  });
});

describe("ends off the road", () => {
  test("a public road is preferred to a private one that is a little nearer", () => {
    const town = {
      ways: [
        ...ways,
        way("", path("500,0 1000,-50 1500,-50"), { highway: "service", access: "private" }),
      ],
    };
    expect(endsAt(topRoute(town, [0, 0], [1200, -30]), [1200, 0])).toBe(true);
  });

  test("a destination never snaps to a freeway", () => {
    const town = { ways: [ways[0], loop("N1", 300, { highway: "motorway" })] };
    expect(endsAt(topRoute(town, [0, 0], [2000, 290]), [2000, 0])).toBe(true);
  });

  test("an end with no road within 1.5 km gets no route, and is told so", () => {
    expect(() => topRoute({ ways }, [0, 0], [2000, -1550])).toThrow(
      "There is no road within 1.5 km of your destination.",
    );
  });

  test("a destination at the origin is already reached", () => {
    expect(() => topRoute({ ways }, [100, 0], [100, 0])).toThrow("You're already there");
  });
});

describe("the edge of coverage", () => {
  const town = { ways: [way("Beach Road", path("0,0 20000,0"))] };

  test("an end 290 m outside is covered", () => {
    expect(endsAt(topRoute(town, [0, 0], [20_290, 0]), [20_000, 0])).toBe(true);
  });

  test("an end 310 m outside is not", () => {
    expect(() => topRoute(town, [0, 0], [20_310, 0])).toThrow(
      "Only Cape Town metro is covered for now",
    );
  });
});

describe("a moving driver", () => {
  test("starts on the carriageway that matches the heading", () => {
    const town = {
      ways: [
        way("Eastbound", path("0,0 0,12 2000,12 2000,0"), { oneway: "yes" }),
        way("Westbound", path("2000,0 0,0"), { oneway: "yes" }),
      ],
    };
    expect(roadsOn(topRoute(town, [1000, 2], [200, 0], { headingDeg: 90 }))[0]).toBe("Eastbound");
  });

  test("starts forwards and turns at the next junction when the destination is behind", () => {
    const { steps } = topRoute({ ways }, [3000, 0], [2500, 0], { headingDeg: 90 });
    expect(steps.map(({ text }) => text)).toEqual([
      "Head east on Main Road",
      "Make a U-turn to stay on Main Road",
      "Arrive at your destination",
    ]);
  });

  test("is turned round on the spot when the road ahead is closed", () => {
    const { steps } = topRoute({ ways }, [1000, 0], [4000, 0], {
      headingDeg: 90,
      reports: [reportAt("closure", [2000, 0])],
    });
    expect(steps[0].text).toBe("Turn around when it is safe and head west on Main Road");
  });
});
