import { lapse } from "./support/account";
import { button, expect, openTab, test } from "./support/app";
import { saveFavourites } from "./support/favourites";
import { capture } from "./support/screenshots";
import { typeQuery } from "./support/search";

test("Search when it has nothing to show", async ({ openApp }) => {
  const { page } = await openApp({ path: "/search" });
  await typeQuery(page, "xyzzy");
  await capture(page, "search-nothing");

  await page.route("**/searchPlaces", (route) => route.abort());
  await typeQuery(page, "claremont");
  await capture(page, "search-failed");

  await page.context().setOffline(true);
  await typeQuery(page, "wynberg");
  await capture(page, "search-offline");
});

test("Favourites for a guest", async ({ openApp }) => {
  const { page } = await openApp({ path: "/saved" });
  await expect(button(page, "Get Premium")).toBeVisible();
  await capture(page, "favourites-wall");
});

test("Favourites from none to a lapse", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium", path: "/saved" });
  await expect(button(page, "Add a favourite")).toBeVisible();
  await capture(page, "favourites-none");
  await button(page, "Add a favourite").tap();
  await typeQuery(page, "main rd");
  await capture(page, "favourite-add");
  await button(page, "Back").tap();

  await saveFavourites(page, ["red cross", "airport", "muizenberg"]);
  await page.context().setOffline(true);
  await capture(page, "favourites-offline");
  await page.context().setOffline(false);

  await lapse(page);
  await expect(page.getByText("Premium has ended")).toBeVisible();
  await capture(page, "favourites-lapsed");
  await openTab(page, "Map");
  await button(page, "Where to?").tap();
  await capture(page, "search-favourites");
});
