import { strFromU8 } from "fflate";
import type { LngLat } from "../geo/types";
import type { PackedArrays } from "../packedArrays";

/**
 * A label is one name by which a place is found, followed by the words around it: its suburb, its
 * street and its sort. Labels run from the most prominent place to the least. In each `…Starts`
 * array, items i and i + 1 bound row i of the arrays listed under it.
 */
export const PLACES_FORMAT = {
  name: "place index",
  version: 1,
  arrays: {
    textStarts: Uint32Array,
    textBytes: Uint8Array,

    placeNames: Uint32Array,
    placeAddresses: Uint32Array,
    placePoints: Int32Array,
    placeKinds: Uint8Array,
    placeProminences: Uint8Array,

    /** Every word, sorted, as JSON. */
    vocabulary: Uint8Array,
    wordLabelStarts: Uint32Array,
    wordLabels: Uint32Array,

    labelPlaces: Uint32Array,
    labelWordStarts: Uint32Array,
    labelWords: Uint32Array,
    /** What a match on the word is worth: most in a place's own name, least in a nearby suburb's. */
    labelWordWorths: Uint8Array,
    /** How much of the name the word makes up. The words around a name have no share. */
    labelWordShares: Uint8Array,

    /** A row for each place. */
    houseStarts: Uint32Array,
    houseNumbers: Uint32Array,
    housePoints: Int32Array,

    /** A Flatbush of the streets' lines. */
    lineTree: Uint8Array,
    linePlaces: Uint32Array,
    linePointStarts: Uint32Array,
    linePoints: Int32Array,
  },
};

export type PlaceArrays = PackedArrays<typeof PLACES_FORMAT>;

/** Begins a word made of a name's initials, which keeps "ca" from being the start of "CAS". */
export const INITIALS_MARK = "...";

export const POINT_UNITS_PER_DEGREE = 100_000;

/** Prominences, worths and shares are stored as whole percentages. */
export const PERCENT = 100;

export function pointAt(points: Int32Array, i: number): LngLat {
  return [points[2 * i] / POINT_UNITS_PER_DEGREE, points[2 * i + 1] / POINT_UNITS_PER_DEGREE];
}

export function textAt({ textStarts, textBytes }: PlaceArrays, text: number): string {
  return strFromU8(textBytes.subarray(textStarts[text], textStarts[text + 1]));
}
