import { mailedCode } from "../../support/accountTraces";
import { button, expect, openTab } from "./app";

export function field(page, name) {
  return page.getByLabel(name, { exact: true });
}

/** On the sign-in screen, asks for a code. */
export async function askForCode(page, email) {
  await field(page, "E-mail address").fill(email);
  await button(page, "Send code").tap();
}

export async function enterMailedCode(page, email) {
  await expect(field(page, "Code")).toBeAttached();
  await field(page, "Code").fill(await mailedCode(email));
}

/** On the sign-in screen, signs in. */
export async function signInByPassword(page, { email, password }) {
  await button(page, "Use a password instead").tap();
  await field(page, "Password").fill(password);
  await field(page, "E-mail address").fill(email);
  await button(page, "Sign in").tap();
}

/** On the paywall, buys the chosen plan and waits to be sent back. */
export async function subscribe(page) {
  await button(page, "Subscribe").tap();
  await expect(button(page, "Subscribe")).toBeHidden();
}

/** Has the store end the signed-in driver's premium, now or in a while. */
export function lapse(page, inMs = 0) {
  return page.evaluate((ms) => globalThis.ompad.billing.expire(ms), inMs);
}

export async function openSignIn(page) {
  await openTab(page, "Account");
  await button(page, "Sign in or create an account").tap();
}

export async function openSettings(page) {
  await openTab(page, "Account");
  await button(page, "Settings").tap();
}

export async function signOut(page) {
  await openSettings(page);
  await button(page, "Sign out").tap();
  await button(page.getByRole("dialog"), "Sign out").tap();
  await expect(page.getByText("Driving as a guest")).toBeVisible();
}

/** All that the app keeps on the phone, as text. The fake store's own record isn't the app's. */
export function storedOnPhone(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage, "ompad.phone.fakeStore": null }));
}
