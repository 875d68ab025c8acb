import { isDeepStrictEqual } from "node:util";
import { fromDocument } from "@/core/documents";
import { disownReport } from "@/core/reports/removal";
import type { Report } from "@/core/reports/types";
import { collection } from "../platform/firebase";
import { inTransaction, writeReport } from "./documents";

/** Removes a user's reports, photos and votes. Counts stay as they are. Safe to run again. */
export async function removeUserReports(userId: string): Promise<void> {
  const authored = await collection("reportAuthors").where("authorId", "==", userId).get();
  for (const { id } of authored.docs) await disown(id);

  const votes = await collection("reportVotes").where("userId", "==", userId).get();
  await Promise.all(votes.docs.map(({ ref }) => ref.delete()));
}

function disown(reportId: string): Promise<void> {
  return inTransaction(async (transaction) => {
    const snapshot = await transaction.get(collection("reports").doc(reportId));
    if (snapshot.exists) {
      const report = fromDocument<Report>(snapshot);
      const disowned = disownReport(report);
      // Pins that all change in the same second would look like one person's.
      if (!isDeepStrictEqual(disowned, report)) writeReport(transaction, disowned);
    }
    transaction.delete(collection("reportPhotos").doc(reportId));
    transaction.delete(collection("reportAuthors").doc(reportId));
  });
}
