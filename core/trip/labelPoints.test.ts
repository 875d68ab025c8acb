import { at } from "@/tests/support/roads";
import { distanceM } from "../geo/measure";
import { labelPoints } from "./labelPoints";

const roadAt = (north) => [
  at(0, 0),
  ...[500, 1000, 1500].map((east) => at(east, north)),
  at(2000, 0),
];

test("a detour is labelled on its own road", () => {
  const detour = roadAt(0).with(1, at(500, 900));
  expect(labelPoints([roadAt(0), detour])[1]).toEqual(at(500, 900));
});

test("the labels of parallel routes keep apart", () => {
  const [first, second] = labelPoints([roadAt(0), roadAt(50)]);
  expect(distanceM(first, second)).toBeGreaterThan(400);
});
