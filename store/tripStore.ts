import { create } from "zustand";
import type { Fix } from "@/core/geo/types";
import type { Place } from "@/core/places/types";
import { usePositionStore } from "./positionStore";

/** The trip being planned. */
interface OpenTrip {
  /** Null means the driver's own position. */
  origin: Place | null;
  destination: Place | null;
  /** Where and when the trip was asked for. Replans keep both, so they can be compared. */
  startFix: Fix | null;
  departAt: number;
  ignoredZoneIds: string[];
}

const NO_TRIP: OpenTrip = {
  origin: null,
  destination: null,
  startFix: null,
  departAt: 0,
  ignoredZoneIds: [],
};

export const useTripStore = create<OpenTrip>(() => NO_TRIP);

/** Changes either end or both, and starts the trip afresh from here and now. */
export function setTripEnds(ends: Partial<Pick<OpenTrip, "origin" | "destination">>): void {
  useTripStore.setState({ ...ends, ...hereAndNow(), ignoredZoneIds: [] });
}

export function restartTrip(): void {
  useTripStore.setState(hereAndNow());
}

export function setIgnoredZones(ignoredZoneIds: string[]): void {
  useTripStore.setState({ ignoredZoneIds });
}

export function closeTrip(): void {
  useTripStore.setState(NO_TRIP);
}

function hereAndNow(): Pick<OpenTrip, "startFix" | "departAt"> {
  return { startFix: usePositionStore.getState().fix, departAt: Date.now() };
}
