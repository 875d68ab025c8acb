import { button, expect, test } from "./support/app";
import { drag } from "./support/map";
import { capture } from "./support/screenshots";
import { chosenLine, planTrip, searchFor } from "./support/trip";

test("the map's layers and banner", async ({ openApp }) => {
  const { page } = await openApp();
  await button(page, "Map layers").tap();
  await capture(page, "map-layers");
  await button(page, "Close").tap();
  await page.evaluate(() => globalThis.ompad.location.moveTo([28.05, -26.2]));
  await expect(page.getByText("You're outside the covered area")).toBeVisible();
  await capture(page, "map-outside-coverage");
});

test("the freeway switch", async ({ openApp }) => {
  const { page } = await openApp();
  await planTrip(page, { from: [18.4241, -33.9249], to: "Somerset Mall" });
  await capture(page, "routes-freeway-offer");
  await page.getByRole("switch", { name: "Stay on freeways" }).tap();
  await chosenLine(page);
  await capture(page, "routes-freeway-on");
  await drag(page, { x: 195, y: 428 }, { x: 195, y: 60 });
  await capture(page, "routes-expanded");
});

test("a plan that fails", async ({ openApp }) => {
  const { page } = await openApp();
  await page.route("**/planRoute", (route) => route.abort());
  await searchFor(page, "Canal Walk");
  await expect(button(page, "Try again")).toBeVisible();
  await capture(page, "routes-failed");
});
