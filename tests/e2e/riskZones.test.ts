import { PORTS } from "@/dev/addresses";
import { expect, test } from "./support/app";
import { drawn, panTo, tapMap } from "./support/map";
import { capture } from "./support/screenshots";

const IN_LANGA = [18.528, -33.945];

const key = (page) => page.getByText("Reported crime", { exact: true });

async function restartWithoutServer(page) {
  for (const port of [PORTS.firestore, PORTS.functions]) {
    await page.route(`**:${port}/**`, (route) => route.abort());
  }
  await page.reload();
}

test("tapping a zone names its precinct, level, period and source", async ({ openApp }) => {
  const { page } = await openApp();
  await expect(key(page)).toBeVisible();
  await panTo(page, IN_LANGA, 11);
  await tapMap(page, IN_LANGA);
  await expect(page.getByRole("dialog")).toContainText(
    /Langa.*Level 3.*July 2025 to June 2026.*South African Police Service/,
  );
  await capture(page, "risk-zone");
});

test("saved zones are drawn when the app starts without its server", async ({ openApp }) => {
  const { page } = await openApp();
  await expect(key(page)).toBeVisible();
  const { areas } = await drawn(page);
  await restartWithoutServer(page);
  await expect(key(page)).toBeVisible();
  expect((await drawn(page)).areas).toEqual(areas);
});

test("a first start without the server says that zones are missing", async ({ openApp }) => {
  const { page } = await openApp();
  await expect(key(page)).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem("ompad.phone.riskZones"));
  await restartWithoutServer(page);
  await expect(page.getByText("Risk zones didn't load")).toBeVisible();
  await capture(page, "risk-failed");
});
