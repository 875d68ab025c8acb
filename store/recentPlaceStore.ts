import { isSamePlace } from "@/core/places/samePlace";
import type { Place } from "@/core/places/types";
import { createPersistedStore } from "./persisted";

const MAX_RECENT_PLACES = 8;

/** Places picked from a search, newest first. They never leave the phone. */
export const useRecentPlaceStore = createPersistedStore<{ places: Place[] }>({
  name: "recentPlaces",
  owner: "user",
  version: 1,
  initial: { places: [] },
});

export function rememberPlace(place: Place): void {
  const others = useRecentPlaceStore.getState().places.filter((each) => !isSamePlace(each, place));
  useRecentPlaceStore.setState({ places: [place, ...others].slice(0, MAX_RECENT_PLACES) });
}

export function clearRecentPlaces(): void {
  useRecentPlaceStore.setState({ places: [] });
}
