import type { Transaction } from "firebase-admin/firestore";
import type { Filing, NewReport } from "@/core/api/reports";
import { fromDocument, toDocument } from "@/core/documents";
import type { Area } from "@/core/geo/types";
import { Refusal } from "@/core/refusal";
import { cellsAround } from "@/core/reports/cells";
import {
  checkPlace,
  createReport,
  findOriginal,
  MERGE_RADIUS_M,
  positionOf,
} from "@/core/reports/filing";
import { plainJpeg } from "@/core/reports/jpeg";
import { latestExpiry } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { HOUR_MS } from "@/core/time";
import { collection } from "../platform/firebase";
import { checkRateLimit, type RateLimit } from "../platform/rateLimit";
import { inTransaction, isAuthor, writeReport } from "./documents";
import { writePhoto } from "./photos";
import { recordVote } from "./votes";

const REPORT_LIMIT: RateLimit = {
  name: "reports",
  most: 10,
  windowMs: HOUR_MS,
  message: "You can send 10 reports an hour. Please try again later.",
};

export function takeReport(sent: NewReport, authorId: string, coverage: Area): Promise<Filing> {
  checkPlace(sent, coverage);
  const jpeg = sent.photo === null ? null : plainJpeg(Buffer.from(sent.photo, "base64"));

  return inTransaction(async (transaction) => {
    const earlier = await readEarlierFiling(transaction, sent.id, authorId);
    if (earlier) return earlier;

    const now = Date.now();
    const report = createReport(sent, now);
    const countUse = await checkRateLimit(transaction, REPORT_LIMIT, authorId, now);
    const original = findOriginal(report, await readNeighbours(transaction, report), now);
    const filing = original
      ? await merge(transaction, original, authorId)
      : publish(transaction, report, jpeg);

    countUse();
    const authorship = { authorId, ...filing, expiresAt: latestExpiry(report) };
    transaction.set(collection("reportAuthors").doc(sent.id), toDocument(authorship));
    return filing;
  });
}

/** A phone that missed the reply sends the same report again, and gets the same answer. */
async function readEarlierFiling(
  transaction: Transaction,
  id: string,
  authorId: string,
): Promise<Filing | null> {
  const [authorship, report] = await transaction.getAll(
    collection("reportAuthors").doc(id),
    collection("reports").doc(id),
  );
  if (authorship.get("authorId") === authorId) {
    return { outcome: authorship.get("outcome"), reportId: authorship.get("reportId") };
  }
  if (authorship.exists || report.exists) {
    throw new Refusal("invalid", "That report's id is already in use.");
  }
  return null;
}

async function readNeighbours(transaction: Transaction, report: Report): Promise<Report[]> {
  const cells = cellsAround(positionOf(report), MERGE_RADIUS_M);
  const { docs } = await transaction.get(
    collection("reports").where("cells", "array-contains-any", cells),
  );
  return docs.map(fromDocument<Report>);
}

async function merge(transaction: Transaction, original: Report, userId: string): Promise<Filing> {
  const reportId = original.id;
  if (await isAuthor(transaction, reportId, userId)) return { outcome: "alreadyYours", reportId };
  await recordVote(transaction, original, userId, "still");
  return { outcome: "confirmed", reportId };
}

function publish(transaction: Transaction, report: Report, jpeg: Uint8Array | null): Filing {
  const photoUrl = jpeg && writePhoto(transaction, report, jpeg);
  writeReport(transaction, { ...report, photoUrl });
  return { outcome: "filed", reportId: report.id };
}
