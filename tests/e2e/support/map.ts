import { expect } from "@playwright/test";

/** The map on the screen in front. Screens behind it are hidden from screen readers. */
function frontMap(page) {
  return page.locator('[data-testid="map"]:not([aria-hidden="true"] *)').last();
}

/** The areas, lines and pins that the app has asked the map to draw. */
export function drawn(page) {
  return frontMap(page).evaluate(({ preview }) => {
    const { areas = [], lines = [], pins = [], offlineTiles } = preview.props();
    return {
      areas,
      lines,
      offlineTiles,
      pins: pins.map(({ id, at, label }) => ({ id, at, label })),
    };
  });
}

/** Where a position is on screen, once the map has come to rest. */
export async function pointOf(page, at) {
  const map = frontMap(page);
  await expect
    .poll(() => map.evaluate(({ preview }) => preview.map.loaded() && !preview.map.isMoving()))
    .toBe(true);
  return map.evaluate((element, position) => {
    const { x, y } = element.preview.map.project(position);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, at);
}

export async function panTo(page, center, zoom) {
  await pointOf(page, center);
  await frontMap(page).evaluate(({ preview }, view) => void preview.map.jumpTo(view), {
    center,
    zoom,
  });
}

export async function tapMap(page, at) {
  const { x, y } = await pointOf(page, at);
  await page.touchscreen.tap(x, y);
}

export async function longPressMap(page, at) {
  await touch(page, [await pointOf(page, at)], 900);
}

/** Drags one finger between two points on screen. */
export function drag(page, from, to, steps = 8) {
  const path = Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));
  return touch(page, path, 30);
}

async function touch(page, path, pauseMs) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of path.entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [point] });
    await page.waitForTimeout(pauseMs);
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
