import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { closeReportSheets, hostReportSheets, useReportSheetStore } from "@/store/reportSheetStore";
import { NewReportSheet } from "./NewReportSheet";
import { QueuedReportSheet } from "./QueuedReportSheet";
import { ReportDetail } from "./ReportDetail";
import { ReportListSheet } from "./ReportListSheet";
import { ThanksSheet } from "./ThanksSheet";

/** Draws whichever report sheet is open, on the screen that renders this. */
export function ReportSheets(): ReactElement | null {
  const { draft, view } = useReportSheetStore();
  useFocusEffect(hostReportSheets);

  if (draft) return <NewReportSheet key={draft.id} draft={draft} />;
  switch (view?.kind) {
    case "report": {
      const { id, type } = view.report;
      return (
        <ReportDetail
          key={id}
          reportId={id}
          type={type}
          pinned={view.report}
          onClose={closeReportSheets}
        />
      );
    }
    case "list":
      return <ReportListSheet reports={view.reports} />;
    case "queued":
      return <QueuedReportSheet key={view.reportId} reportId={view.reportId} />;
    case "thanks":
      return <ThanksSheet outcome={view.outcome} />;
    default:
      return null;
  }
}
