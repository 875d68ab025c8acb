import { create } from "zustand";
import type { RiskZone } from "@/core/risk/types";
import { createPersistedStore } from "./persisted";

/** The zones last heard from the server. Empty until it has been reached once. */
export const useRiskStore = createPersistedStore<{ zones: RiskZone[] }>({
  name: "riskZones",
  owner: "phone",
  version: 1,
  initial: { zones: [] },
});

export const useRiskSyncStore = create<{ attempt: number; error: unknown }>(() => ({
  attempt: 1,
  error: null,
}));

export function setRiskZones(zones: RiskZone[]): void {
  useRiskSyncStore.setState({ error: null });
  // Most starts bring the same zones again, which need not be redrawn.
  if (JSON.stringify(zones) === JSON.stringify(useRiskStore.getState().zones)) return;
  useRiskStore.setState({ zones });
}

export function failRiskSync(error: unknown): void {
  useRiskSyncStore.setState({ error });
}

export function retryRiskSync(): void {
  useRiskSyncStore.setState(({ attempt }) => ({ attempt: attempt + 1, error: null }));
}
