import { travel } from "@/core/geo/measure";
import { polygonOf } from "@/core/zones/geometry";
import { at, star } from "../support/zones";
import { button, expect, openTab, test } from "./support/app";
import { drawn, tapMap } from "./support/map";
import { capture } from "./support/screenshots";
import { pickPlace, typeQuery } from "./support/search";
import { giveZones, zoneSwitch } from "./support/zones";

const STRIP = polygonOf([at(-900, -1500), at(1400, -2100), at(1500, -1700), at(-700, -1000)]);

test("the Zones tab for a guest", async ({ openApp }) => {
  const { page } = await openApp({ path: "/zones" });
  await expect(button(page, "Get Premium")).toBeVisible();
  await capture(page, "zones-guest");
});

test("the list of zones", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium", path: "/zones" });
  await expect(button(page, "Draw a zone")).toBeVisible();
  await capture(page, "zones-empty");

  await giveZones(
    login,
    { createdAt: 3 },
    {
      createdAt: 2,
      name: "Roadworks along the railway line, autumn",
      shape: STRIP,
      enabled: false,
    },
    { createdAt: 1, name: "Match days", shape: star(10, at(2200, 400), 900) },
  );
  await expect(zoneSwitch(page)).toBeVisible();
  await capture(page, "zones-list");

  await page.getByRole("button", { name: "School run" }).tap();
  await capture(page, "zones-selected");

  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await expect(zoneSwitch(page)).toBeDisabled();
  await capture(page, "zones-offline");
});

test("the zone editor", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium", path: "/zones" });
  await button(page, "Draw a zone").tap();
  await capture(page, "zone-editor-empty");

  await button(page, "Search for a place").tap();
  await typeQuery(page, "Newlands");
  await capture(page, "zone-editor-search");
  await pickPlace(page, "Newlands Cricket Ground");

  await page.route("**/saveZone", (request) => request.abort());
  await button(page, "Save zone").tap();
  await button(page, "Save").tap();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await capture(page, "zone-editor-not-saved");
  await button(page, "Close").tap();

  const [{ at: centre }] = (await drawn(page)).pins;
  await openTab(page, "Polygon");
  await button(page, "Start over").tap();
  for (const bearing of [310, 130, 60, 220]) await tapMap(page, travel(centre, 600, bearing));
  await expect(page.getByText(/^Two edges cross/)).toBeVisible();
  await capture(page, "zone-editor-crossed");

  await button(page, "Back").tap();
  await expect(button(page, "Discard")).toBeVisible();
  await capture(page, "zone-editor-discard");
});
