import { create } from "zustand";
import type { Fix } from "@/core/geo/types";
import { MINUTE_MS } from "@/core/time";
import type { Unsubscribe } from "@/services/backend";
import type { LocationPermission } from "@/services/location";

interface Position {
  /** Null until the phone has answered. */
  permission: LocationPermission | null;
  fix: Fix | null;
}

export const usePositionStore = create<Position>(() => ({ permission: null, fix: null }));

export function setPermission(permission: LocationPermission): void {
  usePositionStore.setState(permission === "granted" ? { permission } : { permission, fix: null });
}

export function setFix(fix: Fix): void {
  const latest = usePositionStore.getState().fix;
  if (!latest || !isRepeat(fix, latest)) usePositionStore.setState({ fix });
}

/** Hears each fix without waiting for a render, which a locked phone may never do. */
export function onEachFix(listener: (fix: Fix) => void): Unsubscribe {
  return usePositionStore.subscribe(({ fix }, before) => {
    if (fix && fix !== before.fix) listener(fix);
  });
}

/** The location task repeats what the watch has given. A far older time means a clock was reset. */
function isRepeat(fix: Fix, latest: Fix): boolean {
  return fix.timeMs <= latest.timeMs && fix.timeMs > latest.timeMs - MINUTE_MS;
}
