import { useQuery } from "@tanstack/react-query";
import type { LngLat } from "@/core/geo/types";
import { unnamedPin } from "@/core/places/pinName";
import type { Place } from "@/core/places/types";
import { usePlaceFinder } from "./usePlaceFinder";

/** "Dropped pin" unless its street is known. It can be routed to either way. */
export function usePinPlace(at: LngLat): Place {
  const finder = usePlaceFinder();
  const { data } = useQuery({ queryKey: ["pinName", at], queryFn: () => finder.nameOf(at) });
  return data ?? unnamedPin(at);
}
