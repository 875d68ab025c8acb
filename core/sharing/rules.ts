import { distanceM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";

export const SHARE_DURATIONS = ["30min", "1h", "2h", "untilArrival"] as const;
export type ShareDuration = (typeof SHARE_DURATIONS)[number];

export const LONGEST_LIFE_MS: Record<ShareDuration, number> = {
  "30min": 30 * MINUTE_MS,
  "1h": HOUR_MS,
  "2h": 2 * HOUR_MS,
  untilArrival: 6 * HOUR_MS,
};

const AFTER_ARRIVAL_MS = 5 * MINUTE_MS;
export const SEND_EVERY_MS = 10 * SECOND_MS;
/** Further than a parked phone's position wanders. */
const MOVED_M = 15;
const ETA_SLIP_MS = 2 * MINUTE_MS;

export interface Journey {
  destination: { name: string; at: LngLat };
  etaAt: number;
  arrivedAt: number | null;
}

export interface Whereabouts {
  at: LngLat;
  headingDeg: number | null;
  journey: Journey | null;
}

/** Arriving brings a share's end forward, and never puts it off. */
export function endOfShare(expiresAt: number, arrivedAt: number | null): number {
  return arrivedAt === null ? expiresAt : Math.min(expiresAt, arrivedAt + AFTER_ARRIVAL_MS);
}

/** Whether the viewer, who was last told `sent`, would see a difference. */
export function isNews(current: Whereabouts, sent: Whereabouts | null): boolean {
  if (!sent || distanceM(sent.at, current.at) >= MOVED_M) return true;
  const [before, after] = [sent.journey, current.journey];
  if (!before || !after) return before !== after;
  return (
    before.destination.name !== after.destination.name ||
    before.arrivedAt !== after.arrivedAt ||
    Math.abs(after.etaAt - before.etaAt) >= ETA_SLIP_MS
  );
}
