import { LIGHT } from "@/lib/theme";
import { button, expect } from "./app";
import { drawn } from "./map";
import { pickPlace } from "./search";

export function routeCards(page) {
  return page.getByRole("radiogroup", { name: "Route options" }).getByRole("radio");
}

/** From the Map tab, searches for a destination and takes the first result. */
export async function searchFor(page, query) {
  await button(page, "Where to?").tap();
  await pickPlace(page, query);
}

/** Plans from the phone's position, moved to `from` if given, and gives the top route's line. */
export async function planTrip(page, { from = undefined, to }) {
  if (from) await page.evaluate((at) => globalThis.ompad.location.moveTo(at), from);
  await searchFor(page, to);
  return chosenLine(page);
}

export async function chosenLine(page) {
  await expect(button(page, "Start")).toBeEnabled();
  const { lines } = await drawn(page);
  return lines.find(({ color }) => color === LIGHT.accent).points;
}
