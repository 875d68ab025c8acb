import { expect } from "@playwright/test";

export function placeList(page) {
  return page.getByTestId("places");
}

/** Types into the focused search field, and waits for its results. */
export async function typeQuery(page, query) {
  await expect(placeList(page)).toBeVisible();
  await page.locator("input:focus").fill(query);
  await expect(placeList(page)).not.toHaveAttribute("aria-busy", "true");
}

/** Types into the focused search field and taps the first result. */
export async function pickPlace(page, query) {
  await typeQuery(page, query);
  await placeList(page).getByRole("button").first().tap();
}
