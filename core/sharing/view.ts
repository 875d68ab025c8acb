import type { LngLat } from "../geo/types";

export const TOKEN_LENGTH = 32;

/** The token travels in a header or a body, never in an address, so that no log holds it. */
export const TOKEN_HEADER = "X-Share-Token";

/** The functions that the viewer page is made of. */
export const SHARE_FUNCTIONS = { page: "share", view: "viewShare", tile: "shareTile" } as const;

/** Where the driver is going. Times are spans, so that no phone's clock has to be right. */
export interface SharedTrip {
  destination: { name: string; at: LngLat };
  /** Negative once it has passed. */
  arrivalInMs: number;
  hasArrived: boolean;
}

export interface LiveView {
  status: "active";
  position: { at: LngLat; headingDeg: number | null; ageMs: number };
  trip: SharedTrip | null;
}

/** All that a token's holder is told. */
export type ShareView = LiveView | { status: "ended" };
