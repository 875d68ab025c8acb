import type { Trip } from "@/core/history/trip";
import { createPersistedStore } from "./persisted";

/** Trips that the server hasn't confirmed yet, newest first. */
export const useUnsentTripStore = createPersistedStore<{ trips: Trip[] }>({
  name: "unsentTrips",
  owner: "user",
  version: 1,
  initial: { trips: [] },
});

export function addUnsentTrip(trip: Trip): void {
  useUnsentTripStore.setState(({ trips }) => ({ trips: [trip, ...without(trips, trip.id)] }));
}

export function markTripSent(tripId: string): void {
  useUnsentTripStore.setState(({ trips }) => ({ trips: without(trips, tripId) }));
}

function without(trips: Trip[], tripId: string): Trip[] {
  return trips.filter(({ id }) => id !== tripId);
}
