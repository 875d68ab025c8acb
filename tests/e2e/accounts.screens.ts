import { createLogin } from "@/dev/seed/drivers";
import { anyCodeBut, mailedCode } from "../support/accountTraces";
import {
  askForCode,
  enterMailedCode,
  field,
  openSettings,
  signInByPassword,
} from "./support/account";
import { button, expect, test } from "./support/app";
import { capture } from "./support/screenshots";

test("signing in, when things go wrong", async ({ openApp }) => {
  const { page } = await openApp({ path: "/sign-in" });
  const { email } = await createLogin("free");
  await askForCode(page, "not an address");
  await capture(page, "sign-in-bad-address");

  await signInByPassword(page, { email, password: "not the password" });
  await expect(page.getByText(/don.t match/)).toBeVisible();
  await capture(page, "sign-in-wrong-password");

  await button(page, "Back").tap();
  await askForCode(page, email);
  await field(page, "Code").fill("482");
  await capture(page, "sign-in-code");
  await field(page, "Code").fill(anyCodeBut(await mailedCode(email)));
  await expect(page.getByText(/isn.t right/)).toBeVisible();
  await capture(page, "sign-in-wrong-code");
});

test("a moderator's account", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "moderator", path: "/account" });
  await capture(page, "account-moderator");
  await openSettings(page);
  await button(page, "Set a new password").tap();
  await capture(page, "change-password");
  await button(page, "Send code").tap();
  await enterMailedCode(page, login.email);
  await field(page, "New password").fill("the long way round");
  await button(page, "Save password").tap();
  await button(page, "OK").tap();
  await button(page, "Sign out").tap();
  await capture(page, "sign-out");
});

test("the paywall's notices", async ({ openApp }) => {
  const { page } = await openApp({ as: "free", path: "/paywall?feature=alerts" });
  await page.evaluate(() => globalThis.ompad.billing.answerWith("Defer"));
  await button(page, "Subscribe").tap();
  await capture(page, "paywall-pending");
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await capture(page, "paywall-offline");
});

test("About", async ({ openApp }) => {
  const { page } = await openApp({ path: "/account" });
  await button(page, "About Ompad").tap();
  await capture(page, "about");
  await page.getByText("Open Database Licence").scrollIntoViewIfNeeded();
  await capture(page, "about-credits");
});
