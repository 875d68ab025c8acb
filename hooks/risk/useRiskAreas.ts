import { useMemo } from "react";
import { partsOf } from "@/core/geo/shapes";
import type { RiskLevel, RiskZone } from "@/core/risk/types";
import { useColors } from "@/hooks/useColors";
import { withOpacity, type Colors } from "@/lib/theme";
import type { MapArea } from "@/providers/map";
import { useRiskStore } from "@/store/riskStore";

// Fills stay light so that streets show. Outlines thicken with the level, so it isn't colour alone.
const LOOKS: Record<RiskLevel, { fillOpacity: number; strokeWidth: number }> = {
  1: { fillOpacity: 0.17, strokeWidth: 0.75 },
  2: { fillOpacity: 0.2, strokeWidth: 1.25 },
  3: { fillOpacity: 0.26, strokeWidth: 2 },
};
const STROKE_OPACITY = 0.8;
const HIGHLIGHT_WIDTH = 3.5;

export function useRiskAreas(): MapArea[] {
  const zones = useRiskStore((risk) => risk.zones);
  const colors = useColors();
  return useMemo(
    () => [...zones].sort((a, b) => a.level - b.level).flatMap((zone) => areasOf(zone, colors)),
    [zones, colors],
  );
}

/** Drawn over a tapped zone, to show which precinct its card describes. */
export function useZoneHighlight(zone: RiskZone | undefined): MapArea[] | undefined {
  const colors = useColors();
  return useMemo(() => zone && areasOf(zone, colors).map(highlighted), [zone, colors]);
}

function highlighted(area: MapArea): MapArea {
  return { ...area, id: `${area.id}-highlight`, strokeWidth: HIGHLIGHT_WIDTH };
}

function areasOf({ id, polygon, level }: RiskZone, colors: Colors): MapArea[] {
  return partsOf(polygon).map((rings, part) => ({
    id: `risk-${id}-${part}`,
    rings,
    fill: withOpacity(colors.risk[level], LOOKS[level].fillOpacity),
    stroke: withOpacity(colors.risk[level], STROKE_OPACITY),
    strokeWidth: LOOKS[level].strokeWidth,
  }));
}
