import { useEffect, useState } from "react";
import type { Bounds } from "@/core/geo/types";
import { cellsIn } from "@/core/reports/cells";
import type { Report } from "@/core/reports/types";
import { useServices } from "@/providers/services";
import { useReportCacheStore } from "@/store/reportCacheStore";
import { showToast } from "@/store/toastStore";
import { useLiveReports } from "./useLiveReports";

// Bounds what a zoomed-out map reads. The potholes left out appear on zooming in.
const MOST_REPORTS_IN_VIEW = 300;

/** The live reports in and around some bounds. Offline, the last ones known. */
export function useReportsIn(bounds: Bounds | undefined): Report[] {
  const { reports } = useServices();
  // A phone with a pack already keeps the whole metro's reports up to date.
  const wholeMetro = useReportCacheStore((cache) =>
    cache.freshAt === null ? null : cache.reports,
  );
  const [watched, setWatched] = useState<Report[]>([]);
  const [attempt, setAttempt] = useState(0);
  const cells = bounds && !wholeMetro ? cellsIn(bounds).join() : "";

  useEffect(() => {
    if (cells === "") return;
    return reports.watchCells(cells.split(","), MOST_REPORTS_IN_VIEW, {
      onReports: setWatched,
      onError: () =>
        showToast("Reports couldn't be loaded.", {
          label: "Retry",
          onPress: () => setAttempt(attempt + 1),
        }),
    });
  }, [reports, cells, attempt]);

  return useLiveReports(wholeMetro ?? watched);
}
