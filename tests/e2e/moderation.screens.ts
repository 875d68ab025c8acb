import { listFlaggedReports } from "@/core/api/moderation";
import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";

const QUEUE_URL = `**/${listFlaggedReports.name}`;

test("moderation, closed to a guest", async ({ openApp }) => {
  const { page } = await openApp({ path: "/moderation" });
  await expect(page.getByText("For moderators only")).toBeVisible();
  await capture(page, "moderation-closed");
});

test("the queue, failed and then empty", async ({ openApp }) => {
  const { page } = await openApp({ as: "moderator", path: "/moderation" });
  await expect(page.getByText("Crime statistics")).toBeVisible();
  await page.route(QUEUE_URL, (route) => route.abort());
  await page.reload();
  await expect(button(page, "Retry")).toBeVisible();
  await capture(page, "moderation-failed");

  await page.route(QUEUE_URL, (route) => route.fulfill({ json: { result: [] } }));
  await button(page, "Retry").tap();
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await capture(page, "moderation-empty");
});
