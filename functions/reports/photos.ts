import type { Transaction } from "firebase-admin/firestore";
import { onRequest, type HttpsFunction } from "firebase-functions/https";
import { idSchema } from "@/core/api/endpoint";
import { toDocument } from "@/core/documents";
import { latestExpiry } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { collection } from "../platform/firebase";
import { DEFAULT_OPTIONS } from "../platform/options";
import { findLiveReport } from "./documents";

/** Gives the photo's address. */
export function writePhoto(transaction: Transaction, report: Report, jpeg: Uint8Array): string {
  transaction.set(
    collection("reportPhotos").doc(report.id),
    toDocument({ jpeg, expiresAt: latestExpiry(report) }),
  );
  return `reportPhoto?id=${report.id}`;
}

export async function readPhoto(reportId: string): Promise<Buffer | null> {
  return (await collection("reportPhotos").doc(reportId).get()).get("jpeg") ?? null;
}

export const reportPhoto: HttpsFunction = onRequest(
  { ...DEFAULT_OPTIONS, invoker: "public" },
  async (request, response) => {
    const { data: reportId } = idSchema.safeParse(request.query.id);
    const report = reportId === undefined ? null : await findLiveReport(reportId);
    const jpeg = report && (await readPhoto(report.id));

    // A cached copy would outlast the report's being hidden.
    response.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
    if (jpeg) response.type("image/jpeg").send(jpeg);
    else response.sendStatus(404);
  },
);
