import { useEffect } from "react";
import { METRO } from "@/core/metro/metro";
import { MINUTE_MS } from "@/core/time";
import { useServices } from "@/providers/services";
import type { Unsubscribe } from "@/services/backend";
import type { ReportService } from "@/services/reports";
import { cacheReports, clearReportCache, markReportCacheFresh } from "@/store/reportCacheStore";
import { showError } from "@/store/toastStore";

const MARK_FRESH_EVERY_MS = 2 * MINUTE_MS;

/** Keeps the whole metro's reports on the phone, which only a driver with a pack needs. */
export function useReportCacheSync(isWanted: boolean): void {
  const { reports } = useServices();
  useEffect(() => (isWanted ? keepCacheFilled(reports) : clearReportCache()), [isWanted, reports]);
}

function keepCacheFilled(service: ReportService): Unsubscribe {
  let isCurrent = false;
  let lastTickAt = Date.now();
  const stop = service.watchIn(METRO.bounds, {
    onReports(reports) {
      isCurrent = true;
      cacheReports(reports);
    },
    onStale: () => (isCurrent = false),
    onError(refusal) {
      isCurrent = false;
      showError(refusal);
    },
  });
  // A quiet metro sends nothing, yet the copy is still complete, unless the app has been asleep.
  const timer = setInterval(() => {
    const wasAsleep = Date.now() - lastTickAt > 2 * MARK_FRESH_EVERY_MS;
    lastTickAt = Date.now();
    if (isCurrent && !wasAsleep) markReportCacheFresh();
  }, MARK_FRESH_EVERY_MS);

  return () => {
    stop();
    clearInterval(timer);
  };
}
