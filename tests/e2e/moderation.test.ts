import sharp from "sharp";
import { adminFirestore } from "@/dev/admin";
import { deleteReports, storeReports } from "@/dev/seed/reportDocuments";
import { restorePublishedZones } from "@/dev/seed/riskZones";
import { fileWithTotals } from "../support/crimeFiles";
import { button, expect, test } from "./support/app";
import { drawn } from "./support/map";
import { capture } from "./support/screenshots";

const SPOT = [18.4712, -33.9625];

const row = (page, name) => page.getByRole("button", { name });

test.describe("a flagged report", () => {
  let report;
  const storedStatus = async () =>
    (await adminFirestore.doc(`reports/${report.id}`).get()).get("status");

  test.beforeEach(async () => {
    const note =
      "Cheap tyres at the garage on this corner, today only. Ask for the special at the counter.";
    const flagged = { status: "hidden", flags: 3, photoUrl: "reportPhoto" };
    [report] = await storeReports([{ type: "hazard", at: SPOT, note, ...flagged }]);
    const create = { width: 400, height: 300, channels: 3, background: "slategrey" };
    const jpeg = await sharp({ create }).jpeg().toBuffer();
    await adminFirestore.doc(`reportPhotos/${report.id}`).set({ jpeg });
  });

  test.afterEach(async () => {
    await adminFirestore.doc(`reportPhotos/${report.id}`).delete();
    await deleteReports([report]);
  });

  test("is hidden by a moderator who has seen its note, photo and place", async ({ openApp }) => {
    const { page } = await openApp({ as: "moderator", path: "/moderation" });
    await expect(row(page, "Cheap tyres")).toBeVisible();
    await capture(page, "moderation-queue");
    await row(page, "Cheap tyres").tap();
    await expect(page.getByText(report.note)).toBeVisible();
    await expect(page.getByRole("img", { name: "The report's photo" })).toBeVisible();
    expect((await drawn(page)).pins).toMatchObject([{ at: SPOT }]);
    await capture(page, "moderation-report");

    await button(page, "Hide").tap();
    await capture(page, "moderation-hide");
    await button(page, "Hide report").tap();
    await expect(page.getByText("Report hidden")).toBeVisible();
    await expect(row(page, "Cheap tyres")).toHaveCount(0);
    expect(await storedStatus()).toBe("removed");
  });

  test("is active again once restored", async ({ openApp }) => {
    const { page } = await openApp({ as: "moderator", path: "/moderation" });
    await row(page, "Cheap tyres").tap();
    await button(page, "Restore").tap();
    await expect(page.getByText("Report restored")).toBeVisible();
    expect(await storedStatus()).toBe("active");
  });
});

test.describe("crime statistics", () => {
  test.afterEach(restorePublishedZones);

  async function chooseFile(page, label, csv) {
    const chooser = page.waitForEvent("filechooser");
    await button(page, label).tap();
    const file = { name: "saps-2025-26.csv", mimeType: "text/csv", buffer: Buffer.from(csv) };
    await (await chooser).setFiles(file);
  }

  const zoneIds = async (page) => (await drawn(page)).areas.map(({ id }) => id);

  test("are refused until complete, then reach another driver's open map", async ({ openApp }) => {
    const csv = fileWithTotals({ Durbanville: 24_000 });
    const { page: guest } = await openApp();
    const { page } = await openApp({ as: "moderator", path: "/moderation" });
    await row(page, "Crime statistics").tap();
    await expect(page.getByText("July 2025 to June 2026")).toBeVisible();
    await capture(page, "import-start");

    await chooseFile(page, "Choose a file", csv.replace(/^Nyanga.*\n/m, ""));
    await expect(page.getByText("Nyanga is missing")).toBeVisible();
    await capture(page, "import-refused");

    await chooseFile(page, "Choose another file", csv);
    await expect(page.getByText("older than those in use")).toBeVisible();
    await capture(page, "import-preview");
    expect(await zoneIds(guest)).not.toContain("risk-durbanville-0");

    await button(page, "Confirm import").tap();
    await expect(page.getByText("Risk zones updated")).toBeVisible();
    await expect.poll(() => zoneIds(guest)).toContain("risk-durbanville-0");
    await capture(page, "import-done");
  });
});
