import { centreOf, boundsOf } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import { shapeContains } from "@/core/geo/shapes";
import { HOUR_MS } from "@/core/time";
import { openMetroData } from "@/functions/platform/metroData";
import { METRO_FOLDER } from "@/scripts/paths";
import { button, expect, test } from "./support/app";
import { drawn, longPressMap, panTo } from "./support/map";
import { capture } from "./support/screenshots";
import { pickPlace } from "./support/search";
import { chosenLine, planTrip, routeCards, searchFor } from "./support/trip";

const ATHLONE_STADIUM = [18.5173, -33.9619];
const CITY_CENTRE = [18.4241, -33.9249];

function isInPrecinct(name) {
  const { shape } = openMetroData(METRO_FOLDER)
    .json("precincts")
    .find((each) => each.name === name);
  return (point) => shapeContains(shape, point);
}

test("Acceptance check 1: clear route", async ({ openApp }) => {
  const { page } = await openApp({ as: "free" });
  const isInLanga = isInPrecinct("Langa");

  const line = await planTrip(page, { from: ATHLONE_STADIUM, to: "GrandWest" });

  const straightPathMiddle = centreOf(boundsOf([line[0], line.at(-1)]));
  expect(isInLanga(straightPathMiddle)).toBe(true);
  expect(line.filter(isInLanga)).toEqual([]);
  await expect(routeCards(page).first()).toContainText(/Clear|Reduced risk/);
});

test("Acceptance check 2: fallback route", async ({ openApp }) => {
  const { page } = await openApp();

  const line = await planTrip(page, { to: "Nyanga" });

  expect(isInPrecinct("Nyanga")(line.at(-1))).toBe(true);
  await expect(routeCards(page).first()).toContainText("Safest available");
  await capture(page, "routes-safest-available");
});

test("Acceptance check 11: out of coverage", async ({ openApp }) => {
  const { page } = await openApp();

  await searchFor(page, "Johannesburg");

  await expect(page.getByRole("alert")).toHaveText("Only Cape Town metro is covered for now");
  expect((await drawn(page)).lines).toEqual([]);
  await capture(page, "routes-out-of-coverage");
});

test("a route is chosen from its card or from the map", async ({ openApp }) => {
  const { page } = await openApp();
  const topLine = await planTrip(page, { to: "Tyger Valley Centre" });
  await capture(page, "routes");

  await routeCards(page).nth(1).tap();
  await expect.poll(() => chosenLine(page)).not.toEqual(topLine);
  await page.getByLabel(/^Route 1,/).tap();

  await expect(routeCards(page).first()).toBeChecked();
  await button(page, "Steps").tap();
  await capture(page, "routes-steps");
});

test("a long press routes to that spot", async ({ openApp }) => {
  const { page } = await openApp();
  await panTo(page, CITY_CENTRE, 14);

  await longPressMap(page, CITY_CENTRE);
  await capture(page, "map-dropped-pin");
  await button(page, "Route here").tap();

  expect(distanceM((await chosenLine(page)).at(-1), CITY_CENTRE)).toBeLessThan(300);
});

test("with location refused, the origin is typed in", async ({ openApp }) => {
  const { page } = await openApp();
  await page.evaluate(() => globalThis.ompad.location.set({ permission: "blocked" }));
  await searchFor(page, "Canal Walk");
  await capture(page, "routes-origin-needed");

  await button(page, "Type a starting point").tap();
  await pickPlace(page, "Athlone Stadium");

  expect(distanceM((await chosenLine(page))[0], ATHLONE_STADIUM)).toBeLessThan(500);
});

test("a driver whose sign-in can't be renewed isn't routed as a guest", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await page.route(/securetoken/, (route) => route.abort());
  await panTo(page, CITY_CENTRE, 14);
  await longPressMap(page, CITY_CENTRE);
  await page.clock.setFixedTime(Date.now() + 2 * HOUR_MS);

  await button(page, "Route here").tap();

  await expect(page.getByText("Couldn't plan your route")).toBeVisible();
});
