import Flatbush from "flatbush";
import type { LngLat } from "../geo/types";
import { unpackArrays, unpackJson } from "../packedArrays";
import { PLACES_FORMAT } from "./format";
import { namePin } from "./pinName";
import { search } from "./search";
import type { FoundPlace, Place } from "./types";
import { Vocabulary } from "./vocabulary";

export interface PlaceIndex {
  /** Up to ten places, the likeliest first. */
  search(query: string, near?: LngLat): FoundPlace[];
  /** The point itself, named after its street. */
  nameOf(at: LngLat): Place;
}

export function openPlaceIndex(bytes: Uint8Array): PlaceIndex {
  const arrays = unpackArrays(PLACES_FORMAT, bytes);
  const vocabulary = new Vocabulary(unpackJson(arrays.vocabulary));
  const lineTree = Flatbush.from(arrays.lineTree.buffer, arrays.lineTree.byteOffset);
  return {
    search: (query, near) => search(arrays, vocabulary, query, near),
    nameOf: (at) => namePin(arrays, lineTree, at),
  };
}
