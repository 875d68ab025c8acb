import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";

test("a new guest reaches the map, and goes straight there next time", async ({ openApp }) => {
  const { page } = await openApp({ isWelcomed: false });
  await expect(page.getByText("Take the way round")).toBeVisible();
  await capture(page, "welcome");
  await button(page, "Continue as guest").tap();
  await capture(page, "location");
  await button(page, "Allow location").tap();
  await expect(page.getByLabel("Your position")).toBeVisible();
  await capture(page, "map");

  await page.goto("/");

  await expect(button(page, "Where to?")).toBeVisible();
});
