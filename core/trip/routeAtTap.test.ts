import { at } from "@/tests/support/roads";
import { routeAtTap } from "./routeAtTap";

const straight = { line: [at(0, 0), at(500, 0), at(2000, 0)] };
const detour = { line: [at(0, 0), at(500, 0), at(1000, 800), at(2000, 0)] };

test("a tap picks the nearest line", () => {
  expect(routeAtTap([straight, detour], at(1000, 750), 1000)).toBe(detour);
});

test("a tap on a shared stretch keeps the first route", () => {
  expect(routeAtTap([detour, straight], at(200, 10), 100)).toBe(detour);
});

test("a tap out of reach picks nothing", () => {
  expect(routeAtTap([straight, detour], at(1000, -300), 100)).toBeUndefined();
});
