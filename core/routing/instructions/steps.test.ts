import { path, plannerFor, tripInput, way } from "@/tests/support/roads";

const stepsOn = (ways, from, to) => plannerFor({ ways }).plan(tripInput(from, to)).routes[0].steps;
const turnsOn = (ways, from, to) =>
  stepsOn(ways, from, to)
    .slice(1, -1)
    .map(({ text }) => text);

describe("on streets", () => {
  const crossroads = [
    way("Main Road", path("0,0 500,0 1000,0")),
    way("Kerk Street", path("500,-500 500,0 500,500")),
  ];

  test("a route has a departure, its turns and an arrival, each at its distance", () => {
    expect(stepsOn(crossroads, [0, 0], [500, 300])).toMatchObject([
      { manoeuvre: "depart", text: "Head east on Main Road", alongM: 0 },
      {
        manoeuvre: "left",
        text: "Turn left onto Kerk Street",
        road: "Kerk Street",
        alongM: expect.closeTo(500, 0),
      },
      { manoeuvre: "arrive", text: "Arrive at your destination", alongM: expect.closeTo(800, 0) },
    ]);
  });

  test("going straight over a crossroads needs no word", () => {
    expect(turnsOn(crossroads, [0, 0], [1000, 0])).toEqual([]);
  });

  test("a bend needs no word, even past a driveway", () => {
    const ways = [
      way("Main Road", path("0,0 500,0 500,500")),
      way("", path("500,0 600,0"), { highway: "service" }),
    ];
    expect(turnsOn(ways, [0, 0], [500, 500])).toEqual([]);
  });

  test("a change of name needs no word", () => {
    const ways = [
      way("Main Road", path("0,0 500,0")),
      way("Hoofweg", path("500,0 1000,0")),
      crossroads[1],
    ];
    expect(turnsOn(ways, [0, 0], [1000, 0])).toEqual([]);
  });

  test("a road that turns a corner while another goes straight on is called", () => {
    const ways = [
      way("Main Road", path("0,0 500,0 500,-500")),
      way("Mill Lane", path("500,0 900,0"), { highway: "residential" }),
    ];
    expect(turnsOn(ways, [0, 0], [500, -500])).toEqual(["Turn right to stay on Main Road"]);
  });

  test("a fork says which side to keep", () => {
    const ways = [
      way("Main Road", path("0,0 500,0")),
      way("High Road", path("500,0 1000,120")),
      way("Low Road", path("500,0 1000,-120")),
    ];
    expect(turnsOn(ways, [0, 0], [1000, -120])).toEqual(["Keep right onto Low Road"]);
  });

  test("a slip lane is simply the turn", () => {
    const ways = [
      way("Main Road", path("0,0 440,0 500,0 1000,0")),
      way("Kerk Street", path("500,0 500,60 500,500")),
      way("", path("440,0 470,8 492,30 500,60"), { highway: "secondary_link", oneway: "yes" }),
    ];
    expect(turnsOn(ways, [0, 0], [500, 500])).toEqual(["Turn left onto Kerk Street"]);
  });

  test("two right turns through a median are one U-turn", () => {
    const ways = [
      way("Main Road", path("0,0 0,15 500,15 900,15 900,0 500,0 0,0"), { oneway: "yes" }),
      way("", path("500,15 500,0")),
    ];
    expect(turnsOn(ways, [200, 15], [200, 0])).toEqual(["Make a U-turn to stay on Main Road"]);
  });
});

describe("on a freeway", () => {
  const ramp = (spots, tags) =>
    way("", path(spots), { highway: "motorway_link", oneway: "yes", ...tags });
  const ways = [
    way("Settlers Way", path("-500,0 1000,0 3000,0 6000,0 8000,0"), {
      highway: "motorway",
      ref: "N2",
    }),
    way("Old Road", path("-500,0 -500,100 500,100 3500,100 6500,100 8000,100 8000,0"), {
      maxspeed: "40",
    }),
    ramp("500,100 1000,0", {
      "destination:ref": "R102",
      destination: "Somerset West;Strand;Grabouw",
    }),
    ramp("3000,0 3500,100", { destination: "Pinelands" }),
    ramp("6000,0 6500,100", { destination: "Athlone" }),
  ];

  test("a road that becomes a ramp is told where it merges", () => {
    const feeder = [
      way("Feeder", path("8000,0 8000,-300 0,-300 0,-100 500,-100"), { oneway: "yes" }),
      ramp("500,-100 1000,0"),
      ways[0],
    ];
    expect(turnsOn(feeder, [0, -100], [8000, -50])[0]).toBe("Merge onto the N2");
  });

  test("ramps are called with their signposts, and exits that are passed are not", () => {
    expect(turnsOn(ways, [100, 100], [7000, 100])).toEqual([
      "Take the ramp on the right onto the N2 towards Somerset West and Strand",
      "Take the exit on the left onto Old Road towards Athlone",
    ]);
  });
});

describe("13. on a roundabout, where traffic keeps left", () => {
  const roundabout = way("", path("0,-20 -14,-14 -20,0 -14,14 0,20 14,14 20,0 14,-14 0,-20"), {
    junction: "roundabout",
  });
  const arms = [
    way("South Road", path("0,-400 0,-20")),
    way("North Road", path("0,20 0,400")),
    way("East Road", path("20,0 400,0")),
  ];
  const fourArms = [roundabout, ...arms, way("West Road", path("-20,0 -400,0"))];

  test.each([
    ["left", [-400, 0], "1st exit onto West Road"],
    ["straight on", [0, 400], "2nd exit onto North Road"],
    ["right", [400, 0], "3rd exit onto East Road"],
  ])("%s is counted clockwise", (_, to, exit) => {
    expect(turnsOn(fourArms, [0, -400], to)).toEqual([`At the roundabout, take the ${exit}`]);
  });

  test("an entry-only arm is no exit", () => {
    const entryOnly = way("West Road", path("0,400 -400,0 -20,0"), { oneway: "yes" });
    expect(turnsOn([roundabout, ...arms, entryOnly], [0, -400], [0, 300])).toEqual([
      "At the roundabout, take the 1st exit onto North Road",
    ]);
  });

  test("the step carries the angle from the way in to the way out", () => {
    expect(stepsOn(fourArms, [0, -400], [400, 0])[1].roundabout).toEqual({ exit: 3, turnDeg: 90 });
  });
});
