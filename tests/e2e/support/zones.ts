import { outlineOf, spansInside } from "@/core/geo/clip";
import { rulerAt } from "@/core/geo/measure";
import { fromZoneDocument } from "@/core/zones/storedZone";
import { adminFirestore } from "@/dev/admin";
import { storeZones, zone } from "@/tests/support/zones";
import { button, expect } from "./app";
import { drag, pointOf } from "./map";
import { planTrip } from "./trip";

/** Plans a trip, and gives its line and the point halfway along it. */
export async function planTripToTown(page) {
  const line = await planTrip(page, { to: "Cape Town City Hall" });
  const ruler = rulerAt(line[0][1]);
  return { line, halfway: ruler.along(line, ruler.lineDistance(line) / 2) };
}

export function enters(line, shape) {
  return spansInside(outlineOf(shape), line).length > 0;
}

export function giveZones(login, ...fields) {
  return storeZones(
    adminFirestore,
    fields.map((each) => zone({ userId: login.id, ...each })),
  );
}

export async function savedZones(login) {
  const saved = await adminFirestore.collection("avoidZones").where("userId", "==", login.id).get();
  return saved.docs.map(fromZoneDocument);
}

export function zoneSwitch(page, name = "School run") {
  return page.getByRole("switch", { name, exact: true });
}

/** Drags one of the editor's handles, such as "corner 2", to a position. */
export async function dragHandle(page, handle, to) {
  const end = await pointOf(page, to);
  const { x, y, width, height } = await button(page, `Move ${handle}`).boundingBox();
  await drag(page, { x: x + width / 2, y: y + height / 2 }, end, 4);
}

export async function saveAs(page, name) {
  await button(page, "Save zone").tap();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button(page, "Save").tap();
  await expect(button(page, "Save zone")).toBeHidden();
}
