import { formatDistance } from "@/core/wording";
import { formatAge, formatDuration } from "./format";

test.each([
  [344, "340 m"],
  [996, "1.0 km"],
  [4260, "4.3 km"],
  [9960, "10 km"],
])("%d metres read as %s", (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test.each([
  [10, "1 min"],
  [1500, "25 min"],
  [3590, "1 h"],
  [4500, "1 h 15 min"],
])("%d seconds read as %s", (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test("a time slightly ahead of the phone's clock is just now", () => {
  expect(formatAge(5000, 0)).toBe("just now");
});

test("an age counts whole minutes", () => {
  expect(formatAge(0, 179_000)).toBe("2 minutes ago");
});
