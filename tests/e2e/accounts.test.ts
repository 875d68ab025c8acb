import { randomUUID } from "node:crypto";
import { adminFirestore } from "@/dev/admin";
import { createLogin } from "@/dev/seed/drivers";
import { saveFavouriteAndTrip } from "../support/savedDocuments";
import {
  askForCode,
  enterMailedCode,
  field,
  openSettings,
  openSignIn,
  signInByPassword,
  signOut,
  storedOnPhone,
} from "./support/account";
import { button, expect, openTab, test } from "./support/app";
import { capture } from "./support/screenshots";

test("a new driver proves an address by code and is still signed in after a restart", async ({
  openApp,
}) => {
  const { page } = await openApp({ isWelcomed: false });
  const email = `${randomUUID().slice(0, 8)}@ompad.test`;
  await button(page, "Sign in or create an account").tap();
  await capture(page, "sign-in");

  await askForCode(page, ` ${email.toUpperCase()} `);
  await enterMailedCode(page, email);
  await button(page, "Not now").tap();
  await button(page, "Allow location").tap();
  await openTab(page, "Account");
  await page.goto("/account");

  await expect(page.getByText(email)).toBeVisible();
  await capture(page, "account-free");
});

test("a forgotten password is replaced by code, and the new one signs in", async ({ openApp }) => {
  const { page } = await openApp({ path: "/account" });
  const { email } = await createLogin("free");
  await capture(page, "account-guest");
  await openSignIn(page);
  await button(page, "Use a password instead").tap();
  await button(page, "Forgot your password?").tap();
  await askForCode(page, email);
  await enterMailedCode(page, email);
  await field(page, "New password").fill("the long way round");
  await capture(page, "sign-in-new-password");
  await button(page, "Save password").tap();
  await signOut(page);

  await openSignIn(page);
  await signInByPassword(page, { email, password: "the long way round" });

  await expect(button(page, "Settings")).toBeVisible();
});

test("signing out leaves nothing of the driver on the phone", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium", path: "/account" });
  await saveFavouriteAndTrip(adminFirestore, login.id);
  await expect.poll(() => storedOnPhone(page)).toContain("Gran's house");
  await capture(page, "account-premium");

  await signOut(page);

  await expect.poll(() => storedOnPhone(page)).not.toMatch(new RegExp(`${login.id}|Gran's house`));
});

test("a setting changed offline reaches the account after a restart", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "free", path: "/account" });
  await openSettings(page);
  await capture(page, "settings-free");
  await page.evaluate(() => globalThis.ompad.connection.setCut(true));

  await page.getByRole("switch", { name: "Share my speeds" }).tap();
  await page.reload();

  const profile = adminFirestore.doc(`users/${login.id}`);
  await expect.poll(async () => (await profile.get()).get("shareSpeeds")).toBe(false);
});
