import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import type { AvoidZone } from "@/core/zones/types";
import { createPersistedStore } from "./persisted";

/** The driver's zones, newest first, with their own changes shown at once. */
export const useZoneStore = createPersistedStore<{ zones: AvoidZone[]; isLoaded: boolean }>({
  name: "zones",
  owner: "user",
  version: 1,
  initial: { zones: [], isLoaded: false },
});

interface ZoneSync {
  error: Error | null;
  attempt: number;
  writesInFlight: number;
  /**
   * Counts the changes known to have reached the server. A hash of the zones would not do: after
   * off and on again it would vouch for a route that was planned in between.
   */
  revision: number;
}

export const useZoneSyncStore = create<ZoneSync>(() => ({
  error: null,
  attempt: 0,
  writesInFlight: 0,
  revision: 0,
}));

/** Zones that are as they were keep their identity, so that nothing redraws them. */
export function showZones(change: (zones: AvoidZone[]) => AvoidZone[]): void {
  const shown = useZoneStore.getState().zones;
  const sorted = [...change(shown)].sort(
    (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
  );
  const zones = replaceEqualDeep(shown, sorted);
  if (zones !== shown) useZoneStore.setState({ zones });
}

export function receiveZones(zones: AvoidZone[]): void {
  const shown = useZoneStore.getState().zones;
  showZones(() => zones);
  useZoneStore.setState({ isLoaded: true });
  const isChanged = useZoneStore.getState().zones !== shown;
  useZoneSyncStore.setState(({ revision, writesInFlight }) => ({
    // Firestore echoes a write before the server has it. The write counts when it settles.
    revision: isChanged && writesInFlight === 0 ? revision + 1 : revision,
  }));
}

/** Counts a write once it settles. One that failed may still have reached the server. */
export async function trackWrite<Result>(write: Promise<Result>): Promise<Result> {
  useZoneSyncStore.setState(({ writesInFlight }) => ({ writesInFlight: writesInFlight + 1 }));
  try {
    return await write;
  } finally {
    useZoneSyncStore.setState(({ writesInFlight, revision }) => ({
      writesInFlight: writesInFlight - 1,
      revision: revision + 1,
    }));
  }
}

export function failZoneSync(error: Error): void {
  useZoneSyncStore.setState({ error });
}

export function retryZoneSync(): void {
  useZoneSyncStore.setState(({ attempt }) => ({ attempt: attempt + 1 }));
}

export function resetZoneSync(): void {
  useZoneSyncStore.setState({ error: null });
}
