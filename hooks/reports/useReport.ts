import { useEffect, useMemo, useState } from "react";
import type { Refusal } from "@/core/refusal";
import type { Report } from "@/core/reports/types";
import { useServices } from "@/providers/services";
import { useLiveReports } from "./useLiveReports";

type WatchedReport =
  | { status: "live"; report: Report }
  | { status: "loading" | "ended" }
  | { status: "failed"; error: Refusal };

/** Follows one report. A copy that the caller already has shows at once, and without a connection. */
export function useReport(reportId: string, known?: Report): WatchedReport {
  const { reports } = useServices();
  const [latest, setLatest] = useState<Report | null | undefined>(known);
  const [error, setError] = useState<Refusal>();
  useEffect(() => reports.watchOne(reportId, setLatest, setError), [reports, reportId]);

  const [report] = useLiveReports(useMemo(() => (latest ? [latest] : []), [latest]));
  if (report) return { status: "live", report };
  if (latest !== undefined) return { status: "ended" };
  return error ? { status: "failed", error } : { status: "loading" };
}
