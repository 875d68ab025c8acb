import { useState } from "react";
import { unnamedPin } from "@/core/places/pinName";
import type { Place } from "@/core/places/types";
import { useShowMap } from "@/hooks/route/useRouteTo";
import { usePositionStore } from "@/store/positionStore";
import { rememberPlace } from "@/store/recentPlaceStore";
import { setTripEnds, useTripStore } from "@/store/tripStore";

export const YOUR_LOCATION = "Your location";

export type TripField = "from" | "to";

/** An empty start means the driver's own position. */
type Ends = Record<TripField, Place | null>;

/** A trip's two ends while they are edited. The open trip changes only on `showRoutes`. */
export interface TripDraft {
  ends: Ends;
  field: TripField;
  /** What has been typed in the field; null while it still shows its place. */
  typed: string | null;
  hasPosition: boolean;
  /** Whether the card shows two different ends, and nothing half typed. */
  isReady: boolean;
  focus(field: TripField): void;
  type(text: string): void;
  pick(place: Place | null): void;
  swap(): void;
  showRoutes(): void;
}

export function useTripDraft(firstField: TripField): TripDraft {
  const showMap = useShowMap();
  const hasPosition = usePositionStore(({ fix }) => fix !== null);
  const [ends, setEnds] = useState(openTripEnds);
  const [field, setField] = useState(firstField);
  const [typed, setTyped] = useState<string | null>(null);

  function focus(next: TripField): void {
    if (next !== field) setTyped(null);
    setField(next);
  }

  function showRoutes({ from, to }: Ends): void {
    setTripEnds({ origin: from, destination: to });
    showMap();
  }

  function pick(place: Place | null): void {
    if (place) rememberPlace(place);
    const picked = { ...ends, [field]: place };
    if (picked.to) return showRoutes(picked);
    setEnds(picked);
    focus("to");
  }

  function swap(): void {
    const to = ends.from ?? ownPlace();
    setEnds({ from: ends.to?.name === YOUR_LOCATION ? null : ends.to, to });
    setTyped(null);
    setField(to && !ends.to ? "from" : "to");
  }

  const hasStart = ends.from !== null || (hasPosition && ends.to?.name !== YOUR_LOCATION);
  return {
    ends,
    field,
    typed,
    hasPosition,
    isReady: hasStart && ends.to !== null && typed === null,
    focus,
    type: setTyped,
    pick,
    swap,
    showRoutes: () => showRoutes(ends),
  };
}

function openTripEnds(): Ends {
  const { origin, destination } = useTripStore.getState();
  return { from: origin, to: destination };
}

function ownPlace(): Place | null {
  const { fix } = usePositionStore.getState();
  return fix && { ...unnamedPin(fix.at), name: YOUR_LOCATION };
}
