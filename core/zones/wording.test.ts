import { at, circle, HOME, SQUARE } from "@/tests/support/zones";
import { polygonOf } from "./geometry";
import { describeSize, unusedName } from "./wording";

test.each([
  ["500 m radius · 0.79 km²", circle()],
  ["1.25 km radius · 4.9 km²", circle(HOME, 1250)],
  ["4 corners · 0.64 km²", polygonOf(SQUARE)],
  ["3 corners · 1800 m²", polygonOf([HOME, at(60, 0), at(0, 60)])],
  ["1 corner", polygonOf([HOME])],
])("a size reads as %s", (words, shape) => {
  expect(describeSize(shape)).toBe(words);
});

test("the suggested name is one that no zone has", () => {
  expect(unusedName([{ name: "School run" }, { name: "Zone 3" }])).toBe("Zone 4");
});
