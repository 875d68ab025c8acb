import { button, expect } from "./app";
import { startDrive } from "./drive";
import { planTrip } from "./trip";

export async function openShareSheet(page, to) {
  await planTrip(page, { to });
  await startDrive(page);
  await button(page, "Share your drive").tap();
}

/** On the Share sheet, starts a share and gives its link. */
export async function startSharing(page, duration) {
  await page.getByRole("radio", { name: duration }).tap();
  await button(page, "Start sharing").tap();
  await expect(button(page, "Stop sharing")).toBeVisible();
  return page.evaluate(() => globalThis.ompad.systemShare.lastLink);
}
