import type { LngLat } from "../geo/types";

export interface Place {
  name: string;
  /** The second line: a suburb, or a street and suburb. */
  address: string;
  at: LngLat;
}
