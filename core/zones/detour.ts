import { shapeContains } from "../geo/shapes";
import type { LngLat } from "../geo/types";
import type { Route } from "../routing/types";
import type { ZoneShape } from "./schemas";

const NOTICEABLE_M = 100;

export interface Detour {
  kind: "none" | "around" | "through";
  text: string;
}

interface Comparison {
  trip: { from: LngLat; to: LngLat };
  withoutZone: Route;
  withZone: Route;
}

/** What a zone that isn't saved yet would do to the open trip. */
export function describeDetour(
  shape: ZoneShape,
  { trip, withoutZone, withZone }: Comparison,
): Detour {
  if (shapeContains(shape, trip.from)) return through("starts inside this zone");
  if (shapeContains(shape, trip.to)) return through("ends inside this zone");
  if (ownZoneNotice(withZone) !== ownZoneNotice(withoutZone)) {
    return through("has no way around this zone");
  }
  if (withZone.distanceM === withoutZone.distanceM) {
    return { kind: "none", text: "This zone doesn't change your trip." };
  }
  const price = describePrice(Math.round((withZone.durationS - withoutZone.durationS) / 60));
  const caution = withZone.metresByLevel[3] > withoutZone.metresByLevel[3] + NOTICEABLE_M;
  return {
    kind: "around",
    text: `${price}${caution ? ", with more of it in high-risk zones" : ""}.`,
  };
}

function through(reason: string): Detour {
  return { kind: "through", text: `Your trip ${reason}, so it can't stay out.` };
}

export function ownZoneNotice({ notices }: Route): string | undefined {
  return notices.find((notice) => notice.kind === "ownZone")?.text;
}

function describePrice(extraMinutes: number): string {
  return `The detour adds ${extraMinutes > 0 ? `${extraMinutes} min` : "no time"} to your trip`;
}
