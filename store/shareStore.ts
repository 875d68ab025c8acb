import type { ShareDuration } from "@/core/sharing/rules";
import { createPersistedStore } from "./persisted";

export interface ActiveShare {
  id: string;
  link: string;
  duration: ShareDuration;
  /** By this phone's clock. */
  expiresAt: number;
  hasArrived: boolean;
  worksInBackground: boolean;
  /** When the server last took a position. */
  seenAt: number;
}

interface Shares {
  share: ActiveShare | null;
  /** Shares that have ended here, which the server has yet to hear. */
  unsentStops: string[];
}

export const useShareStore = createPersistedStore<Shares>({
  name: "share",
  owner: "user",
  version: 1,
  initial: { share: null, unsentStops: [] },
});

export function activeShare(): ActiveShare | null {
  return useShareStore.getState().share;
}

export function openShare(share: ActiveShare): void {
  useShareStore.setState({ share });
}

export function changeShare(changes: Partial<ActiveShare>): void {
  useShareStore.setState(({ share }) => ({ share: share && { ...share, ...changes } }));
}

/** Sending stops at once, with or without a connection. */
export function closeShare(): void {
  const { share, unsentStops } = useShareStore.getState();
  if (share) useShareStore.setState({ share: null, unsentStops: [...unsentStops, share.id] });
}

export function markStopSent(id: string): void {
  useShareStore.setState(({ unsentStops }) => ({
    unsentStops: unsentStops.filter((other) => other !== id),
  }));
}
