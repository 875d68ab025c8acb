import { useEffect, useMemo, useState } from "react";
import { isLive, nextExpiry } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { DAY_MS } from "@/core/time";

// A timer set for a pothole's 30 days would overflow and fire at once.
const LONGEST_WAIT_MS = DAY_MS;

/** Drops each report at the moment that it expires, without waiting for the server. */
export function useLiveReports(reports: readonly Report[]): Report[] {
  const [checkedAt, setCheckedAt] = useState(Date.now);
  const live = useMemo(
    () => reports.filter((report) => isLive(report, checkedAt)),
    [reports, checkedAt],
  );

  useEffect(() => {
    if (live.length === 0) return;
    const waitMs = Math.min(nextExpiry(live) - Date.now(), LONGEST_WAIT_MS);
    // A timer can fire a moment early, and an unchanged time would set no new one.
    const timer = setTimeout(
      () => setCheckedAt((last) => Math.max(last + 1, Date.now())),
      Math.max(0, waitMs),
    );
    return () => clearTimeout(timer);
  }, [live]);

  return live;
}
