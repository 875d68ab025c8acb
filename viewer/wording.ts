import type { LiveView, SharedTrip } from "@/core/sharing/view";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { formatClock, formatDuration } from "@/lib/format";

const STALE_AFTER_MS = MINUTE_MS;

export interface Wording {
  isStale: boolean;
  age: string;
  headline: string;
  detail: string;
}

/** Words a view that arrived at `receivedAt`, and has aged since. */
export function describeView(
  { position, trip }: LiveView,
  receivedAt: number,
  now: number,
): Wording {
  const ageMs = position.ageMs + now - receivedAt;
  const isStale = ageMs >= STALE_AFTER_MS;
  const age = isStale
    ? `Last seen ${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `Live · updated ${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago`;
  if (!trip) {
    return { isStale, age, headline: "Sharing their location", detail: "No destination set" };
  }

  const arrivalAt = receivedAt + trip.arrivalInMs;
  // With no news of the driver, a countdown would claim progress that nobody has seen.
  const leftMs = isStale ? 0 : arrivalAt - now;
  return { isStale, age, ...describeTrip(trip, formatClock(arrivalAt), leftMs) };
}

function describeTrip(
  { destination, hasArrived }: SharedTrip,
  clock: string,
  leftMs: number,
): Pick<Wording, "headline" | "detail"> {
  if (hasArrived) return { headline: `Arrived at ${clock}`, detail: destination.name };
  if (leftMs <= 0) {
    return { headline: `Expected at ${clock}`, detail: `On the way to ${destination.name}` };
  }
  return {
    headline: `Arriving at ${clock}`,
    detail: `${formatDuration(leftMs / SECOND_MS)} to ${destination.name}`,
  };
}
