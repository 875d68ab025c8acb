import type { NewReport } from "../api/reports";
import { distanceM } from "../geo/measure";
import type { Area, LngLat } from "../geo/types";
import { COVERAGE_MESSAGE, isCovered } from "../metro/coverage";
import { Refusal } from "../refusal";
import { MINUTE_MS } from "../time";
import { firstExpiry, isLive } from "./lifetime";
import type { Report } from "./types";

export const MERGE_RADIUS_M = 50;

// A phone's clock is rarely exact.
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

export function positionOf({ lng, lat }: Pick<Report, "lng" | "lat">): LngLat {
  return [lng, lat];
}

export function checkPlace(report: NewReport, coverage: Area): void {
  if (!isCovered(coverage, positionOf(report))) {
    throw new Refusal("outsideCoverage", COVERAGE_MESSAGE);
  }
}

/** The report as it is first stored. Its life runs from when it was made, not from when it arrived. */
export function createReport(sent: NewReport, now: number): Report {
  if (sent.createdAt > now + CLOCK_SLACK_MS) {
    throw new Refusal("invalid", "This report is dated in the future. Check your phone's clock.");
  }
  if (firstExpiry(sent) <= now) throw new Refusal("invalid", "This report is too old to send.");

  const { id, type, lat, lng, note } = sent;
  const createdAt = Math.min(sent.createdAt, now);
  return {
    id,
    type,
    lat,
    lng,
    note,
    photoUrl: null,
    status: "active",
    confirmations: 0,
    dismissals: 0,
    flags: 0,
    timesRestored: 0,
    createdAt,
    expiresAt: firstExpiry({ type, createdAt }),
  };
}

/** The nearest live report that a new one repeats. */
export function findOriginal(report: Report, others: Report[], now: number): Report | undefined {
  const awayM = (other: Report): number => distanceM(positionOf(report), positionOf(other));
  return others
    .filter(
      (other) => other.type === report.type && isLive(other, now) && awayM(other) <= MERGE_RADIUS_M,
    )
    .sort((a, b) => awayM(a) - awayM(b))[0];
}
