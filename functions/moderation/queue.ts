import type { Ruling } from "@/core/api/moderation";
import { fromDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { hideReport, restoreReport } from "@/core/reports/removal";
import type { Report } from "@/core/reports/types";
import { collection } from "../platform/firebase";
import { changeReport } from "../reports/documents";
import { readPhoto } from "../reports/photos";

const MOST_LISTED = 100;

/** The soonest to expire come first, which puts incidents and closures ahead of potholes. */
export async function listQueue(): Promise<Report[]> {
  const { docs } = await collection("reports")
    .where("status", "==", "hidden")
    .where("expiresAt", ">", new Date())
    .orderBy("expiresAt")
    .limit(MOST_LISTED)
    .get();
  return docs.map((doc) => fromDocument<Report>(doc));
}

export async function photoInQueue({ reportId }: { reportId: string }): Promise<string> {
  const report = await collection("reports").doc(reportId).get();
  const jpeg = report.get("status") === "hidden" ? await readPhoto(reportId) : null;
  if (!jpeg) throw new Refusal("notFound", "This photo is no longer in the queue.");
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

export function applyRuling({ reportId, action }: Ruling): Promise<void> {
  return changeReport(reportId, (report) =>
    action === "hide" ? hideReport(report) : restoreReport(report, Date.now()),
  );
}
