import { DAY_MS, HOUR_MS } from "../time";
import type { Report, ReportType } from "./types";

export const LIFETIME_MS: Record<ReportType, number> = {
  incident: 4 * HOUR_MS,
  closure: 12 * HOUR_MS,
  hazard: 24 * HOUR_MS,
  pothole: 30 * DAY_MS,
};

const MOST_LIFETIMES = 3;

type Dated = Pick<Report, "type" | "createdAt">;

/** When a report ends if nobody confirms it. */
export function firstExpiry({ type, createdAt }: Dated): number {
  return createdAt + LIFETIME_MS[type];
}

/** When a report ends however many confirm it. */
export function latestExpiry({ type, createdAt }: Dated): number {
  return createdAt + MOST_LIFETIMES * LIFETIME_MS[type];
}

/** When the first of some reports ends; never, if there are none. */
export function nextExpiry(reports: readonly Report[]): number {
  return reports.reduce((soonest, { expiresAt }) => Math.min(soonest, expiresAt), Infinity);
}

/** A live report shows on the map, steers routes and takes votes. */
export function isLive(report: Pick<Report, "status" | "expiresAt">, now: number): boolean {
  return report.status === "active" && report.expiresAt > now;
}
