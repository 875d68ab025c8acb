import { LEVEL_PERCENTILES } from "@/core/risk/levels";
import type { RiskLevel } from "@/core/risk/types";

export const LEVEL_WORDS: Record<RiskLevel, { name: string; routing: string }> = {
  1: { name: "Moderate", routing: "Routes go round it when the detour is short" },
  2: { name: "Raised", routing: "Routes go round it when the detour is reasonable" },
  3: { name: "High", routing: "Routes keep off its streets unless there's no other way" },
};

export function describeRank(level: RiskLevel): string {
  return `Top ${100 - LEVEL_PERCENTILES[level]}%`;
}
