import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import type { ReportType } from "@/core/reports/types";
import { REPORT_LOOKS } from "@/lib/reportLooks";

interface Props {
  type: ReportType;
  shape?: "tile" | "disc";
}

export function TypeTile({ type, shape = "tile" }: Props): ReactElement {
  const { icon, tone } = REPORT_LOOKS[type];
  return <IconTile icon={icon} tone={tone} shape={shape} />;
}
