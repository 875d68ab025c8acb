import { useEffect } from "react";
import { useAccount } from "@/hooks/account/useAccount";
import { useServices } from "@/providers/services";
import { failZoneSync, receiveZones, resetZoneSync, useZoneSyncStore } from "@/store/zoneStore";

/** Keeps the phone's copy of the driver's zones in step with the server. */
export function useZoneSync(): void {
  const { zones } = useServices();
  const userId = useAccount().user?.id;
  const attempt = useZoneSyncStore((sync) => sync.attempt);
  useEffect(() => {
    resetZoneSync();
    if (userId !== undefined) return zones.watch(userId, receiveZones, failZoneSync);
  }, [zones, userId, attempt]);
}
