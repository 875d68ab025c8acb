import { boundsContain, boundsOf, growBounds } from "@/core/geo/bounds";
import { distanceToLineM } from "@/core/geo/measure";
import type { Bounds, LngLat } from "@/core/geo/types";
import { nearestLine } from "@/core/places/pinName";
import { keywordsOf } from "@/core/places/words";
import { boundsTree } from "./boundsTree";
import type { Feature } from "./features";
import { groupBy, leastBy } from "./lists";
import type { Street } from "./streets";

export interface StreetFinder {
  /** The street that the feature's address names, if that runs close by. */
  addressed(feature: Feature): Street | undefined;
  beside(feature: Feature): Street | undefined;
}

const ADDRESSED_WITHIN_M = 400;
const BESIDE_STREET_M = 120;
const CLASSES_WITHOUT_ADDRESSES = ["motorway", "service"];

export function createStreetFinder(streets: Street[]): StreetFinder {
  const lines = streets
    .filter(({ roadClass }) => !CLASSES_WITHOUT_ADDRESSES.includes(roadClass))
    .flatMap((street) => street.lines.map((points) => ({ street, points })));
  const tree = boundsTree(lines.map(({ points }) => points));
  const byStem = groupBy(streets.map(withReach), ({ street }) => stemOf(street.name));
  return {
    addressed: ({ tags, at }) => {
      const name = tags["addr:street"] ?? "";
      const close = (byStem.get(stemOf(name)) ?? [])
        .filter(({ reach }) => boundsContain(reach, at))
        .map(({ street }) => ({ street, awayM: distanceToStreetM(at, street) }))
        .filter(({ awayM }) => awayM <= ADDRESSED_WITHIN_M);
      const exact = close.filter(({ street }) => street.name === name);
      return leastBy(exact.length > 0 ? exact : close, ({ awayM }) => awayM)?.street;
    },
    beside: ({ at }) => {
      const line = nearestLine(tree, (i) => lines[i].points, at, BESIDE_STREET_M);
      return line === undefined ? undefined : lines[line].street;
    },
  };
}

/** No address outside the box can be on the street. */
function withReach(street: Street): { street: Street; reach: Bounds } {
  return { street, reach: growBounds(boundsOf(street.lines.flat()), 2 * ADDRESSED_WITHIN_M) };
}

function distanceToStreetM(at: LngLat, { lines }: Street): number {
  return Math.min(...lines.map((line) => distanceToLineM(at, line)));
}

/** The name less its last word, since addresses often say "Rd" or "Street" for "Road". */
function stemOf(name: string): string {
  const words = keywordsOf(name);
  return words.slice(0, Math.max(1, words.length - 1)).join("");
}
