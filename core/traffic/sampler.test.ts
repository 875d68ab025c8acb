import * as fc from "fast-check";
import { advanceSampler, startSampler } from "./sampler";

const STRETCH_M = 250;

/** Forty stretches end to end; each one's id is where it starts. */
const STRETCHES = Array.from({ length: 40 }, (_, index) => {
  const fromM = index * STRETCH_M;
  return { id: fromM, fromM, toM: fromM + STRETCH_M, isSlow: false };
});

/** A mark a second along each leg, apart from those on which the phone is silent. */
function drive(legs, startM = 0) {
  let mark = { alongM: startM, timeMs: 0 };
  const marks = [mark];
  for (const { kmh, seconds, isSilent } of legs) {
    for (let second = 0; second < seconds; second++) {
      mark = { alongM: mark.alongM + kmh / 3.6, timeMs: mark.timeMs + 1000 };
      if (!isSilent) marks.push(mark);
    }
  }
  return marks;
}

function batchesFrom([first, ...rest]) {
  let sampler = startSampler(STRETCHES, first);
  return rest.flatMap((mark) => {
    const next = advanceSampler(sampler, mark);
    sampler = next.sampler;
    return next.toShare.length > 0 ? [next.toShare] : [];
  });
}

const speedsFrom = (marks) => batchesFrom(marks).flat();

test("a steady drive shares each stretch once, at its speed", () => {
  expect(speedsFrom(drive([{ kmh: 36, seconds: 180 }]))).toEqual([
    { stretchId: 500, kmh: 36 },
    { stretchId: 750, kmh: 36 },
    { stretchId: 1000, kmh: 36 },
  ]);
});

test("a wait at a robot counts towards the stretch's speed", () => {
  const marks = drive([
    { kmh: 36, seconds: 60 },
    { kmh: 0, seconds: 75 },
    { kmh: 36, seconds: 120 },
  ]);
  expect(speedsFrom(marks)[0]).toEqual({ stretchId: 500, kmh: 9 });
});

test("nothing is shared within 500 m of wherever a trip starts and ends", () => {
  const leg = fc.record({ kmh: fc.nat(120), seconds: fc.nat(200) });
  const keepsEndsPrivate = (legs, startM) => {
    const marks = drive(legs, startM);
    return speedsFrom(marks).every(
      ({ stretchId: fromM }) =>
        fromM >= startM + 500 && fromM + STRETCH_M <= marks.at(-1).alongM - 500,
    );
  };
  fc.assert(fc.property(fc.array(leg), fc.nat(3000), keepsEndsPrivate), { seed: 1 });
});

test("a stop with the phone silent is not taken for a jam", () => {
  const marks = drive([
    { kmh: 36, seconds: 60 },
    { kmh: 0, seconds: 300, isSilent: true },
    { kmh: 36, seconds: 300 },
  ]);
  expect(new Set(speedsFrom(marks).map(({ kmh }) => kmh))).toEqual(new Set([36]));
});

test("a speed held back for too long by a jam is dropped", () => {
  const marks = drive([
    { kmh: 36, seconds: 80 },
    { kmh: 2, seconds: 900 },
    { kmh: 36, seconds: 60 },
  ]);
  expect(speedsFrom(marks).map(({ stretchId }) => stretchId)).not.toContain(500);
});

test("impossible speeds are not shared", () => {
  expect(speedsFrom(drive([{ kmh: 400, seconds: 70 }]))).toEqual([]);
});

test("speeds go out at most once a minute", () => {
  expect(batchesFrom(drive([{ kmh: 100, seconds: 300 }]))).toHaveLength(5);
});
