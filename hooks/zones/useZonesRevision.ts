import { useAccount } from "@/hooks/account/useAccount";
import { useZoneSyncStore } from "@/store/zoneStore";

/** Changes when the zones that the server would route by have changed, and no sooner. */
export function useZonesRevision(): string {
  const userId = useAccount().user?.id ?? "guest";
  return `${userId}:${useZoneSyncStore((sync) => sync.revision)}`;
}
