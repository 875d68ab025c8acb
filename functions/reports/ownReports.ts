import type { Transaction } from "firebase-admin/firestore";
import { Refusal } from "@/core/refusal";
import { eraseReport } from "@/core/reports/removal";
import { collection } from "../platform/firebase";
import { inTransaction, isAuthor, readLiveReport, readReport, writeReport } from "./documents";

export function changeOwnNote(reportId: string, userId: string, note: string): Promise<void> {
  return inTransaction(async (transaction) => {
    await checkIsAuthor(transaction, reportId, userId);
    writeReport(transaction, { ...(await readLiveReport(transaction, reportId)), note });
  });
}

export function eraseOwnReport(reportId: string, userId: string): Promise<void> {
  return inTransaction(async (transaction) => {
    await checkIsAuthor(transaction, reportId, userId);
    writeReport(transaction, eraseReport(await readReport(transaction, reportId)));
    transaction.delete(collection("reportPhotos").doc(reportId));
  });
}

async function checkIsAuthor(
  transaction: Transaction,
  reportId: string,
  userId: string,
): Promise<void> {
  if (!(await isAuthor(transaction, reportId, userId))) {
    throw new Refusal("forbidden", "Only the driver who sent a report can change it.");
  }
}
