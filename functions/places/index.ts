import { namePlace, searchPlaces } from "@/core/api/places";
import { once } from "@/core/once";
import { openPlaceIndex } from "@/core/places/placeIndex";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone } from "../platform/callers";
import type { MetroData } from "../platform/metroData";

export function placeFunctions(metro: MetroData): FunctionSet {
  const index = once(() => openPlaceIndex(metro.bytes("places")));
  return {
    ...callable(searchPlaces, {
      allow: anyone,
      handle: ({ query, near }) => index().search(query, near),
    }),
    ...callable(namePlace, { allow: anyone, handle: ({ at }) => index().nameOf(at) }),
  };
}
