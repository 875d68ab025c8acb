import { isLive } from "./lifetime";
import type { Report, RoadReport } from "./types";

/**
 * The reports that steer routes at a time. The planner matches each object to its roads only once,
 * so the earlier answer's objects are reused, and so is its array if nothing came or went.
 */
export function steeringReports(
  reports: readonly Report[],
  now: number,
  earlier: readonly RoadReport[],
): readonly RoadReport[] {
  const live = reports.filter((report) => isLive(report, now));
  if (live.length === earlier.length && live.every(({ id }, i) => id === earlier[i].id)) {
    return earlier;
  }

  const kept = new Map(earlier.map((report) => [report.id, report]));
  return live.map(({ id, type, lat, lng }) => kept.get(id) ?? { id, type, lat, lng });
}

/** The server and the phone hold reports in this order, so that their routes agree. */
export function inIdOrder(reports: Iterable<Report>): Report[] {
  return [...reports].sort((a, b) => (a.id < b.id ? -1 : 1));
}
