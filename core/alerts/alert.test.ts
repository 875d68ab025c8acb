import { travel } from "../geo/measure";
import { areaFor } from "./alert";

const AREA = [18.465, -33.98];

test("a phone that wavers over a grid line keeps its area", () => {
  expect(areaFor(travel(AREA, 260, 90), AREA)).toBe(AREA);
});

test("a phone that has moved on gets the next grid point", () => {
  expect(areaFor(travel(AREA, 450, 90), AREA)).toEqual([18.47, -33.98]);
});
