import * as fc from "fast-check";
import { boundsAround } from "../geo/bounds";
import { travel } from "../geo/measure";
import { METRO } from "../metro/metro";
import { cellsAlong, cellsAround, cellsAt, cellsIn, MOST_CELLS_A_QUERY } from "./cells";

const anyBearing = fc.nat(359);
const anyPoint = fc
  .tuple(fc.nat(8000), anyBearing)
  .map(([metres, bearing]) => travel(METRO.centre, metres, bearing));

test.each([
  ["around a point", 50, (centre) => cellsAround(centre, 50.1)],
  ["in a close view", 900, (centre) => cellsIn(boundsAround(centre, 901))],
  ["in a wide view", 13_000, (centre) => cellsIn(boundsAround(centre, 13_001))],
  [
    "along a line",
    200,
    (centre) => cellsAlong([travel(centre, 9000, 30), travel(centre, 9000, 210)], 201),
  ],
])("the cells %s find every report %i m away", (_, metres, cellsFor) => {
  const property = fc.property(anyPoint, anyBearing, (centre, bearing) =>
    cellsAt(travel(centre, metres, bearing)).some((cell) => cellsFor(centre).includes(cell)),
  );
  expect(fc.check(property, { seed: 1, numRuns: 300 }).counterexample).toBeNull();
});

test("a view of the whole world needs one query", () => {
  expect(cellsIn([-180, -85, 180, 85]).length).toBeLessThanOrEqual(MOST_CELLS_A_QUERY);
});

test("a view of another city needs none", () => {
  expect(cellsIn(boundsAround([28.04, -26.2], 5000))).toEqual([]);
});
