import { parkedAt, withNoise } from "@/tests/support/driveFixes";
import { driving, hazardAt, highRisk, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { guide, isOffRoute } from "@/tests/support/drives";
import { at } from "@/tests/support/roads";
import { narrate, NOTHING_SAID } from "./narration";
import { pronounce, spokenDistance } from "./spoken";

/** What is said at each second of a drive, or null. */
function timeline(states) {
  let narration = NOTHING_SAID;
  return states.map((guidance) => {
    const next = narrate(narration, guidance);
    narration = next.narration;
    return next.words;
  });
}

const heardOn = (spots, extra = {}) =>
  timeline(guide(routeThrough(spots, extra), driving(spots))).filter(Boolean);

test("a noisy drive is told each thing once, in order", () => {
  const fixes = withNoise(driving(ONE_TURN, 50), { errorM: 10, seed: 1 });
  expect(timeline(guide(routeThrough(ONE_TURN), fixes)).filter(Boolean)).toEqual([
    "Continue for 3 kilometres.",
    "In 500 metres, turn right onto Station Road.",
    "Turn right onto Station Road.",
    "Continue for 1 kilometre.",
    "In 500 metres, arrive at your destination.",
    "Your destination is just ahead.",
    "You have arrived.",
  ]);
});

test.each([30, 60, 120])("at %d km/h a turn is called about eight seconds before it", (kmh) => {
  const calledAtS = timeline(guide(routeThrough(ONE_TURN), driving(ONE_TURN, kmh))).indexOf(
    "Turn right onto Station Road.",
  );
  const leadS = 3000 / (kmh / 3.6) - calledAtS;
  expect(leadS).toBeGreaterThan(6.9);
  expect(leadS).toBeLessThan(8.1);
});

test("a parked driver is told once which way to set off", () => {
  const parked = [0, 10_000, 20_000].map((timeMs) => parkedAt(at(0, 0), timeMs));
  expect(timeline(guide(routeThrough(ONE_TURN), parked))).toEqual([
    "Head north on Main Road.",
    null,
    null,
  ]);
});

test("two turns close together are called in one breath", () => {
  const heard = heardOn([
    [0, 0],
    [0, 100, "right", "Short Street"],
    [30, 100, "left", "Long Street"],
    [30, 250],
  ]);
  expect(heard.filter((words) => words.includes("Long Street"))).toEqual([
    "Turn right onto Short Street, then turn left onto Long Street.",
  ]);
});

test("a hazard is announced once", () => {
  const heard = heardOn(ONE_TURN, { hazards: [hazardAt("incident", 1000)] });
  expect(heard.filter((words) => words.includes("reported"))).toEqual([
    "Incident reported in 250 metres.",
  ]);
});

test("a run of potholes is one warning", () => {
  const heard = heardOn(ONE_TURN, {
    hazards: [1000, 1060, 1150].map((alongM) => hazardAt("pothole", alongM)),
  });
  expect(heard.filter((words) => words.includes("reported"))).toEqual([
    "Potholes reported in 250 metres.",
  ]);
});

test("a level-3 zone is announced before it is entered", () => {
  expect(heardOn(ONE_TURN, { crossings: [highRisk(1000, 2000)] })).toContain(
    "High-risk zone in 250 metres.",
  );
});

test("the voice is silent off route", () => {
  const states = guide(
    routeThrough(ONE_TURN),
    driving([
      [0, 0],
      [0, 2500],
      [60, 2550],
      [60, 2950],
    ]),
  );
  const offRoute = states
    .filter(isOffRoute)
    .map((guidance) => ({ ...guidance, hazards: [hazardAt("pothole", 2700)] }));
  expect(new Set(timeline(offRoute))).toEqual(new Set([null]));
});

test("a new route has its turns called, but known hazards aren't repeated", () => {
  const drive = () =>
    guide(
      routeThrough(ONE_TURN, { hazards: [hazardAt("pothole", 1000)] }),
      driving(ONE_TURN),
    ).slice(0, 300);
  const afterReroute = timeline([...drive(), ...drive()])
    .slice(300)
    .join(" ");
  expect(afterReroute).toContain("Turn right onto Station Road.");
  expect(afterReroute).not.toContain("Pothole");
});

test.each([
  ["the N2", "the N two"],
  ["the M3 towards Muizenberg", "the M three towards Muizenberg"],
  ["M17", "M seventeen"],
  ["R27", "R twenty-seven"],
  ["R102", "R one oh two"],
  ["R300", "R three hundred"],
  ["R310", "R three ten"],
  ["NY108 and 2nd Avenue", "NY108 and 2nd Avenue"],
])("%s is said as %s", (written, said) => {
  expect(pronounce(written)).toBe(said);
});

test.each([
  [10, "50 metres"],
  [840, "800 metres"],
  [960, "1 kilometre"],
  [1400, "1.5 kilometres"],
  [12_400, "12 kilometres"],
])("%d m is said as %s", (metres, said) => {
  expect(spokenDistance(metres)).toBe(said);
});
