import { whenPackIsBuilt } from "@/dev/builtPack";
import { lapse } from "./support/account";
import { button, expect, test } from "./support/app";
import { openOfflineMaps, startDownload, whenDownloaded } from "./support/offline";
import { capture } from "./support/screenshots";

const offer = (page, result) =>
  page.route("**/describePack", (route) =>
    route.fulfill({ json: { result }, headers: { "Access-Control-Allow-Origin": "*" } }),
  );

test("offline without a pack", async ({ openApp }) => {
  const { page } = await openApp();
  await expect(button(page, "Where to?")).toBeVisible();
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await capture(page, "offline-no-pack");
  await openOfflineMaps(page);
  await capture(page, "pack-wall");
});

test("the life of a pack", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  const manifest = await whenPackIsBuilt();
  await offer(page, null);
  await openOfflineMaps(page);
  await expect(page.getByText("Still being prepared")).toBeVisible();
  await capture(page, "pack-preparing");

  await offer(page, manifest);
  await expect(page.getByText("on your phone").first()).toContainText("Takes");
  await capture(page, "pack-offered");

  const heldPart = new Promise((hold) =>
    page.route(`**/${manifest.parts[2].sha256}`, hold, { times: 1 }),
  );
  await startDownload(page);
  const request = await heldPart;
  await capture(page, "pack-downloading");
  await request.abort();
  await capture(page, "pack-failed");

  await button(page, "Resume").tap();
  await whenDownloaded(page);
  await capture(page, "pack-ready");

  await offer(page, { ...manifest, version: "newer" });
  await page.reload();
  await expect(page.getByRole("button", { name: "Update" })).toBeVisible();
  await capture(page, "pack-update");

  await lapse(page);
  await expect(page.getByText("Premium has ended")).toBeVisible();
  await capture(page, "pack-lapsed");
  await button(page, "Delete offline map").tap();
  await capture(page, "pack-delete");
  await button(page, "Delete").tap();
  await expect(button(page, "Renew Premium")).toBeVisible();
});
