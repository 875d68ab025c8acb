import { boundsContain, boundsOf } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import type { Bounds, LngLat } from "@/core/geo/types";
import { nameKey } from "@/core/places/words";
import { aliasesOf, withoutBrackets } from "./aliases";
import type { Feature } from "./features";
import { clusters, groupBy, leastBy } from "./lists";

/** A suburb, township or town of the metro. */
export interface Suburb {
  name: string;
  aliases: string[];
  at: LngLat;
  isTown: boolean;
  /** Whether it has an encyclopaedia entry. */
  isNotable: boolean;
  /** A neighbourhood or hamlet: found by name, but not used in addresses. */
  isMinor: boolean;
  outline: LngLat[][];
  bounds: Bounds;
}

const MAJOR_PLACES = ["town", "suburb", "village"];
const MINOR_PLACES = ["quarter", "neighbourhood", "hamlet"];
const SAME_SUBURB_M = 4000;

export function isSuburb({ name, tags }: Feature): boolean {
  return name !== "" && [...MAJOR_PLACES, ...MINOR_PLACES].includes(tags.place ?? "");
}

/** Many suburbs are mapped twice, as a point and as an outline. */
export function mergeSuburbs(features: Feature[]): Suburb[] {
  return [...groupBy(features, ({ name }) => nameKey(withoutBrackets(name))).values()]
    .flatMap((namesakes) => clusters(namesakes, (a, b) => distanceM(a.at, b.at) < SAME_SUBURB_M))
    .map((copies) => {
      const outline = leastBy(copies, ({ lines }) => -lines.length).lines;
      return {
        name: leastBy(copies, ({ name }) => name.length).name,
        aliases: copies.flatMap(aliasesOf),
        // A mapper's point marks the suburb's heart; an outline's centre may be up the mountain.
        at: leastBy(copies, ({ lines }) => lines.length).at,
        isTown: copies.some(({ tags }) => tags.place === "town"),
        isNotable: copies.some(({ tags }) => tags.wikidata),
        isMinor: copies.every(({ tags }) => MINOR_PLACES.includes(tags.place ?? "")),
        outline,
        bounds: boundsOf(outline.flat()),
      };
    });
}

/** Counts crossings of a ray, which needs the outline's pieces in no particular order. */
export function suburbContains({ outline, bounds }: Suburb, [lng, lat]: LngLat): boolean {
  if (!boundsContain(bounds, [lng, lat])) return false;
  let isInside = false;
  for (const line of outline) {
    for (let i = 1; i < line.length; i++) {
      const [a, b] = [line[i - 1], line[i]];
      if (a[1] > lat === b[1] > lat) continue;
      if (lng < a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) isInside = !isInside;
    }
  }
  return isInside;
}
