import { box } from "@/tests/support/roads";
import { buildCoverage } from "./coverage";

const city = box([0, 0], [9000, 9000]);
const farIsland = box([1_700_000, -1_400_000], [1_720_000, -1_390_000]);
const boundaryOf = (...parts) => ({
  features: [
    { geometry: { type: "MultiPolygon", coordinates: parts.map((part) => part.coordinates) } },
  ],
});

test("the city's far-off islands are left out of its coverage", () => {
  expect(buildCoverage(boundaryOf(city, farIsland)).coordinates).toEqual([city.coordinates]);
});

test("a boundary of some other place is refused", () => {
  expect(() => buildCoverage(boundaryOf(farIsland))).toThrow("no part in Cape Town");
});
