import { randomUUID } from "node:crypto";
import { toDocument } from "@/core/documents";
import type { LngLat } from "@/core/geo/types";
import { cellsAt } from "@/core/reports/cells";
import { createReport, positionOf } from "@/core/reports/filing";
import type { Report, ReportType } from "@/core/reports/types";
import { FieldValue } from "firebase-admin/firestore";
import { adminFirestore } from "../admin";

export type ReportSketch = Partial<Report> & { type: ReportType; at: LngLat };

const marker = adminFirestore.doc("reportChanges/latest");

/** Puts reports with no author in the emulator. They steer routes and send alerts like any other. */
export async function storeReports(sketches: ReportSketch[]): Promise<Report[]> {
  const reports = sketches.map(fillIn);
  const batch = adminFirestore.batch();
  for (const report of reports) {
    const lookups = { cells: cellsAt(positionOf(report)), changedAt: FieldValue.serverTimestamp() };
    batch.set(adminFirestore.doc(`reports/${report.id}`), { ...toDocument(report), ...lookups });
  }
  await batch.set(marker, { changes: FieldValue.increment(1) }, { merge: true }).commit();
  return reports;
}

export async function deleteReports(reports: { id: string }[]): Promise<void> {
  const batch = adminFirestore.batch();
  for (const { id } of reports) batch.delete(adminFirestore.doc(`reports/${id}`));
  // Routing can't see a deleted document, but reads everything afresh when the marker is new.
  await batch.delete(marker).commit();
  await marker.set({ changes: FieldValue.increment(1) }, { merge: true });
}

function fillIn({ at: [lng, lat], createdAt = Date.now(), ...fields }: ReportSketch): Report {
  const sent = { id: randomUUID(), type: fields.type, lng, lat, note: "", photo: null, createdAt };
  return { ...createReport(sent, createdAt), ...fields };
}
