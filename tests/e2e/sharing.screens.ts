import { MINUTE_MS } from "@/core/time";
import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";
import { openShareSheet, startSharing } from "./support/sharing";

test("a share that runs into trouble", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await page.evaluate(() =>
    globalThis.ompad.location.set({ allowsBackground: false, speedKmh: 0 }),
  );
  await openShareSheet(page, "Cape Town International Airport");
  const { page: viewer } = await openApp({ path: await startSharing(page, "Until I arrive") });

  await button(viewer, "Show the whole trip").tap();
  await expect(viewer.locator(".leaflet-tile-loaded").first()).toBeAttached();
  await viewer.route("**/viewShare", (route) => route.abort());
  await expect(viewer.getByRole("alert")).toBeVisible();
  await viewer.clock.setSystemTime(Date.now() + 4 * MINUTE_MS);
  await expect(viewer.getByText("Last seen 4 min ago")).toBeVisible();
  await capture(viewer, "viewer-last-seen");

  await button(page, "Close").tap();
  await capture(page, "share-bar-drive");
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await page.getByText("Sharing paused").tap();
  await expect(page.getByText("Sharing pauses in the background")).toBeVisible();
  await capture(page, "share-paused");
});
