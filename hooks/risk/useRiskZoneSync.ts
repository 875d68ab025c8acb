import { useEffect } from "react";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import { failRiskSync, setRiskZones, useRiskSyncStore } from "@/store/riskStore";

/** Keeps the phone's copy of the risk zones current. */
export function useRiskZoneSync(): void {
  const { risk } = useServices();
  const isOnline = useIsOnline();
  const attempt = useRiskSyncStore((sync) => sync.attempt);

  useEffect(() => {
    if (!isOnline) return;
    risk.refreshZones().catch(failRiskSync);
    return risk.watchZones(setRiskZones, failRiskSync);
  }, [risk, isOnline, attempt]);
}
