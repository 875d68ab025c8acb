import * as fc from "fast-check";
import { VIEWPORT } from "@/tests/support/zones";
import { pointsApart, projectionOf } from "./projection";

test("latitudes are spaced as on a web map's tiles", () => {
  const southEastTile = projectionOf({ bounds: [0, -85.051129, 180, 0], width: 256, height: 256 });
  expect(pointsApart(southEastTile.toScreen([90, -66.51326]), { x: 128, y: 128 })).toBeLessThan(
    0.01,
  );
});

test("a point on screen maps to the ground and back", () => {
  const { toMap, toScreen } = projectionOf(VIEWPORT);
  const anyPoint = fc.record({ x: fc.nat(400), y: fc.nat(400) });
  const comesBack = (point) => pointsApart(toScreen(toMap(point)), point) < 0.001;
  fc.assert(fc.property(anyPoint, comesBack), { seed: 5 });
});
