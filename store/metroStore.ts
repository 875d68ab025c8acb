import type { MetroManifest } from "@/core/metro/files";
import { createPersistedStore } from "./persisted";

export const useMetroStore = createPersistedStore<{ manifest: MetroManifest | null }>({
  name: "metro",
  owner: "phone",
  version: 1,
  initial: { manifest: null },
});

export function setManifest(manifest: MetroManifest): void {
  useMetroStore.setState({ manifest });
}
