import { planRoute } from "@/core/api/routing";
import { pointAlong } from "@/core/geo/clip";
import { distanceM, distanceToLineM, distancesAlongM } from "@/core/geo/measure";
import { lineOf, TRIPS_A_PAGE } from "@/core/history/trip";
import { callOverHttp } from "@/dev/callOverHttp";
import { createLogin } from "@/dev/seed/drivers";
import { deleteReports, storeReports } from "@/dev/seed/reportDocuments";
import { LIGHT } from "@/lib/theme";
import { subscribe } from "./support/account";
import { button, expect, test } from "./support/app";
import {
  car,
  driveToEnd,
  driveUntil,
  manoeuvre,
  savedTrips,
  spoken,
  startDrive,
} from "./support/drive";
import { driverWithTrips, openHistory } from "./support/history";
import { drawn } from "./support/map";
import { capture } from "./support/screenshots";
import { pickPlace } from "./support/search";
import { planTrip, searchFor } from "./support/trip";
import { enters, giveZones } from "./support/zones";

const RONDEBOSCH = [18.465227, -33.981051];
const CITY_HALL = { name: "Cape Town City Hall", at: [18.4238, -33.9253] };

const halfwayAlong = (line) => pointAlong(line, distancesAlongM(line).at(-1) / 2);

async function linesAhead(page) {
  return (await drawn(page)).lines
    .filter(({ color }) => color === LIGHT.accent)
    .map(({ points }) => points);
}

async function usualWayToTown() {
  const request = {
    from: RONDEBOSCH,
    to: CITY_HALL.at,
    departAt: Date.now(),
    stayOnFreeways: false,
    ignoredZoneIds: [],
  };
  return (await callOverHttp(planRoute, request)).routes[0].line;
}

test("Acceptance check 6: paywall gate", async ({ openApp }) => {
  const { page } = await openApp({ as: "free" });
  await planTrip(page, { to: CITY_HALL.name });
  await startDrive(page);
  await capture(page, "drive-start");

  await button(page, "Turn voice on").tap();
  await expect(button(page, "Subscribe")).toBeVisible();
  expect(await spoken(page)).toEqual([]);
  await subscribe(page);

  await expect(button(page, "Turn voice off")).toBeVisible();
  await driveToEnd(page);
  const said = await spoken(page);
  expect(said[0]).toMatch(/^Head /);
  expect(said).toContainEqual(expect.stringMatching(/^In \d+ metres, /));
  expect(said.at(-1)).toBe("You have arrived.");
});

test("a missed turn is rerouted around the driver's zone, and the trip is saved on arrival", async ({
  openApp,
}) => {
  const login = await createLogin("premium");
  const usualWay = await usualWayToTown();
  const shape = { type: "Point", coordinates: halfwayAlong(usualWay), radiusM: 200 };
  await giveZones(login, { shape });
  const { page } = await openApp({ as: login });
  await planTrip(page, { from: RONDEBOSCH, to: CITY_HALL.name });
  await startDrive(page);

  // Out of habit, the driver carries on towards the zone.
  await car(page, "driveAlong", usualWay);
  await driveUntil(page, "Off route");
  await expect(manoeuvre(page)).not.toContainText("Off route");
  expect((await linesAhead(page)).map((line) => enters(line, shape))).toEqual([false, false]);

  await driveToEnd(page);
  await capture(page, "drive-arrived");
  await expect.poll(() => savedTrips(login)).toHaveLength(1);
  const driven = lineOf((await savedTrips(login))[0]);
  expect(enters(driven, shape)).toBe(false);
  expect(distanceM(driven.at(-1), CITY_HALL.at)).toBeLessThan(500);

  await button(page, "Done").tap();
  await openHistory(page);
  await page.getByRole("button", { name: CITY_HALL.name }).tap();
  await expect(page.getByLabel(/^Hazards avoided: \d+$/)).toBeVisible();
  await capture(page, "history-trip");
  await button(page, "Delete trip").tap();
  await button(page, "Delete").tap();
  await expect(page.getByText("No trips yet")).toBeVisible();
  await capture(page, "history-empty");
});

test("a closure reported ahead offers the way around", async ({ openApp }) => {
  const { page } = await openApp();
  const at = halfwayAlong(await planTrip(page, { to: CITY_HALL.name }));
  await startDrive(page);

  const reports = await storeReports([{ type: "closure", at }]);
  try {
    await expect(page.getByText(/^Road closure in /)).toBeVisible();
    await capture(page, "drive-detour");
    await button(page, "Go around").tap();
  } finally {
    await deleteReports(reports);
  }

  await expect(button(page, "Go around")).toBeHidden();
  const clearancesM = (await linesAhead(page)).map((line) => distanceToLineM(at, line));
  expect(clearancesM.map((metres) => metres > 30)).toEqual([true, true]);
});

test("a drive resumes after the app is killed, and ending it offline saves one trip later", async ({
  openApp,
}) => {
  const { page, login } = await openApp({ as: "premium" });
  await planTrip(page, { to: CITY_HALL.name });
  await startDrive(page);
  await car(page, "skip", 120);
  const nextTurn = await manoeuvre(page)
    .getByLabel(/^Then: /)
    .getAttribute("aria-label");

  await page.reload();
  await expect(page.getByText("Unfinished drive")).toBeVisible();
  await capture(page, "drive-resume");
  await button(page, "Resume").tap();
  await expect(manoeuvre(page).getByLabel(nextTurn)).toBeVisible();

  await page.evaluate(() => globalThis.ompad.connection.setCut(true));
  await expect(page.getByRole("alert").getByText("No connection")).toBeVisible();
  await button(page, "End").tap();
  await expect(button(page, "Where to?")).toBeVisible();
  expect(await savedTrips(login)).toEqual([]);

  await page.reload();
  await expect.poll(() => savedTrips(login)).toHaveLength(1);
});

test("with a typed origin and no location, Start shows the steps and what to do", async ({
  openApp,
}) => {
  const { page } = await openApp();
  await expect(button(page, "Where to?")).toBeVisible();
  await car(page, "set", { permission: "askable" });
  await searchFor(page, CITY_HALL.name);
  await button(page, "Type a starting point").tap();
  await pickPlace(page, "Canal Walk");

  await button(page, "Start").tap();

  await expect(page.getByText("Guidance needs your location")).toBeVisible();
  await expect(page.getByText("Arrive at your destination")).toBeAttached();
  await capture(page, "drive-no-location");

  for (const remedy of ["Allow", "From here"]) {
    await button(page, remedy).tap();
    await button(page, "Start").tap();
  }
  await expect(page.getByLabel("Speed 60 km/h")).toBeVisible();
});

test("history loads older trips as it scrolls, and can be deleted all at once", async ({
  openApp,
}) => {
  const login = await driverWithTrips("premium", [
    ...Array(TRIPS_A_PAGE).fill("Work"),
    "The beach",
  ]);
  const { page } = await openApp({ as: login });
  await openHistory(page);

  await expect(async () => {
    await page.getByTestId("trips").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText("The beach")).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(page, "Delete all").tap();
  await button(page, "Delete").tap();
  await expect(page.getByText("No trips yet")).toBeVisible();
  expect(await savedTrips(login)).toEqual([]);
});
