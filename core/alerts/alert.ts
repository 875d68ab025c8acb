import { z } from "zod";
import { idSchema } from "../api/endpoint";
import { distanceM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { REPORT_TYPES, type ReportType } from "../reports/types";

export const ALERTING_TYPES: readonly ReportType[] = ["incident", "closure"];
export const ROUTE_ALERT_RADIUS_M = 200;

/** The Android notification channel that the app creates and the server names. */
export const ALERT_CHANNEL = "alerts";

export const alertSchema = z.object({
  reportId: idSchema,
  type: z.enum(REPORT_TYPES),
  title: z.string(),
  detail: z.string(),
});

export type Alert = z.infer<typeof alertSchema>;

const GRID_LINES_A_DEGREE = 200;

/** The nearest point of a grid of about 500 m: enough for an alert, too little to find a home. */
export function coarsen([lng, lat]: LngLat): LngLat {
  const snap = (degrees: number): number =>
    Math.round(degrees * GRID_LINES_A_DEGREE) / GRID_LINES_A_DEGREE;
  return [snap(lng), snap(lat)];
}

const AREA_RADIUS_M = 400;

/** Areas overlap, so that a phone parked on a grid line doesn't keep sending both neighbours. */
export function areaFor(position: LngLat, earlier: LngLat | null): LngLat {
  return earlier && distanceM(earlier, position) <= AREA_RADIUS_M ? earlier : coarsen(position);
}
