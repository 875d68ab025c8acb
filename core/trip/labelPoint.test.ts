import { at } from "@/tests/support/roads";
import { labelPoint } from "./labelPoint";

const straight = [0, 500, 1000, 1500, 2000].map((east) => at(east, 0));

test("a detour is labelled where it is farthest from the other route", () => {
  const detour = [at(0, 0), at(500, 900), at(1000, 0), at(2000, 0)];
  expect(labelPoint(detour, [straight])).toEqual(at(500, 900));
});

test("a lone route is labelled halfway", () => {
  expect(labelPoint(straight, [])).toEqual(at(1000, 0));
});
