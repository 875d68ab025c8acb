import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { LngLat } from "@/core/geo/types";
import { findFavourite, toPlace } from "@/core/places/favourites";
import { fitsQuery } from "@/core/places/matchedLetters";
import { isSamePlace } from "@/core/places/samePlace";
import type { FoundPlace, Place } from "@/core/places/types";
import { useDebounced } from "@/hooks/useDebounced";
import { useFavouriteStore } from "@/store/favouriteStore";
import { usePositionStore } from "@/store/positionStore";
import { useRecentPlaceStore } from "@/store/recentPlaceStore";
import { usePlaceFinder } from "./usePlaceFinder";

const TYPING_PAUSE_MS = 150;
/** About 100 m: enough to rank by, without telling the server which house the driver is in. */
const NEAR_DECIMALS = 3;

/** No place is in two of the lists. */
export interface PlaceSearch {
  favourites: Place[];
  recents: Place[];
  /** The last query's results stay until the next arrive, so the list doesn't blink. */
  found: FoundPlace[];
  near?: LngLat;
  isSearching: boolean;
  error: Error | null;
  retry: () => void;
}

export function usePlaceSearch(query: string): PlaceSearch {
  const finder = usePlaceFinder();
  const [near] = useState(roughPosition);
  const asked = useDebounced(query, TYPING_PAUSE_MS);
  const {
    data = [],
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["places", asked, near],
    queryFn: () => (asked === "" ? [] : finder.search(asked, near)),
    placeholderData: keepPreviousData,
  });

  const favourites = useFavouriteStore().favourites.filter((each) =>
    fitsQuery(toPlace(each), query),
  );
  const recents = useRecentPlaceStore().places.filter(
    (place) => fitsQuery(place, query) && !findFavourite(favourites, place),
  );
  const isUnlisted = (place: Place): boolean =>
    !findFavourite(favourites, place) && !recents.some((recent) => isSamePlace(recent, place));
  const isSearching = query !== "" && (isFetching || asked !== query);
  return {
    favourites: favourites.map(toPlace),
    recents,
    found: query === "" ? [] : data.filter(isUnlisted),
    near,
    isSearching,
    error: query === "" || isSearching ? null : error,
    retry: refetch,
  };
}

function roughPosition(): LngLat | undefined {
  const round = (degrees: number): number => Number(degrees.toFixed(NEAR_DECIMALS));
  const at = usePositionStore.getState().fix?.at;
  return at && [round(at[0]), round(at[1])];
}
