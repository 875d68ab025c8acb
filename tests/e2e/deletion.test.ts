import { randomUUID } from "node:crypto";
import { deleteAccount } from "@/core/api/account";
import { adminFirestore } from "@/dev/admin";
import { callOverHttp, idTokenOf } from "@/dev/callOverHttp";
import { documentsMentioning } from "../support/accountTraces";
import { saveFavouriteAndTrip } from "../support/savedDocuments";
import {
  askForCode,
  enterMailedCode,
  field,
  openSettings,
  storedOnPhone,
  subscribe,
} from "./support/account";
import { button, expect, openTab, test } from "./support/app";
import { capture } from "./support/screenshots";

const tracesOf = ({ id, email }) => documentsMentioning(adminFirestore, [id, email]);

test("Acceptance check 12: account deletion", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium", path: "/saved" });
  await saveFavouriteAndTrip(adminFirestore, login.id);
  await expect(page.getByText("Gran's house")).toBeVisible();

  await openSettings(page);
  await button(page, "Delete account").tap();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await capture(page, "delete-account");
  await button(page, "Delete my account").tap();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  expect(await tracesOf(login)).toEqual([]);

  await openTab(page, "Saved");
  await button(page, "Get Premium").tap();
  await askForCode(page, login.email);
  await enterMailedCode(page, login.email);
  await button(page, "Not now").tap();
  await subscribe(page);

  await expect(page.getByText("No favourites yet")).toBeVisible();
  await openTab(page, "History");
  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("deleting an account elsewhere signs this phone out and empties it", async ({ openApp }) => {
  const { page, login } = await openApp({ as: "premium", path: "/account" });

  await callOverHttp(deleteAccount, { confirmation: "DELETE" }, await idTokenOf(login));

  await expect(page.getByText("Driving as a guest")).toBeVisible();
  await expect.poll(() => storedOnPhone(page)).not.toContain(login.id);
});

test("a deletion that was only started finishes by itself", async () => {
  const id = randomUUID();
  await saveFavouriteAndTrip(adminFirestore, id);

  await adminFirestore.doc(`deletions/${id}`).set({ startedAt: new Date() });

  // The emulator may first have to start a worker for the trigger.
  await expect
    .poll(() => documentsMentioning(adminFirestore, [id]), { timeout: 60_000 })
    .toEqual([]);
});
