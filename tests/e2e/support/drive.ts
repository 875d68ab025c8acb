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

/** Drives on in short hops until the top of the screen shows the words, however briefly. */
export function driveUntil(page, words) {
  return page.evaluate(async (wanted) => {
    const panel = document.querySelector('[data-testid="manoeuvre"]').parentElement;
    for (let hop = 0; hop < 500; hop++) {
      globalThis.ompad.location.skip(5);
      // React has drawn by the next microtask, and no reply can have come by then.
      await Promise.resolve();
      if (panel.textContent.includes(wanted)) return;
      if (hop % 10 === 9) await new Promise((resolve) => setTimeout(resolve));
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
