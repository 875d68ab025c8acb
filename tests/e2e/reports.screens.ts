import { travel } from "@/core/geo/measure";
import { MINUTE_MS } from "@/core/time";
import { storeReports } from "@/dev/seed/reportDocuments";
import { cameraJpeg } from "../support/photos";
import { field, openSettings } from "./support/account";
import { button, expect, test } from "./support/app";
import { panTo } from "./support/map";
import {
  choosePhoto,
  clearReportsNear,
  sheetTitled,
  standAt,
  tapPin,
  turnAlertsOn,
} from "./support/reports";
import { capture } from "./support/screenshots";

const SPOT = [18.6475, -33.8325];

test.afterEach(() => clearReportsNear(SPOT));

test("pins and their details", async ({ openApp }) => {
  const [incident, shared] = [travel(SPOT, 90, 340), travel(SPOT, 80, 50)];
  const note = "Two cars collided at the robots. The left lane is blocked.";
  await storeReports([
    {
      type: "incident",
      at: incident,
      note,
      confirmations: 3,
      createdAt: Date.now() - 12 * MINUTE_MS,
    },
    { type: "closure", at: travel(SPOT, 70, 130) },
    { type: "pothole", at: travel(SPOT, 60, 250) },
    { type: "hazard", at: shared },
    { type: "pothole", at: shared },
  ]);
  const { page } = await openApp({ as: "free" });
  await standAt(page, SPOT);
  await panTo(page, SPOT, 12);
  await page.getByLabel("5 reports").tap();
  await expect(page.getByLabel("Road closure")).toBeVisible();
  await capture(page, "report-pins");

  await standAt(page, SPOT);
  await tapPin(page, shared, "2 reports");
  await capture(page, "report-list");
  await standAt(page, SPOT);
  await tapPin(page, incident, "Incident");
  await capture(page, "report-detail");
  await button(page, "Still there").tap();
  await expect(page.getByText("4 confirmations")).toBeVisible();
  await capture(page, "report-voted");
});

test("writing a report that has to wait", async ({ openApp }) => {
  const { page } = await openApp({ as: "free" });
  await standAt(page, SPOT);
  await button(page, "Report").tap();
  await capture(page, "report-types");
  await page.getByRole("radio", { name: "Pothole" }).tap();
  await capture(page, "report-new");
  await field(page, "Note (optional)").fill("Deep, in the left lane just after the circle.");
  await choosePhoto(page, await cameraJpeg());
  await capture(page, "report-filled");
  await button(page, "Close").tap();
  await capture(page, "report-discard");
  await button(page, "Keep editing").tap();

  await page.route("**/fileReport", (route) => route.abort());
  await button(page, "Send report").tap();
  await expect(sheetTitled(page, "Report saved")).toBeVisible();
  await capture(page, "report-saved");
  await standAt(page, SPOT);
  await tapPin(page, SPOT, "Pothole, waiting to be sent");
  await capture(page, "report-waiting");

  const details = {
    reason: "limitReached",
    message: "You can send 10 reports an hour. Please try again later.",
  };
  const refusal = { status: 429, json: { error: { status: "RESOURCE_EXHAUSTED", details } } };
  await page.route("**/fileReport", (route) => route.fulfill(refusal));
  await button(page, "OK").tap();
  await capture(page, "report-refused");
});

test("alerts that the phone refuses", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await page.evaluate(() => globalThis.ompad.push.setRefused(true));
  await openSettings(page);
  await page.getByRole("switch", { name: "Incident alerts" }).tap();
  await expect(page.getByText("Alerts are off")).toBeVisible();
  await capture(page, "alerts-refused");
});

test("an alert's banner", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await turnAlertsOn(page);
  const alert = {
    reportId: "any",
    type: "closure",
    title: "Road closure about 2 km away",
    detail: "Reported by another driver",
  };
  await page.evaluate((message) => globalThis.ompad.push.emit(message), alert);
  await expect(page.getByText(alert.title)).toBeVisible();
  await capture(page, "alert-banner");
});
