import { fileReport } from "@/core/api/reports";
import { fromDocument } from "@/core/documents";
import { distanceM } from "@/core/geo/measure";
import { adminFirestore } from "@/dev/admin";
import { callOverHttp, idTokenOf } from "@/dev/callOverHttp";
import { createLogin } from "@/dev/seed/drivers";
import { deleteReports } from "@/dev/seed/reportDocuments";
import { newReport } from "../../support/reports";
import { openSettings } from "./account";
import { button, expect } from "./app";
import { drawn, panTo, tapMap } from "./map";

const NEAR_M = 400;

/** Puts the phone at a spot, with the map close in on it. */
export async function standAt(page, at) {
  await page.evaluate((position) => globalThis.ompad.location.moveTo(position), at);
  await panTo(page, at, 16);
}

export async function startReport(page, label) {
  await button(page, "Report").tap();
  await page.getByRole("radio", { name: label }).tap();
}

export async function sendReport(page, label) {
  await startReport(page, label);
  await button(page, "Send report").tap();
}

export function sheetTitled(page, name) {
  return page.getByRole("dialog").getByRole("heading", { name, exact: true });
}

/** Calls a function as a new driver who has no phone in the test. */
export async function asAnotherDriver(endpoint, request) {
  return callOverHttp(endpoint, request, await idTokenOf(await createLogin("free")));
}

export function fileAsAnotherDriver(fields) {
  return asAnotherDriver(fileReport, newReport(fields));
}

export async function pinsNear(page, at) {
  const { pins } = await drawn(page);
  return pins.filter((pin) => distanceM(pin.at, at) < NEAR_M).map(({ label }) => label);
}

export async function tapPin(page, at, label) {
  await expect.poll(() => pinsNear(page, at)).toContain(label);
  await tapMap(page, at);
}

export async function reportsNear(at) {
  const reports = (await adminFirestore.collection("reports").get()).docs.map(fromDocument);
  return reports.filter(({ lng, lat }) => distanceM([lng, lat], at) < NEAR_M);
}

export async function clearReportsNear(at) {
  await deleteReports(await reportsNear(at));
}

export async function choosePhoto(page, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose photo").tap();
  await (await choosing).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByText("Photo added")).toBeVisible();
}

export async function turnAlertsOn(page) {
  await openSettings(page);
  const areaSent = page.waitForResponse(
    (reply) => reply.url().endsWith("/setAlertArea") && reply.status() === 200,
  );
  await page.getByRole("switch", { name: "Incident alerts" }).tap();
  await areaSent;
}
