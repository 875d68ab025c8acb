import { parkedAt, withNoise } from "@/tests/support/driveFixes";
import { arc, driving, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { guide, isOffRoute } from "@/tests/support/drives";
import { at } from "@/tests/support/roads";
import { passTime, startGuidance } from "./guidance";

const SEEDS = [1, 2, 3, 4, 5];
const CLOVERLEAF = [[0, 0], ...arc([-40, 540], 40, 90, -180), [500, 500]];
const OUT_AND_BACK = [
  [0, 0],
  [0, 800],
  [12, 800],
  [12, -100],
];
const THIRD_EXIT = [[0, 0], ...arc([0, 330], 30, 180, 450), [400, 330]];

const oneTurn = routeThrough(ONE_TURN);
const noisy = (fixes, seed) => withNoise(fixes, { errorM: 10, seed });
const standing = (spot, seconds) =>
  Array.from({ length: seconds }, (_, s) => parkedAt(at(...spot), s * 1000));
const shifted = (fixes, eastM, fromS, toS) =>
  fixes.map((fix, s) =>
    s >= fromS && s < toS ? { ...fix, at: at(eastM, s * 10), speedMps: null } : fix,
  );

describe("on the route", () => {
  test.each(SEEDS)("10 m of GPS noise causes no reroute (seed %d)", (seed) => {
    expect(guide(oneTurn, noisy(driving(ONE_TURN, 60), seed)).some(isOffRoute)).toBe(false);
  });

  test("one wild fix causes no reroute and doesn't move the car", () => {
    const fixes = driving(ONE_TURN);
    fixes[50].at = at(600, 3000);

    const states = guide(oneTurn, fixes);

    expect(states.some(isOffRoute)).toBe(false);
    expect(states[50].alongM).toBeCloseTo(500, 0);
  });

  test.each([
    ["a cloverleaf", CLOVERLEAF],
    ["an out-and-back", OUT_AND_BACK],
  ])("progress never jumps at %s", (_, spots) => {
    for (const seed of SEEDS) {
      const states = guide(routeThrough(spots), noisy(driving(spots), seed)).filter(
        ({ phase }) => phase.kind !== "arrived",
      );
      const errorsM = states.map(({ alongM }, second) => Math.abs(alongM - second * 10));
      expect(Math.max(...errorsM)).toBeLessThan(25);
    }
  });

  test("three quarters of a roundabout is on route", () => {
    const states = guide(routeThrough(THIRD_EXIT), driving(THIRD_EXIT, 25));
    expect(new Set(states.map(({ phase }) => phase.kind))).toEqual(new Set(["onRoute", "arrived"]));
  });

  test("a phone that gives no speed or heading is still followed at 120 km/h", () => {
    const fixes = driving(ONE_TURN, 120).map((fix) => ({
      ...fix,
      speedMps: null,
      headingDeg: null,
    }));
    const states = guide(oneTurn, fixes);
    expect(states.some(isOffRoute)).toBe(false);
    expect(states.at(-1).phase.kind).toBe("arrived");
  });

  test("noise doesn't creep a standing car up the road", () => {
    expect(guide(oneTurn, noisy(standing([0, 0], 120), 1)).at(-1).alongM).toBe(0);
  });
});

describe("leaving the route", () => {
  test("a missed turn is off route five seconds after the first fix past 40 m", () => {
    const states = guide(
      oneTurn,
      driving([
        [0, 5],
        [0, 3500],
      ]),
    );
    const firstPast40S = 304;
    expect(states.findIndex(isOffRoute)).toBe(firstPast40S + 5);
  });

  test("a minute at 39 m from the line is not off route", () => {
    expect(guide(oneTurn, shifted(driving(ONE_TURN), 39, 20, 80)).some(isOffRoute)).toBe(false);
  });

  test("41 m away for four seconds is not off route, and for five it is", () => {
    expect(guide(oneTurn, shifted(driving(ONE_TURN), 41, 20, 25)).some(isOffRoute)).toBe(false);
    expect(guide(oneTurn, shifted(driving(ONE_TURN), 41, 20, 26)).some(isOffRoute)).toBe(true);
  });

  test("driving back along the line is off route for as long as it lasts", () => {
    const states = guide(
      oneTurn,
      driving([
        [0, 0],
        [0, 1000],
        [0, 200],
      ]),
    );
    expect(states.slice(112).every(isOffRoute)).toBe(true);
  });

  test("a driver who finds their own way back is on route again from there", () => {
    const states = guide(
      oneTurn,
      driving([
        [0, 0],
        [0, 2500],
        [400, 2500],
        [400, 3000],
        [600, 3000],
      ]),
    );
    expect(states.at(-1)).toMatchObject({
      phase: { kind: "onRoute" },
      alongM: expect.closeTo(3600, -2),
    });
  });

  test("driving out of a car park to the start of the route is not off route", () => {
    const fixes = driving(
      [
        [200, 0],
        [0, 0],
        [0, 200],
      ],
      15,
    );
    expect(guide(oneTurn, fixes, at(200, 0)).some(isOffRoute)).toBe(false);
  });

  test("leaving that car park by the far gate is", () => {
    const fixes = driving(
      [
        [200, 0],
        [400, 0],
      ],
      15,
    );
    expect(guide(oneTurn, fixes, at(200, 0)).some(isOffRoute)).toBe(true);
  });

  test("a driver who moved away between planning and starting is off route", () => {
    expect(guide(oneTurn, standing([300, 0], 8)).some(isOffRoute)).toBe(true);
  });
});

describe("without GPS", () => {
  test("the signal is lost after eight silent seconds", () => {
    const guidance = guide(oneTurn, driving(ONE_TURN))[10];
    expect([17_000, 18_000].map((timeMs) => passTime(guidance, timeMs).hasSignal)).toEqual([
      true,
      false,
    ]);
  });

  test("vague fixes count as lost GPS, not as leaving the route", () => {
    const fixes = driving(ONE_TURN).map((fix, s) =>
      s > 10 ? { ...fix, at: at(300, 0), accuracyM: 400 } : fix,
    );
    expect(guide(oneTurn, fixes)[30]).toMatchObject({
      hasSignal: false,
      phase: { kind: "onRoute" },
    });
  });

  test("guidance picks up at the far end of a tunnel", () => {
    const fixes = driving(ONE_TURN).filter((_, s) => s <= 10 || s === 200);
    expect(guide(oneTurn, fixes).at(-1)).toMatchObject({
      phase: { kind: "onRoute" },
      alongM: expect.closeTo(2000, 0),
    });
  });
});

describe("arriving", () => {
  test("arrival is detected once, and driving on changes nothing", () => {
    const states = guide(oneTurn, driving([...ONE_TURN, [2000, 3000]]));
    const afterArrival = states.slice(states.findIndex(({ phase }) => phase.kind === "arrived"));
    expect(afterArrival.length).toBeGreaterThan(100);
    expect(new Set(afterArrival).size).toBe(1);
  });

  test("passing the destination on the other carriageway is not arriving", () => {
    const spots = [
      [0, 0],
      [0, 800],
      [12, 800],
      [12, 400],
    ];
    const states = guide(routeThrough(spots), driving(spots));
    expect(states.findIndex(({ phase }) => phase.kind === "arrived")).toBeGreaterThan(115);
  });
});

test("a drive resumed on the way back of an out-and-back stays on the way back", () => {
  const route = routeThrough(OUT_AND_BACK);
  const guidance = startGuidance(
    { route, from: at(0, 0), to: at(12, -100) },
    parkedAt(at(4, 400)),
    1100,
  );
  expect(guidance.alongM).toBeCloseTo(1212, 0);
});
