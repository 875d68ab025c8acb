import { PinFace } from "@/components/map/PinFace";
import type { LngLat } from "@/core/geo/types";
import type { ReportType } from "@/core/reports/types";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import type { MapPin } from "@/providers/map";

export function typePin(id: string, type: ReportType, at: LngLat): MapPin {
  const { label, icon, tone } = REPORT_LOOKS[type];
  return { id, at, label, face: <PinFace icon={icon} tone={tone} /> };
}
