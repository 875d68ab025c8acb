import { namePlace, searchPlaces } from "@/core/api/places";
import type { LngLat } from "@/core/geo/types";
import type { FoundPlace, Place } from "@/core/places/types";
import type { Backend } from "./backend";

export interface PlaceService {
  search(query: string, near?: LngLat): Promise<FoundPlace[]>;
  nameOf(at: LngLat): Promise<Place>;
}

export function createPlaceService(backend: Backend): PlaceService {
  return {
    search: (query, near) => backend.call(searchPlaces, { query, near }),
    nameOf: (at) => backend.call(namePlace, { at }),
  };
}
