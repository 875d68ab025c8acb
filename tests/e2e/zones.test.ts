import { distanceM, travel } from "@/core/geo/measure";
import { circle } from "../support/zones";
import { lapse } from "./support/account";
import { button, expect, openTab, test } from "./support/app";
import { drag, longPressMap, panTo, pointOf, tapMap } from "./support/map";
import { capture } from "./support/screenshots";
import { chosenLine } from "./support/trip";
import {
  dragHandle,
  enters,
  giveZones,
  planTripToTown,
  saveAs,
  savedZones,
  zoneSwitch,
} from "./support/zones";

const effect = (page) => page.getByRole("alert").getByText(/^Avoids School run · /);

async function expectDetourUntilSwitchedOff(page, originalLine, shape) {
  await expect(effect(page)).toBeVisible();
  expect(enters(originalLine, shape)).toBe(true);
  expect(enters(await chosenLine(page), shape)).toBe(false);

  await openTab(page, "Zones");
  await capture(page, "zones-trip");
  await zoneSwitch(page).tap();
  await expect(page.getByText("No zone changes it")).toBeVisible();
  await openTab(page, "Map");
  expect(await chosenLine(page)).toEqual(originalLine);
}

test("Acceptance check 8: custom avoid zone, as a circle", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium" });
  const { line, halfway } = await planTripToTown(page);

  await longPressMap(page, halfway);
  await button(page, "Avoid this area").tap();
  await expect(page.getByText(/^500 m radius/)).toBeVisible();
  await dragHandle(page, "edge", travel(halfway, 350, 120));
  await expect(page.getByText(/^The detour adds/)).toBeVisible();
  await capture(page, "zone-editor-circle");
  await saveAs(page, "School run");

  const [{ shape }] = await savedZones(login);
  expect(shape.radiusM).toBeCloseTo(350, -2);
  await expectDetourUntilSwitchedOff(page, line, shape);
});

test("Acceptance check 8: custom avoid zone, as a polygon drawn by touch", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium" });
  const { line, halfway } = await planTripToTown(page);
  const [movedCorner, pulledMidpoint] = [travel(halfway, 650, 45), travel(halfway, 600, 180)];

  await openTab(page, "Zones");
  await button(page, "Draw a zone").tap();
  await openTab(page, "Polygon");
  await panTo(page, halfway, 13.5);
  for (const bearing of [315, 45, 135, 225]) await tapMap(page, travel(halfway, 450, bearing));
  await dragHandle(page, "corner 2", movedCorner);
  const beforePan = await pointOf(page, halfway);
  await drag(page, beforePan, { x: beforePan.x, y: beforePan.y - 40 });
  expect((await pointOf(page, halfway)).y).toBeLessThan(beforePan.y - 20);
  await dragHandle(page, "midpoint after corner 3", pulledMidpoint);
  await expect(page.getByText(/^The detour adds/)).toBeVisible();
  await capture(page, "zone-editor-polygon");
  await saveAs(page, "School run");

  const [{ shape }] = await savedZones(login);
  expect(shape.coordinates[0]).toHaveLength(6);
  expect(distanceM(shape.coordinates[0][1], movedCorner)).toBeLessThan(15);
  expect(distanceM(shape.coordinates[0][3], pulledMidpoint)).toBeLessThan(15);
  await openTab(page, "Map");
  await expectDetourUntilSwitchedOff(page, line, shape);
});

test("after a lapse a zone is read-only and still steers, unless ignored for the trip", async ({
  openApp,
}) => {
  const { page, login } = await openApp({ as: "premium" });
  const { line, halfway } = await planTripToTown(page);
  await giveZones(login, { shape: circle(halfway, 300) });
  await lapse(page);
  await openTab(page, "Zones");
  await expect(zoneSwitch(page)).toBeDisabled();
  await capture(page, "zones-lapsed");

  await openTab(page, "Map");
  await capture(page, "routes-own-zone");
  await button(page, "Ignore for this trip").tap();
  await capture(page, "routes-own-zone-ignored");
  await expect(effect(page)).toBeHidden();
  expect(await chosenLine(page)).toEqual(line);

  await button(page, "Avoid again").tap();
  await expect(effect(page)).toBeVisible();
  expect(enters(await chosenLine(page), circle(halfway, 300))).toBe(false);
});

test("changes to a zone on one phone replan the trip on another", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium" });
  const { halfway } = await planTripToTown(page);
  await giveZones(login, { name: "Roadworks", shape: circle(halfway, 300), enabled: false });
  const { page: otherPhone } = await openApp({ as: login, path: "/zones" });

  await otherPhone.getByRole("button", { name: "Roadworks" }).tap();
  await button(otherPhone, "Rename").tap();
  await otherPhone.getByRole("textbox", { name: "Name" }).fill("School run");
  await button(otherPhone, "Save").tap();
  await zoneSwitch(otherPhone).click({ clickCount: 3 });
  await expect(effect(page)).toBeVisible();

  await button(otherPhone, "Delete").tap();
  await expect(effect(page)).toBeHidden();
  await button(otherPhone, "Undo").tap();
  await expect(effect(page)).toBeVisible();
});
