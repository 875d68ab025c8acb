import { driving, hazardAt, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { driveOn, guide } from "@/tests/support/drives";
import { at } from "@/tests/support/roads";
import { distanceM } from "../geo/measure";
import { withProgress, withRoute } from "../guidance/drive";
import { lineOf, tripOf } from "./trip";

const route = routeThrough(ONE_TURN);
const avoiding = (hazardIds, hazards = []) => ({
  ...route,
  hazards,
  avoids: { ...route.avoids, hazardIds },
});

test("a trip holds the way that was really driven, and how long it took", () => {
  const states = guide(
    route,
    driving([
      [0, 0],
      [0, 1000],
      [500, 1000],
    ]),
  );
  const trip = tripOf(
    states.reduce(
      (drive, guidance) => withProgress(drive, guidance, guidance.motion.timeMs),
      driveOn(route),
    ),
    "me",
  );

  expect(trip).toMatchObject({
    distanceM: expect.closeTo(1500, -2),
    startedAt: 0,
    endedAt: expect.closeTo(150_000, -4),
  });
  expect(distanceM(lineOf(trip).at(-1), at(500, 1000))).toBeLessThan(20);
});

test("a trip carries the least reassuring label of its routes", () => {
  const drive = [{ ...route, label: "Safest available" }, route].reduce(withRoute, driveOn(route));
  expect(tripOf(drive, "me").safetyLabel).toBe("Safest available");
});

test("a hazard that two routes avoided counts once", () => {
  const drive = withRoute(driveOn(avoiding(["a", "b"])), avoiding(["b", "c"]));
  expect(tripOf(drive, "me").hazardsAvoided).toBe(3);
});

test("a hazard that a reroute passes after all no longer counts as avoided", () => {
  const pothole = hazardAt("pothole", 500);
  const drive = withRoute(driveOn(avoiding([pothole.id])), avoiding([], [pothole]));
  expect(tripOf(drive, "me").hazardsAvoided).toBe(0);
});

test("a whole day's driving is thinned to fit the stored limit", () => {
  const trail = Array.from({ length: 60_000 }, (_, i) => at((i % 100) * 30, i));
  expect(tripOf({ ...driveOn(route), trail }, "me").polyline.length).toBeLessThanOrEqual(100_000);
});
