import { DAY_MS } from "@/core/time";
import { createLogin } from "@/dev/seed/drivers";
import { lapse, signInByPassword, subscribe } from "./support/account";
import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";

const voiceSwitch = (page) => page.getByRole("switch", { name: "Voice guidance" });

test("a guest who meets a gate signs in, subscribes and lands back where they were", async ({
  openApp,
}) => {
  const { page } = await openApp({ path: "/account" });

  await page.getByRole("button", { name: "Get Premium" }).tap();
  await signInByPassword(page, await createLogin("free"));
  await expect(page.getByText("R49,99")).toBeVisible();
  await capture(page, "paywall");
  await subscribe(page);

  await expect(page.getByText("Manage subscription")).toBeVisible();
});

test("a declined payment leaves the driver free", async ({ openApp }) => {
  const { page } = await openApp({ as: "free", path: "/settings" });
  await page.evaluate(() => globalThis.ompad.billing.answerWith("Refuse"));

  await voiceSwitch(page).tap();
  await button(page, "Subscribe").tap();
  await expect(page.getByText("The store declined the payment.")).toBeVisible();
  await capture(page, "paywall-declined");
  await button(page, "Back").tap();

  await expect(voiceSwitch(page)).not.toBeChecked();
});

test("restoring a purchase unlocks what the driver was reaching for", async ({ openApp }) => {
  const { page } = await openApp({ as: "free", path: "/settings" });
  await voiceSwitch(page).tap();
  await page.evaluate(() => globalThis.ompad.billing.buyElsewhere());

  await button(page, "Restore purchases").tap();

  await expect(voiceSwitch(page)).toBeChecked();
  await capture(page, "settings-premium");
});

test("premium lapses at its expiry time, also with no connection", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium", path: "/account" });
  await expect(page.getByText("Manage subscription")).toBeVisible();
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));

  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

  await expect(page.getByText("Renew Premium")).toBeVisible();
});

test("a driver whose premium has ended can subscribe again", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium", path: "/account" });
  await lapse(page);
  await capture(page, "account-lapsed");

  await page.getByRole("button", { name: "Renew Premium" }).tap();
  await subscribe(page);

  await expect(page.getByText("Manage subscription")).toBeVisible();
});
