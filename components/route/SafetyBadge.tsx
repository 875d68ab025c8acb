import type { ComponentProps, ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import type { SafetyLabel } from "@/core/routing/types";

const LOOKS: Record<SafetyLabel, Omit<ComponentProps<typeof Badge>, "label">> = {
  Clear: { icon: "shield-checkmark", tone: "success" },
  "Reduced risk": { icon: "shield-half", tone: "accent" },
  "Safest available": { icon: "alert-circle", tone: "warning" },
};

export function SafetyBadge({ label }: { label: SafetyLabel }): ReactElement {
  return <Badge label={label} {...LOOKS[label]} />;
}
