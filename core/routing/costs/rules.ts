import type { ZoneToAvoid } from "../types";

/** Seconds for each metre inside the driver's zones. Infinity bans one; one left out is free. */
export type ZoneRates = ReadonlyMap<ZoneToAvoid, number>;

/** All that one search bans and dislikes. */
export interface Rules {
  /**
   * The first pass bans level 3 and incidents, and the second takes them as a last resort. The
   * other two ignore risk: they find the fewest closures in the way, and the plain quickest way.
   */
  caution: "ban" | "lastResort" | "fewestClosures" | "none";
  stayOnFreeways: boolean;
  /** Seconds of driving that one unit of exposure is worth. */
  lambda: number;
  zoneRates: ZoneRates | null;
  /** In a search for a different route, the arcs of those found so far take this much longer. */
  usedRoads: { arcs: ReadonlySet<number>; surcharge: number } | null;
}

/** What an ordinary navigation app would do. */
export const PLAIN_RULES: Rules = {
  caution: "none",
  stayOnFreeways: false,
  lambda: 0,
  zoneRates: null,
  usedRoads: null,
};

export function heedsRisk({ caution }: Rules): boolean {
  return caution === "ban" || caution === "lastResort";
}
