import type { PackManifest } from "@/core/pack/manifest";
import { useIsOnline } from "@/hooks/useIsOnline";
import { readyPack, usePackStore } from "@/store/packStore";
import { useReachStore } from "@/store/reachStore";

/** The pack, while it stands in for the server. */
export function usePackInUse(): PackManifest | null {
  const manifest = usePackStore(readyPack);
  const isOutOfReach = useReachStore((reach) => reach.isOutOfReach);
  return !useIsOnline() || isOutOfReach ? manifest : null;
}
