import type { ReportType } from "@/core/reports/types";
import type { IconName } from "./message";
import type { Tone } from "./theme";

interface ReportLook {
  label: string;
  examples: string;
  icon: IconName;
  tone: Tone;
}

export const REPORT_LOOKS: Record<ReportType, ReportLook> = {
  incident: {
    label: "Incident",
    examples: "Crime or a crash",
    icon: "alert",
    tone: "danger",
  },
  closure: {
    label: "Road closure",
    examples: "No way through",
    icon: "ban",
    tone: "danger",
  },
  pothole: { label: "Pothole", examples: "Broken surface", icon: "disc", tone: "warning" },
  hazard: {
    label: "Other hazard",
    examples: "Debris or flooding",
    icon: "warning",
    tone: "warning",
  },
};
