import { pointAlong } from "@/core/geo/clip";
import { deleteReports, storeReports } from "@/dev/seed/reportDocuments";
import { button, expect, test } from "./support/app";
import { car, driveUntil, startDrive } from "./support/drive";
import { driverWithTrips, openHistory } from "./support/history";
import { capture } from "./support/screenshots";
import { planTrip } from "./support/trip";

const PLACES = [
  "Canal Walk",
  "Zeitz Museum of Contemporary Art Africa",
  "Muizenberg Beach",
  "Groote Schuur Hospital",
];

test("driving", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  const line = await planTrip(page, { to: "Guga S'thebe" });
  await startDrive(page);
  const reports = await storeReports([{ type: "pothole", at: pointAlong(line, 800) }]);
  await car(page, "skip", 40);
  await car(page, "setSpeed", 12);
  await capture(page, "drive-hazard");
  await deleteReports(reports);
  await car(page, "setSpeed", 0);

  await button(page, "Overview").tap();
  await capture(page, "drive-overview");
  await button(page, "Recentre").tap();
  await button(page, "Report").last().tap();
  await capture(page, "drive-report");
  await button(page, "Close").tap();

  await driveUntil(page, "High-risk zone");
  await car(page, "set", { hasSignal: false });
  await expect(page.getByText("GPS signal lost")).toBeVisible();
  await capture(page, "drive-zone-no-gps");
  await car(page, "set", { hasSignal: true });

  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await car(page, "missTurn");
  await driveUntil(page, "Off route");
  await capture(page, "drive-off-route-offline");
});

for (const kind of ["premium", "lapsed", "free"]) {
  test(`history of a ${kind} driver`, async ({ openApp }) => {
    const { page } = await openApp({ as: await driverWithTrips(kind, PLACES) });
    await openHistory(page);
    await expect(page.getByText("Loading your trips")).toBeHidden();
    await capture(page, `history-${kind}`);
  });
}

test("history with no connection", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await openHistory(page);
  await expect(page.getByText("Can't load your trips")).toBeVisible();
  await capture(page, "history-offline");
});
