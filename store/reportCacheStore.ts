import { inIdOrder } from "@/core/reports/steering";
import type { Report } from "@/core/reports/types";
import { createPersistedStore } from "./persisted";

/** The whole metro's reports, for pins and routes without a connection. */
interface ReportCache {
  reports: Report[];
  /** When they were last known to be complete; null if they never were. */
  freshAt: number | null;
}

const EMPTY: ReportCache = { reports: [], freshAt: null };

export const useReportCacheStore = createPersistedStore<ReportCache>({
  name: "reportCache",
  owner: "phone",
  version: 1,
  initial: EMPTY,
});

export function cacheReports(reports: Report[]): void {
  useReportCacheStore.setState({ reports: inIdOrder(reports), freshAt: Date.now() });
}

export function markReportCacheFresh(): void {
  useReportCacheStore.setState({ freshAt: Date.now() });
}

export function clearReportCache(): void {
  useReportCacheStore.setState(EMPTY);
}
