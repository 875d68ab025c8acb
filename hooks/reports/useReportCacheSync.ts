import { useEffect } from "react";
import { METRO } from "@/core/metro/metro";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { useServices } from "@/providers/services";
import type { Unsubscribe } from "@/services/backend";
import type { ReportService } from "@/services/reports";
import { cacheReports, clearReportCache, markReportCacheFresh } from "@/store/reportCacheStore";
import { showError } from "@/store/toastStore";

const MARK_FRESH_EVERY_MS = 2 * MINUTE_MS;
const RETRY_AFTER_MS = 15 * SECOND_MS;

/** Keeps the whole metro's reports on the phone, which only a driver with a pack needs. */
export function useReportCacheSync(isWanted: boolean): void {
  const { reports } = useServices();
  useEffect(() => (isWanted ? keepCacheFilled(reports) : clearReportCache()), [isWanted, reports]);
}

function keepCacheFilled(service: ReportService): Unsubscribe {
  let isCurrent = false;
  let lastTickAt = Date.now();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const watch = (): Unsubscribe =>
    service.watchIn(METRO.bounds, {
      onReports(reports) {
        isCurrent = true;
        cacheReports(reports);
      },
      onStale: () => (isCurrent = false),
      // Firestore ends a listener that fails. The driver is told once, not at every retry.
      onError(refusal) {
        if (isCurrent || retry === undefined) showError(refusal);
        isCurrent = false;
        stop();
        retry = setTimeout(() => (stop = watch()), RETRY_AFTER_MS);
      },
    });
  let stop = watch();

  // A quiet metro sends nothing, yet the copy is still complete, unless the app has been asleep.
  const timer = setInterval(() => {
    const wasAsleep = Date.now() - lastTickAt > 2 * MARK_FRESH_EVERY_MS;
    lastTickAt = Date.now();
    if (isCurrent && !wasAsleep) markReportCacheFresh();
  }, MARK_FRESH_EVERY_MS);

  return () => {
    stop();
    clearTimeout(retry);
    clearInterval(timer);
  };
}
