import type { LngLat } from "@/core/geo/types";
import type { FoundPlace } from "@/core/places/types";

/** Where a place is, in words. */
export interface Whereabouts {
  address: string;
  /** What a driver may type beside the name: its suburb, its street, its sort. */
  context: string[];
  /** Suburbs and towns close by, since few people know exactly where a border runs. */
  nearby: string[];
}

export interface House {
  number: string;
  at: LngLat;
}

/** A place on its way into the index. */
export interface Entry extends FoundPlace, Whereabouts {
  aliases: string[];
  /** What its sort of place is called, such as "Petrol Station". */
  terms?: string[];
  goesByInitials?: boolean;
  /** From 0 to 1. */
  prominence: number;
  houses?: House[];
  lines?: LngLat[][];
}
