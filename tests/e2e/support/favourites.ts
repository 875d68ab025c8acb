import { button, expect, openTab } from "./app";
import { placeList, typeQuery } from "./search";

/** From the Map tab, stars the first result of each search, and opens the Saved tab. */
export async function saveFavourites(page, queries) {
  await openTab(page, "Saved");
  await expect(page.getByText("No favourites yet")).toBeVisible();
  await openTab(page, "Map");
  await button(page, "Where to?").tap();
  for (const query of queries) {
    await page.getByLabel("To", { exact: true }).tap();
    await typeQuery(page, query);
    await placeList(page)
      .getByRole("button", { name: /to favourites$/ })
      .first()
      .tap();
  }
  await button(page, "Back").tap();
  await openTab(page, "Saved");
}
