import { at, HOME, SQUARE, star, VIEWPORT } from "@/tests/support/zones";
import { drawingOf } from "./drawing";
import { polygonOf } from "./geometry";
import { handlesOf, midpointsOf, nearestHandle } from "./handles";
import { projectionOf } from "./projection";

const projection = projectionOf(VIEWPORT);

test("an edge too short on screen has no midpoint", () => {
  const drawing = drawingOf(polygonOf([...SQUARE, at(-400, -300)]));
  expect(midpointsOf(drawing, projection).map(({ index }) => index)).toEqual([1, 2, 3, 5]);
});

test("a polygon with no room for another corner has no midpoints", () => {
  expect(midpointsOf(drawingOf(star(100, HOME, 9000)), projection)).toEqual([]);
});

test("a finger over two corners takes the nearer", () => {
  const handles = handlesOf(drawingOf(polygonOf([HOME, at(100, 0), at(0, 900)])));
  expect(nearestHandle(handles, { x: 209, y: 200 }, projection).index).toBe(0);
  expect(nearestHandle(handles, { x: 211, y: 200 }, projection).index).toBe(1);
});
