import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time";
import type { ReportSketch } from "./reportDocuments";

export const SAMPLE_INCIDENT_ID = "sample-incident";

/** Made-up reports around the simulated phone's starting point. */
export function sampleReports(now: number): ReportSketch[] {
  return [
    {
      id: SAMPLE_INCIDENT_ID,
      type: "incident",
      at: [18.47088, -33.95853],
      note: "Two cars collided at the robots. The left lane is blocked.",
      confirmations: 2,
      createdAt: now - 20 * MINUTE_MS,
    },
    {
      type: "closure",
      at: [18.49047, -33.9885],
      note: "Burst water main.",
      createdAt: now - 2 * HOUR_MS,
    },
    {
      type: "hazard",
      at: [18.44515, -33.98951],
      note: "A branch is down across one lane.",
      createdAt: now - HOUR_MS,
    },
    { type: "pothole", at: [18.46928, -34.0035], confirmations: 5, createdAt: now - 3 * DAY_MS },
    { type: "pothole", at: [18.4715, -34.00545], createdAt: now - DAY_MS },
    {
      type: "incident",
      at: [18.44757, -33.92751],
      note: "Cheap tyres this weekend only!",
      status: "hidden",
      flags: 3,
      createdAt: now - 30 * MINUTE_MS,
    },
  ];
}
