import { create } from "zustand";
import type { Detour } from "@/core/guidance/detour";
import { withProgress, withRoute, type Drive } from "@/core/guidance/drive";
import { newWarning } from "@/core/guidance/exclusions";
import { startGuidance, type Directions, type Guidance } from "@/core/guidance/guidance";
import { remainingS } from "@/core/guidance/outlook";
import type { Place } from "@/core/places/types";
import { SECOND_MS } from "@/core/time";
import type { Unsubscribe } from "@/services/backend";
import { createPersistedStore } from "./persisted";

export interface ActiveDrive {
  drive: Drive;
  guidance: Guidance;
  detour: Detour | null;
  /** Why the last try at a new route failed, in the driver's words. */
  rerouteProblem: string | null;
  entersNewZone: boolean;
  /** What the latest new route couldn't stay out of, until the driver dismisses it. */
  warning: string | null;
}

export interface Journey {
  destination: Place;
  etaAt: number;
  arrivedAt: number | null;
}

const SAVE_EVERY_MS = 30 * SECOND_MS;

/** The drive under way, which changes with every fix. */
export const useDriveStore = create<{ active: ActiveDrive | null }>(() => ({ active: null }));

/** A copy made now and then, from which a drive resumes after the app is killed. */
export const useSavedDriveStore = createPersistedStore<{ drive: Drive | null }>({
  name: "drive",
  owner: "user",
  version: 1,
  initial: { drive: null },
});

export function activeDrive(): ActiveDrive | null {
  return useDriveStore.getState().active;
}

export function currentJourney(): Journey | null {
  const active = activeDrive();
  if (!active) return null;
  const { destination, lastSeenAt } = active.drive;
  const etaAt = lastSeenAt + Math.round(remainingS(active.guidance)) * SECOND_MS;
  return { destination, etaAt, arrivedAt: hasArrived(active) ? lastSeenAt : null };
}

export function hasArrived({ guidance }: ActiveDrive): boolean {
  return guidance.phase.kind === "arrived";
}

/** Hears the drive as it is now, then at each change of guidance, without waiting for a render. */
export function onGuidance(listener: (active: ActiveDrive) => void): Unsubscribe {
  let heard: Guidance | undefined;
  const tell = (): void => {
    const active = activeDrive();
    if (!active || active.guidance === heard) return;
    heard = active.guidance;
    listener(active);
  };
  tell();
  return useDriveStore.subscribe(tell);
}

export function openDrive(drive: Drive, guidance: Guidance, warning: string | null = null): void {
  useSavedDriveStore.setState({ drive });
  useDriveStore.setState({
    active: { drive, guidance, detour: null, rerouteProblem: null, entersNewZone: false, warning },
  });
}

export function updateGuidance(next: (guidance: Guidance) => Guidance): void {
  const active = activeDrive();
  if (!active || hasArrived(active)) return;
  const guidance = next(active.guidance);
  const drive = withProgress(active.drive, guidance, Date.now());
  const savedAt = useSavedDriveStore.getState().drive?.lastSeenAt ?? 0;
  if (drive.lastSeenAt - savedAt >= SAVE_EVERY_MS) useSavedDriveStore.setState({ drive });
  changeDrive({ drive, guidance });
}

export function switchRoute(directions: Directions): void {
  const active = activeDrive();
  if (!active || hasArrived(active)) return;
  openDrive(
    withRoute(active.drive, directions.route),
    startGuidance(directions, active.guidance.motion),
    newWarning(active.guidance.route, directions.route),
  );
}

export function changeDrive(changes: Partial<ActiveDrive>): void {
  useDriveStore.setState(({ active }) => ({ active: active && { ...active, ...changes } }));
}

export function forgetSavedDrive(): void {
  useSavedDriveStore.setState({ drive: null });
}

export function closeDrive(): void {
  useDriveStore.setState({ active: null });
}
