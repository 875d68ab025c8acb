import { useMemo } from "react";
import { ringOf } from "@/core/zones/geometry";
import type { AvoidZone } from "@/core/zones/types";
import { useColors } from "@/hooks/useColors";
import { withOpacity } from "@/lib/theme";
import type { MapArea } from "@/providers/map";
import { useZoneStore } from "@/store/zoneStore";

/** A zone that is off is an outline only. */
export function zoneArea(
  { id, shape, enabled }: Pick<AvoidZone, "id" | "shape" | "enabled">,
  color: string,
  isInFocus = false,
): MapArea {
  return {
    id: `own-${id}`,
    rings: [ringOf(shape)],
    fill: withOpacity(color, enabled ? 0.24 : 0),
    stroke: withOpacity(color, enabled ? 1 : 0.7),
    strokeWidth: isInFocus ? 3.5 : 2,
  };
}

export function useOwnZoneAreas(exceptId?: string): MapArea[] {
  const zones = useZoneStore((state) => state.zones);
  const color = useColors().zone;
  return useMemo(
    () => zones.filter(({ id }) => id !== exceptId).map((zone) => zoneArea(zone, color)),
    [zones, exceptId, color],
  );
}
