import { create } from "zustand";
import { inOrder, type Favourite } from "@/core/places/favourites";
import { createPersistedStore } from "./persisted";

interface Favourites {
  /** In the driver's order. */
  favourites: Favourite[];
  /** False until this phone has had them from the server once. */
  isLoaded: boolean;
}

export const useFavouriteStore = createPersistedStore<Favourites>({
  name: "favourites",
  owner: "user",
  version: 1,
  initial: { favourites: [], isLoaded: false },
});

/** Why the phone stopped hearing from the server. Clearing it tries again. */
export const useFavouriteSyncStore = create<{ error: Error | null }>(() => ({ error: null }));

export function currentFavourites(): Favourite[] {
  return useFavouriteStore.getState().favourites;
}

export function setFavourites(favourites: Favourite[]): void {
  useFavouriteStore.setState({ favourites: inOrder(favourites), isLoaded: true });
}

export function failFavouriteSync(error: Error): void {
  useFavouriteSyncStore.setState({ error });
}

export function retryFavouriteSync(): void {
  useFavouriteSyncStore.setState({ error: null });
}
