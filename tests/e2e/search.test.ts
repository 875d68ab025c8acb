import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";
import { pickPlace, placeList, typeQuery } from "./support/search";
import { searchFor } from "./support/trip";

test("a misspelt search finds the place, which is offered again next time", async ({ openApp }) => {
  const { page } = await openApp();
  await button(page, "Where to?").tap();
  await capture(page, "search-start");
  await typeQuery(page, "groote schur");
  await capture(page, "search-results");
  await placeList(page).getByRole("button").first().tap();

  await button(page, "Close route").tap();
  await button(page, "Where to?").tap();
  await expect(placeList(page)).toContainText(/Recent.*Groote Schuur Hospital/);
  await capture(page, "search-recent");
});

test("a typed start and the destination can change places", async ({ openApp }) => {
  const { page } = await openApp();
  await searchFor(page, "airport");
  await page.getByRole("button", { name: /^From / }).tap();
  await capture(page, "search-from");
  await pickPlace(page, "uct");

  await button(page, "From University of Cape Town").tap();
  await button(page, "Swap start and destination").tap();
  await capture(page, "search-swapped");
  await button(page, "Show routes").tap();
  await expect(button(page, "From Cape Town International Airport")).toBeVisible();
  await expect(button(page, "To University of Cape Town")).toBeVisible();
});
