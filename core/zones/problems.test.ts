import * as fc from "fast-check";
import { at, BOW_TIE, circle, HOME, SQUARE, star } from "@/tests/support/zones";
import { distanceM, travel } from "../geo/measure";
import { polygonOf } from "./geometry";
import { findProblem } from "./problems";

const COVERAGE = polygonOf([at(-5000, 5000), at(5000, 5000), at(5000, -5000), at(-5000, -5000)]);

const problemOf = (shape) => findProblem(shape, COVERAGE)?.kind;
const problemOfCorners = (corners) => problemOf(polygonOf(corners));

test.each([0, 1, 2])("%i corners are too few", (count) => {
  expect(problemOfCorners(SQUARE.slice(0, count))).toBe("tooFewCorners");
});

test("a corner tapped twice counts once", () => {
  expect(problemOfCorners([SQUARE[0], SQUARE[1], SQUARE[1]])).toBe("tooFewCorners");
  expect(problemOfCorners([SQUARE[0], ...SQUARE])).toBeUndefined();
});

test("a hundred corners are allowed, and no more", () => {
  expect(problemOf(star(100))).toBeUndefined();
  expect(problemOf(star(101))).toBe("tooManyCorners");
});

test("crossed edges are reported with the place where they cross", () => {
  const problem = findProblem(polygonOf(BOW_TIE), COVERAGE);
  expect(problem.kind).toBe("crossedEdges");
  expect(distanceM(problem.at, HOME)).toBeLessThan(1);
});

test("the closing edge of an open ring can cross too", () => {
  const ring = [SQUARE[0], SQUARE[1], SQUARE[3], SQUARE[2]];
  expect(problemOf({ type: "Polygon", coordinates: [ring] })).toBe("crossedEdges");
});

test("corners along a line enclose no area, however long it is", () => {
  expect(problemOfCorners([at(-4000, -3001), at(0, 0), at(4000, 3000)])).toBe("noArea");
});

test("a strip as narrow as a street is a zone", () => {
  expect(problemOfCorners([at(0, 0), at(2000, 0), at(2000, 6), at(0, 6)])).toBeUndefined();
});

test("a circle counts as in the metro only if it reaches into it", () => {
  expect(problemOf(circle(at(5600, 0), 500))).toBe("outsideMetro");
  expect(problemOf(circle(at(5400, 0), 500))).toBeUndefined();
});

test("a band across the metro is in it, though no corner is", () => {
  expect(
    problemOfCorners([at(-6000, 0), at(6000, 0), at(6000, 99), at(-6000, 99)]),
  ).toBeUndefined();
});

test("a polygon around the whole metro is in it", () => {
  expect(problemOf(star(8, HOME, 15_000))).toBeUndefined();
});

test("a corner in another province is too far out", () => {
  expect(problemOfCorners([SQUARE[0], SQUARE[2], [28, -26]])).toBe("tooFarOut");
});

test("before the phone knows the coverage, only the geometry is judged", () => {
  expect(findProblem(circle(at(9000, 0)), undefined)).toBeNull();
});

test("corners taken in order around a centre always make a zone", () => {
  const radii = fc.array(fc.integer({ min: 200, max: 3000 }), { minLength: 3, maxLength: 100 });
  const isAccepted = (radiiM) =>
    !problemOfCorners(radiiM.map((radiusM, i) => travel(HOME, radiusM, (360 * i) / radiiM.length)));
  fc.assert(fc.property(radii, isAccepted), { seed: 1 });
});

test("swapping two neighbours of a convex polygon always crosses its edges", () => {
  const swapCrosses = (count, pick) => {
    const corners = Array.from({ length: count }, (_, i) => travel(HOME, 900, (360 * i) / count));
    const i = pick % (count - 1);
    [corners[i], corners[i + 1]] = [corners[i + 1], corners[i]];
    return problemOfCorners(corners) === "crossedEdges";
  };
  fc.assert(fc.property(fc.integer({ min: 4, max: 100 }), fc.nat(), swapCrosses), { seed: 2 });
});
