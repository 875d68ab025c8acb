import { test } from "@playwright/test";

export const TAKES_SCREENSHOTS = process.env.npm_lifecycle_event === "screenshots";

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Under `npm run screenshots`, pictures the screen in light and dark at both sizes. */
export async function capture(page, name) {
  if (!TAKES_SCREENSHOTS || !name.match(process.env.SCREENSHOT_NAMES ?? "")) return;
  test.setTimeout(test.info().timeout + 60_000);
  await page
    .getByTestId("dev-tab")
    .evaluateAll((tabs) => tabs.forEach((tab) => (tab.style.opacity = 0)));
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await waitUntilDrawn(page);
      await page.screenshot({
        path: `build/screenshots/${name}-${colorScheme}-${size.width}.png`,
      });
    }
  }
}

async function waitUntilDrawn(page) {
  // Media queries are looked at once a frame, and frames are slow without a graphics card.
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
  await page.waitForTimeout(400);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="map"]')].every(
      ({ preview }) => preview.map.loaded() || preview.props().camera.kind === "follow",
    ),
  );
  await page.waitForTimeout(300);
}
