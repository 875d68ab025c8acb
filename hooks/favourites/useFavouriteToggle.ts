import { findFavourite } from "@/core/places/favourites";
import type { Place } from "@/core/places/types";
import { useGate } from "@/hooks/account/useGate";
import { useFavouriteStore } from "@/store/favouriteStore";
import { useFavouriteActions } from "./useFavouriteActions";

export function useFavouriteToggle(place: Place): { isFavourite: boolean; toggle: () => void } {
  const { requirePremium } = useGate();
  const { add, remove } = useFavouriteActions();
  const favourite = useFavouriteStore(({ favourites }) => findFavourite(favourites, place));
  return {
    isFavourite: favourite !== undefined,
    toggle: () => requirePremium("favourites", () => (favourite ? remove(favourite) : add(place))),
  };
}
