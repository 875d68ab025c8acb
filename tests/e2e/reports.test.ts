import { voteOnReport } from "@/core/api/reports";
import { distanceM, distanceToLineM, travel } from "@/core/geo/measure";
import { functionsUrl } from "@/dev/addresses";
import { cameraJpeg, EXIF_OWNER } from "../support/photos";
import { field } from "./support/account";
import { button, expect, test } from "./support/app";
import { tapMap } from "./support/map";
import {
  asAnotherDriver,
  choosePhoto,
  clearReportsNear,
  fileAsAnotherDriver,
  pinsNear,
  reportsNear,
  sendReport,
  sheetTitled,
  standAt,
  startReport,
  tapPin,
  turnAlertsOn,
} from "./support/reports";
import { capture } from "./support/screenshots";
import { planTrip } from "./support/trip";

const DURBANVILLE = [18.6475, -33.8325];

test.afterEach(() => clearReportsNear(DURBANVILLE));

async function driverInDurbanville(openApp, as = "free") {
  const { page } = await openApp({ as });
  await standAt(page, DURBANVILLE);
  return page;
}

test("Acceptance check 3: closure report", async ({ openApp }) => {
  const [{ page: a }, { page: b }] = await Promise.all([
    openApp({ as: "free" }),
    openApp({ as: "free" }),
  ]);
  const line = await planTrip(a, { to: "Muizenberg" });
  const closure = line[Math.floor(line.length / 2)];
  try {
    await button(a, "Close route").tap();
    await standAt(a, closure);
    await sendReport(a, "Road closure");
    await expect(sheetTitled(a, "Report sent")).toBeVisible();

    expect(distanceToLineM(closure, await planTrip(b, { to: "Muizenberg" }))).toBeGreaterThan(30);
  } finally {
    await clearReportsNear(closure);
  }
});

test("Acceptance check 4: duplicate report", async ({ openApp }) => {
  await fileAsAnotherDriver({ type: "pothole", at: travel(DURBANVILLE, 20, 90) });
  const page = await driverInDurbanville(openApp);

  await sendReport(page, "Pothole");

  await expect(sheetTitled(page, "Already reported")).toBeVisible();
  await expect.poll(() => pinsNear(page, DURBANVILLE)).toEqual(["Pothole"]);
  expect(await reportsNear(DURBANVILLE)).toMatchObject([{ confirmations: 1 }]);
});

test("Acceptance check 5: dismissal expiry", async ({ openApp }) => {
  const { reportId } = await fileAsAnotherDriver({ type: "incident", at: DURBANVILLE });
  await asAnotherDriver(voteOnReport, { reportId, vote: "gone" });
  await asAnotherDriver(voteOnReport, { reportId, vote: "gone" });
  const page = await driverInDurbanville(openApp);

  await tapPin(page, DURBANVILLE, "Incident");
  await button(page, "Gone").tap();

  await expect(page.getByText("No longer on the map")).toBeVisible();
  await expect.poll(() => pinsNear(page, DURBANVILLE)).toEqual([]);
  expect(await reportsNear(DURBANVILLE)).toMatchObject([{ status: "expired" }]);
  await capture(page, "report-ended");
});

test("Acceptance check 10: offline report queue", async ({ openApp }) => {
  const [page, secondPhone] = await Promise.all([
    driverInDurbanville(openApp),
    driverInDurbanville(openApp, "guest"),
  ]);
  await startReport(page, "Pothole");
  await page.context().setOffline(true);
  await button(page, "Send report").tap();
  await expect.poll(() => pinsNear(page, DURBANVILLE)).toEqual(["Pothole, waiting to be sent"]);
  expect(await reportsNear(DURBANVILLE)).toEqual([]);

  const reconnectedAt = Date.now();
  await page.context().setOffline(false);

  await expect
    .poll(() => pinsNear(secondPhone, DURBANVILLE), { timeout: 30_000 })
    .toEqual(["Pothole"]);
  expect((await reportsNear(DURBANVILLE))[0].createdAt).toBeLessThan(reconnectedAt);
});

test("an author files a report with a photo at a map pick, then edits and deletes it", async ({
  openApp,
}) => {
  const page = await driverInDurbanville(openApp);
  const picked = travel(DURBANVILLE, 100, 0);
  await startReport(page, "Other hazard");
  await field(page, "Note (optional)").fill("Sand on the road");
  await choosePhoto(page, await cameraJpeg({ width: 2000, height: 1500 }));
  await page.getByRole("dialog").getByText("Your position").tap();
  await expect(button(page, "Use this place")).toBeVisible();
  await tapMap(page, picked);
  await capture(page, "report-place");
  await button(page, "Use this place").tap();
  await button(page, "Send report").tap();

  await standAt(page, DURBANVILLE);
  await tapPin(page, picked, "Other hazard");
  const [{ lng, lat, photoUrl }] = await reportsNear(picked);
  const photo = Buffer.from(await (await fetch(`${functionsUrl()}/${photoUrl}`)).arrayBuffer());
  expect(distanceM([lng, lat], picked)).toBeLessThan(10);
  expect(photo.length).toBeGreaterThan(10_000);
  expect(photo.includes(EXIF_OWNER)).toBe(false);

  await button(page, "Edit note").tap();
  await expect(field(page, "Note (optional)")).toHaveValue("Sand on the road");
  await field(page, "Note (optional)").fill("Sand in both lanes");
  await capture(page, "report-edit");
  await button(page, "Save").tap();
  await expect(button(page, "Save")).toBeHidden();
  await expect(page.getByText("Sand in both lanes")).toBeVisible();
  await capture(page, "report-own");

  await button(page, "Delete report").tap();
  await button(page, "Delete").tap();
  await expect.poll(() => pinsNear(page, picked)).toEqual([]);
  await expect.poll(async () => (await fetch(`${functionsUrl()}/${photoUrl}`)).status).toBe(404);
});

test("a new incident nearby alerts a premium driver, and the banner opens it", async ({
  openApp,
}) => {
  const page = await driverInDurbanville(openApp, "premium");
  await turnAlertsOn(page);

  await fileAsAnotherDriver({ at: travel(DURBANVILLE, 200, 90), note: "Crash at the robots" });

  await page.getByText("Incident near you").tap();
  await expect(page.getByText("Crash at the robots")).toBeVisible();
  await capture(page, "alert-opened");
});
