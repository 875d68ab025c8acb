import type { LngLat } from "../geo/types";

export interface Place {
  name: string;
  /** The second line: a suburb, or a street and suburb. */
  address: string;
  at: LngLat;
}

/** The index stores a kind as its position in this list. */
export const PLACE_KINDS = [
  "suburb",
  "otherTown",
  "street",
  "house",
  "airport",
  "transport",
  "health",
  "education",
  "shop",
  "food",
  "fuel",
  "lodging",
  "outdoors",
  "police",
  "other",
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface FoundPlace extends Place {
  kind: PlaceKind;
}
