import { messageFor } from "@/core/refusal";
import type { Route } from "@/core/routing/types";
import { describeDetour, type Detour } from "@/core/zones/detour";
import type { ZoneShape } from "@/core/zones/schemas";
import { usePlan } from "@/hooks/route/usePlan";
import { useRouteRequest } from "@/hooks/route/useRouteRequest";
import { useDebounced } from "@/hooks/useDebounced";

const PAUSE_MS = 250;

export interface DetourPreview {
  withoutZone?: Route;
  /** Stays while a newer shape is being planned, so that the line doesn't blink. */
  withZone?: Route;
  /** Missing while there is no trip or no valid shape. */
  outcome?: Detour | { kind: "checking" | "failed"; text: string };
}

/** Plans the open trip with and without the shape, in place of the saved zone with this id. */
export function useDetour(zoneId: string, shape: ZoneShape | null): DetourPreview {
  const open = useRouteRequest();
  const trip = open && { ...open, ignoredZoneIds: [...new Set([...open.ignoredZoneIds, zoneId])] };
  const draftZone = useDebounced(shape, PAUSE_MS);
  const before = usePlan(trip);
  const after = usePlan(trip && draftZone && { ...trip, draftZone });

  const withoutZone = before.data?.routes[0];
  if (!trip || !shape) return { withoutZone };

  const withZone = after.data?.routes[0];
  const isCurrent = draftZone === shape && !before.isFetching && !after.isFetching;
  const error = before.error ?? after.error;
  if (isCurrent && error) {
    const text = `Couldn't check your trip. ${messageFor(error)}`;
    return { withoutZone, outcome: { kind: "failed", text } };
  }
  const outcome: DetourPreview["outcome"] =
    isCurrent && withoutZone && withZone
      ? describeDetour(shape, { trip, withoutZone, withZone })
      : { kind: "checking", text: "Checking your trip…" };
  return { withoutZone, withZone, outcome };
}
