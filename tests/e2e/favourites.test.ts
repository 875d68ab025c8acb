import { adminFirestore } from "@/dev/admin";
import { button, expect, test } from "./support/app";
import { saveFavourites } from "./support/favourites";
import { drag, longPressMap, panTo } from "./support/map";
import { capture } from "./support/screenshots";

async function savedNames(login) {
  const { docs } = await adminFirestore
    .collection("favourites")
    .where("userId", "==", login.id)
    .get();
  return docs.sort((a, b) => a.get("position") - b.get("position")).map((doc) => doc.get("name"));
}

async function handleOf(page, name) {
  const { x, y, width, height } = await page.getByLabel(`Reorder ${name}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("favourites starred in Search are reordered, renamed, deleted and driven to", async ({
  openApp,
}) => {
  const { page, login } = await openApp({ as: "premium" });
  const saved = expect.poll(() => savedNames(login));
  await saveFavourites(page, ["canal walk", "v&a", "uct"]);
  await saved.toEqual(["Canal Walk", "V&A Waterfront", "University of Cape Town"]);
  await capture(page, "favourites");

  await drag(
    page,
    await handleOf(page, "University of Cape Town"),
    await handleOf(page, "Canal Walk"),
  );
  await saved.toEqual(["University of Cape Town", "Canal Walk", "V&A Waterfront"]);

  await button(page, "Edit University of Cape Town").tap();
  await page.getByLabel("Name", { exact: true }).fill("Work");
  await button(page, "Save").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  await button(page, "Edit Canal Walk").tap();
  await capture(page, "favourite-edit");
  await button(page, "Delete").tap();
  await saved.toEqual(["Work", "V&A Waterfront"]);
  await capture(page, "favourite-deleted");

  await page.getByRole("button", { name: /^Work,/ }).tap();
  await expect(button(page, "To Work")).toBeVisible();
});

test("a dropped pin is saved under its street's name", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium" });
  const [{ at }] = await page.evaluate(() => globalThis.ompad.places.search("rhodes drive"));
  await panTo(page, at, 18);
  await longPressMap(page, at);
  await expect(page.getByRole("heading", { name: "Rhodes Drive" })).toBeVisible();
  await page.getByRole("button", { name: "Add to favourites" }).tap();
  await expect.poll(() => savedNames(login)).toEqual(["Rhodes Drive"]);
});
