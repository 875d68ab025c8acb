import { isUnreachable } from "@/core/refusal";
import type { Message } from "@/lib/message";
import { retryRiskSync, useRiskStore, useRiskSyncStore } from "@/store/riskStore";

const NOT_LOADED: Message = {
  icon: "alert-circle",
  tone: "warning",
  title: "Risk zones didn't load",
  detail: "The map can't show them yet",
  action: { label: "Retry", onPress: retryRiskSync },
};

const NOT_UPDATED: Message = {
  ...NOT_LOADED,
  title: "Risk zones didn't update",
  detail: "The map shows the last ones saved",
};

export function useRiskZonesMessage(): Message | null {
  const error = useRiskSyncStore((sync) => sync.error);
  const hasZones = useRiskStore(({ zones }) => zones.length > 0);
  if (!error) return null;
  if (!hasZones) return NOT_LOADED;
  // Zones change a few times a year, so a patchy connection is no reason to doubt the saved ones.
  return isUnreachable(error) ? null : NOT_UPDATED;
}
