import {
  loop,
  path,
  planAcross,
  plannerFor,
  roadsOf,
  roadsOn,
  tripInput,
  way,
} from "@/tests/support/roads";

/** Short Cut, with these tags, saves a long way round on a trip across town. */
function townWith(tags, extra = {}) {
  const ways = [
    way("West End", path("0,0 500,0")),
    way("Short Cut", path("500,0 2000,0 3500,0"), { highway: "unclassified", ...tags }),
    way("East End", path("3500,0 4000,0")),
    loop("Long Way", 4000),
  ];
  return { ways, ...extra };
}

const halfway = (tags) => ({ nodes: [{ spot: [2000, 0], tags }] });
const usesShortCut = (town) => planAcross(town).routes.some(({ via }) => via.includes("Short Cut"));

describe("ways", () => {
  test.each([{}, { oneway: "yes" }, { access: "permissive" }, { access: "no", motorcar: "yes" }])(
    "through traffic uses one tagged %j",
    (tags) => {
      expect(usesShortCut(townWith(tags))).toBe(true);
    },
  );

  test.each([
    { oneway: "-1" },
    { access: "private" },
    { access: "destination" },
    { motor_vehicle: "no" },
    { highway: "footway" },
    { highway: "service", service: "parking_aisle" },
  ])("through traffic keeps off one tagged %j", (tags) => {
    expect(usesShortCut(townWith(tags))).toBe(false);
  });

  test("a private road serves a destination on it", () => {
    const { routes } = plannerFor(townWith({ access: "private" })).plan(
      tripInput([0, 0], [2000, 0]),
    );
    expect(routes[0].distanceM).toBeCloseTo(2000, 0);
  });

  test("a lower speed limit lengthens the trip", () => {
    const [slow, quick] = ["20", "40"].map(
      (maxspeed) => planAcross(townWith({ maxspeed })).routes[0].durationS,
    );
    expect(slow).toBeGreaterThan(quick);
  });

  test("a map with no roads is refused", () => {
    expect(() => roadsOf({ ways: [] })).toThrow("The map has no connected roads in the metro.");
  });
});

describe("nodes", () => {
  test.each([{ barrier: "gate" }, { barrier: "bollard" }])(
    "through traffic doesn't pass %j",
    (tags) => {
      expect(usesShortCut(townWith({}, halfway(tags)))).toBe(false);
    },
  );

  test.each([{ barrier: "gate", access: "yes" }, { barrier: "toll_booth" }])(
    "through traffic passes %j",
    (tags) => {
      expect(usesShortCut(townWith({}, halfway(tags)))).toBe(true);
    },
  );

  test.each([
    ["gate", false],
    ["bollard", true],
  ])("a destination just behind a %s needs the long way: %s", (barrier, needsLongWay) => {
    const { routes } = plannerFor(townWith({}, halfway({ barrier }))).plan(
      tripInput([0, 0], [2100, 0]),
    );
    expect(roadsOn(routes[0]).includes("Long Way")).toBe(needsLongWay);
  });

  test.each([
    ["forward", 8],
    ["backward", 0],
  ])("a signal that faces %s adds %i s", (direction, addedS) => {
    const signal = halfway({ highway: "traffic_signals", "traffic_signals:direction": direction });
    const [withIt, without] = [signal, {}].map(
      (extra) => planAcross(townWith({}, extra)).routes[0].durationS,
    );
    expect(withIt - without).toBeCloseTo(addedS);
  });
});

describe("turn restrictions", () => {
  const restricted = (restriction) => townWith({}, { restrictions: [restriction] });
  const THROUGH_BAN = {
    kind: "no_straight_on",
    from: "West End",
    via: "Short Cut",
    to: "East End",
  };

  test("a banned turn is not made", () => {
    expect(
      usesShortCut(
        restricted({ kind: "no_straight_on", from: "West End", via: [500, 0], to: "Short Cut" }),
      ),
    ).toBe(false);
  });

  test("a compulsory turn is made", () => {
    expect(
      usesShortCut(
        restricted({ kind: "only_left_turn", from: "West End", via: [500, 0], to: "Long Way" }),
      ),
    ).toBe(false);
  });

  test("a ban by way of a whole road is obeyed", () => {
    expect(usesShortCut(restricted(THROUGH_BAN))).toBe(false);
  });

  test("such a ban leaves that road open to those who come another way", () => {
    const { routes } = plannerFor(restricted(THROUGH_BAN)).plan(tripInput([500, 300], [4000, 0]));
    expect(routes[0].via).toContain("Short Cut");
  });

  test("a U-turn is made where a ban leaves no other way", () => {
    const ways = [
      way("West End", path("0,0 500,0")),
      way("East End", path("500,0 4000,0")),
      way("Stub", path("500,0 500,100")),
    ];
    const restrictions = [{ kind: "only_left_turn", from: "West End", via: [500, 0], to: "Stub" }];
    expect(
      planAcross({ ways, restrictions }).routes[0].steps.map(({ manoeuvre }) => manoeuvre),
    ).toEqual(["depart", "left", "uTurn", "left", "arrive"]);
  });

  test("a destination on a one-way that nobody may enter is reached from the nearest road", () => {
    const ways = [
      way("Main Road", path("0,0 500,0 900,0 4000,0")),
      way("Lane", path("500,0 700,50 900,0"), { oneway: "yes" }),
    ];
    const restrictions = [{ kind: "no_entry", from: "Main Road", via: [500, 0], to: "Lane" }];
    expect(
      plannerFor({ ways, restrictions }).plan(tripInput([0, 0], [700, 50])).routes[0].distanceM,
    ).toBeCloseTo(700, 0);
  });
});
