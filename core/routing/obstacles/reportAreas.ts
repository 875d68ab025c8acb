import type { Circle } from "../../geo/types";
import type { ReportType, RoadReport } from "../../reports/types";

/** The circle within which a report matters to a route. */
export interface ReportArea {
  kind: ReportType | "nearIncident";
  report: RoadReport;
  shape: Circle;
}

export const REPORT_RADIUS_M: Record<ReportArea["kind"], number> = {
  closure: 30,
  incident: 30,
  nearIncident: 100,
  pothole: 15,
  hazard: 15,
};

export function areasOf(report: RoadReport): ReportArea[] {
  const kinds: ReportArea["kind"][] =
    report.type === "incident" ? ["incident", "nearIncident"] : [report.type];
  return kinds.map((kind) => ({
    kind,
    report,
    shape: { type: "Point", coordinates: [report.lng, report.lat], radiusM: REPORT_RADIUS_M[kind] },
  }));
}

export function blocksRoad({ kind }: ReportArea): boolean {
  return kind === "closure" || kind === "incident";
}
