import { at, circle, HOME, zone } from "@/tests/support/zones";
import { zoneAt } from "./geometry";

test("a tap picks the smallest zone under it", () => {
  const zones = [zone({ name: "Large" }), zone({ name: "Small", shape: circle(HOME, 100) })];
  const names = [HOME, at(300, 0), at(600, 0)].map((point) => zoneAt(zones, point)?.name);
  expect(names).toEqual(["Small", "Large", undefined]);
});
