import { Refusal } from "../refusal";
import type { Report } from "./types";

/** A moderator agrees with the flags: the report is gone for good. */
export function hideReport(report: Report): Report {
  checkIsWaiting(report);
  return { ...report, status: "removed" };
}

/** A moderator overrules the flags, so only other drivers' flags can hide it again. */
export function restoreReport(report: Report, now: number): Report {
  checkIsWaiting(report);
  const status = report.expiresAt > now ? "active" : "expired";
  return { ...report, status, flags: 0, timesRestored: report.timesRestored + 1 };
}

function checkIsWaiting(report: Report): void {
  if (report.status !== "hidden") {
    throw new Refusal("notFound", "This report has already been dealt with.");
  }
}

/** Leaves an empty shell, from which routing learns that the report is gone. */
export function eraseReport(report: Report): Report {
  return { ...report, status: "removed", lat: 0, lng: 0, note: "", photoUrl: null };
}

/** What stays of a report once its author has deleted their account. */
export function disownReport(report: Report): Report {
  return report.confirmations > 0 ? { ...report, note: "", photoUrl: null } : eraseReport(report);
}
