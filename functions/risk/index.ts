import { refreshRiskZones } from "@/core/api/risk";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { publishZonesIfStale } from "./publishZones";

export function riskFunctions(metro: MetroData): FunctionSet {
  return {
    ...callable(refreshRiskZones, { allow: anyone, handle: () => publishZonesIfStale(metro) }),
  };
}
