import type { Transaction } from "firebase-admin/firestore";
import { fromDocument, toDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { latestExpiry } from "@/core/reports/lifetime";
import type { Ballot, Report, Vote } from "@/core/reports/types";
import { castVote } from "@/core/reports/voting";
import { collection } from "../platform/firebase";
import { inTransaction, isAuthor, readLiveReport, writeReport } from "./documents";

export function takeVote(reportId: string, userId: string, vote: Vote): Promise<void> {
  return inTransaction(async (transaction) => {
    const report = await readLiveReport(transaction, reportId);
    if (await isAuthor(transaction, reportId, userId)) {
      throw new Refusal("forbidden", "You can't vote on your own report.");
    }
    await recordVote(transaction, report, userId, vote);
  });
}

export async function recordVote(
  transaction: Transaction,
  report: Report,
  userId: string,
  vote: Vote,
): Promise<void> {
  const ref = collection("reportVotes").doc(`${report.id}_${userId}`);
  const earlier = await transaction.get(ref);
  const cast = castVote(report, earlier.exists ? fromDocument<Ballot>(earlier) : null, vote);

  const times = { at: Date.now(), expiresAt: latestExpiry(report) };
  transaction.set(ref, toDocument({ reportId: report.id, userId, ...cast.ballot, ...times }));
  writeReport(transaction, cast.report);
}
