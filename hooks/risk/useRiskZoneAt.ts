import { shapeContains } from "@/core/geo/shapes";
import type { LngLat } from "@/core/geo/types";
import type { RiskZone } from "@/core/risk/types";
import { useRiskStore } from "@/store/riskStore";

export function useRiskZoneAt(): (at: LngLat) => RiskZone | undefined {
  const zones = useRiskStore((risk) => risk.zones);
  return (at) => zones.find(({ polygon }) => shapeContains(polygon, at));
}
