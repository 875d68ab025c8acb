import { FieldValue, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { fromDocument, toDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { cellsAt } from "@/core/reports/cells";
import { positionOf } from "@/core/reports/filing";
import { isLive } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { collection, firestore } from "../platform/firebase";

// When many instances want one report, each round of retries may let only one through.
const MOST_ATTEMPTS = 25;

const ENDED_MESSAGE = "This report is no longer on the map.";

export function inTransaction<Result>(
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(work, { maxAttempts: MOST_ATTEMPTS });
}

/** Written with every report, so that one read tells routing whether anything has changed. */
export function changeMarker(): DocumentReference {
  return collection("reportChanges").doc("latest");
}

export function writeReport(transaction: Transaction, report: Report): void {
  const changedAt = FieldValue.serverTimestamp();
  const cells = cellsAt(positionOf(report));
  transaction.set(collection("reports").doc(report.id), {
    ...toDocument(report),
    cells,
    changedAt,
  });
  transaction.set(changeMarker(), { changes: FieldValue.increment(1) }, { merge: true });
}

export async function readReport(transaction: Transaction, reportId: string): Promise<Report> {
  const snapshot = await transaction.get(collection("reports").doc(reportId));
  if (!snapshot.exists) throw new Refusal("notFound", ENDED_MESSAGE);
  return fromDocument<Report>(snapshot);
}

export async function readLiveReport(transaction: Transaction, reportId: string): Promise<Report> {
  const report = await readReport(transaction, reportId);
  if (!isLive(report, Date.now())) throw new Refusal("notFound", ENDED_MESSAGE);
  return report;
}

export async function findLiveReport(reportId: string): Promise<Report | null> {
  const snapshot = await collection("reports").doc(reportId).get();
  const report = snapshot.exists ? fromDocument<Report>(snapshot) : null;
  return report && isLive(report, Date.now()) ? report : null;
}

export function changeReport(reportId: string, change: (report: Report) => Report): Promise<void> {
  return inTransaction(async (transaction) => {
    writeReport(transaction, change(await readReport(transaction, reportId)));
  });
}

export async function isAuthor(
  transaction: Transaction,
  reportId: string,
  userId: string,
): Promise<boolean> {
  const authorship = await transaction.get(collection("reportAuthors").doc(reportId));
  return authorship.get("authorId") === userId;
}
