import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import type { LngLat } from "@/core/geo/types";
import type { Report, ReportType } from "@/core/reports/types";
import type { SendOutcome } from "@/lib/filingWords";
import { usePositionStore } from "./positionStore";

/** A report that is being written. */
export interface ReportDraft {
  id: string;
  type: ReportType | null;
  note: string;
  photo: string | null;
  at: LngLat | null;
  isMapPick: boolean;
}

export type ReportView =
  | { kind: "report"; report: Report }
  | { kind: "list"; reports: Report[] }
  | { kind: "queued"; reportId: string }
  | { kind: "thanks"; outcome: SendOutcome };

interface ReportSheets {
  draft: ReportDraft | null;
  view: ReportView | null;
}

const CLOSED: ReportSheets = { draft: null, view: null };

export const useReportSheetStore = create<ReportSheets>(() => CLOSED);

/** With no map pick, the report stays where the driver is now, however far they go while typing. */
export function startDraft(mapPick?: LngLat): void {
  const at = mapPick ?? usePositionStore.getState().fix?.at ?? null;
  const draft = {
    id: randomUUID(),
    type: null,
    note: "",
    photo: null,
    at,
    isMapPick: mapPick !== undefined,
  };
  useReportSheetStore.setState({ draft, view: null });
}

export function changeDraft(changes: Partial<ReportDraft>): void {
  useReportSheetStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

export function thankForDraft(outcome: SendOutcome): void {
  useReportSheetStore.setState({ draft: null, view: { kind: "thanks", outcome } });
}

export function closeReportSheets(): void {
  useReportSheetStore.setState(CLOSED);
}

let hostsInFront = 0;

/** For as long as a screen that draws the sheets is in front. */
export function hostReportSheets(): () => void {
  hostsInFront++;
  return () => void hostsInFront--;
}

/** Does nothing on a screen without the sheets, or the next screen would open it by surprise. */
export function openReportView(view: ReportView): void {
  if (hostsInFront > 0) useReportSheetStore.setState({ view });
}
