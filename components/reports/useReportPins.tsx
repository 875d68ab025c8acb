import { useMemo, useState } from "react";
import { PinFace } from "@/components/map/PinFace";
import { boundsOf, growBounds } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import type { Bounds } from "@/core/geo/types";
import { clusterReports, frameFor, type Cluster, type PinFrame } from "@/core/reports/clusters";
import { positionOf } from "@/core/reports/filing";
import type { Report } from "@/core/reports/types";
import { useReportsIn } from "@/hooks/reports/useReportsIn";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import type { MapPin, MapViewport } from "@/providers/map";
import { useReportQueueStore, type QueuedReport } from "@/store/reportQueueStore";
import { openReportView } from "@/store/reportSheetStore";
import { typePin } from "./typePin";

const MOST_ON_BADGE = 99;
// Reports closer together than this are listed, since zooming in would hardly part them.
const SAME_SPOT_M = 60;

type ZoomTo = (bounds: Bounds) => void;

/** Pins for the reports in view, and for those waiting to be sent. A null viewport shows none. */
export function useReportPins(viewport: MapViewport | null, zoomTo?: ZoomTo): MapPin[] {
  const frame = usePinFrame(viewport);
  const reports = useReportsIn(frame?.bounds);
  const queue = useReportQueueStore((state) => state.queue);
  return useMemo(() => {
    if (!frame) return [];
    const pins = clusterReports(reports, frame).map((cluster) =>
      cluster.reports.length === 1 ? reportPin(cluster.reports[0]) : clusterPin(cluster, zoomTo),
    );
    return [...pins, ...queue.map(queuedPin)];
  }, [frame, reports, queue, zoomTo]);
}

function usePinFrame(viewport: MapViewport | null): PinFrame | null {
  const [last, setLast] = useState<{ viewport: MapViewport; frame: PinFrame }>();
  if (!viewport) return null;
  if (viewport === last?.viewport) return last.frame;

  const frame = frameFor(viewport, last?.frame ?? null);
  setLast({ viewport, frame });
  return frame;
}

function reportPin(report: Report): MapPin {
  return {
    ...typePin(`report-${report.id}`, report.type, positionOf(report)),
    onTap: () => openReportView({ kind: "report", report }),
  };
}

function clusterPin({ at, reports }: Cluster, zoomTo?: ZoomTo): MapPin {
  const [{ id, type }] = reports;
  const { icon, tone } = REPORT_LOOKS[type];
  const badge = reports.length > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : String(reports.length);
  return {
    id: `reports-${id}-${badge}`,
    at,
    label: `${reports.length} reports`,
    face: <PinFace icon={icon} tone={tone} badge={badge} />,
    onTap: () => openCluster(reports, zoomTo),
  };
}

function openCluster(reports: Report[], zoomTo?: ZoomTo): void {
  const bounds = boundsOf(reports.map(positionOf));
  const [west, south, east, north] = bounds;
  const isSpreadOut = distanceM([west, south], [east, north]) > SAME_SPOT_M;
  if (zoomTo && isSpreadOut) zoomTo(growBounds(bounds, SAME_SPOT_M));
  else openReportView({ kind: "list", reports });
}

function queuedPin(report: QueuedReport): MapPin {
  const { label, icon } = REPORT_LOOKS[report.type];
  return {
    id: `${report.problem ? "refused" : "queued"}-${report.id}`,
    at: positionOf(report),
    label: `${label}, ${report.problem ? "not sent" : "waiting to be sent"}`,
    face: <PinFace icon={icon} tone="muted" badge={report.problem ? "!" : "↑"} />,
    onTap: () => openReportView({ kind: "queued", reportId: report.id }),
  };
}
