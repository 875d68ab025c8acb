import { fromDocument } from "@/core/documents";
import { adminFirestore } from "@/dev/admin";
import { button, expect } from "./app";

export function manoeuvre(page) {
  return page.getByTestId("manoeuvre");
}

/** Calls the simulated location, as in `car(page, "skip", 30)`. */
export function car(page, action, value = undefined) {
  return page.evaluate(
    ([name, argument]) => globalThis.ompad.location[name](argument),
    [action, value],
  );
}

/** From Route options, starts navigating with the car parked: it moves only when told to skip. */
export async function startDrive(page) {
  await car(page, "setSpeed", 0);
  await button(page, "Start").tap();
  await expect(manoeuvre(page)).toBeVisible();
}

export async function driveToEnd(page) {
  await expect(async () => {
    await car(page, "skip", 600);
    await expect(page.getByText("You've arrived")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

/** Drives on, without waiting for anything, until the banner shows the words. */
export function driveUntil(page, words) {
  return page.evaluate(async (wanted) => {
    for (let second = 0; second < 3600; second++) {
      if (
        document
          .querySelector('[data-testid="manoeuvre"]')
          .parentElement.textContent.includes(wanted)
      )
        return;
      globalThis.ompad.location.skip(1);
      await Promise.resolve();
    }
    throw new Error(`The drive never showed "${wanted}".`);
  }, words);
}

export function spoken(page) {
  return page.evaluate(() => globalThis.ompad.speech.said);
}

export async function savedTrips(login) {
  const { docs } = await adminFirestore.collection("trips").where("userId", "==", login.id).get();
  return docs.map(fromDocument);
}
