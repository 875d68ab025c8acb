import { boundsContain, boundsOf } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import type { Bounds, LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { nameKey } from "@/core/places/words";
import { aliasesOf, withoutBrackets } from "./aliases";
import type { Entry, Whereabouts } from "./entry";
import { toFeature, type Feature } from "./features";
import { clusters, groupBy, leastBy } from "./lists";
import { MISSING_SUBURBS, OTHER_TOWNS, SPELLINGS } from "./localKnowledge";

/** A suburb, township or town. */
export interface Suburb {
  name: string;
  aliases: string[];
  at: LngLat;
  /** "Notable" ones have an encyclopaedia entry. "Minor" ones are too small to use in addresses. */
  standing: Standing;
  /** Set for a town outside the metro. */
  province?: string;
  outline: LngLat[][];
  bounds: Bounds;
}

const PROMINENCE = { town: 0.9, notable: 0.8, ordinary: 0.52, minor: 0.4 };
type Standing = keyof typeof PROMINENCE;

const STANDING_BY_PLACE: Partial<Record<string, Standing>> = {
  town: "town",
  suburb: "ordinary",
  village: "ordinary",
  quarter: "minor",
  neighbourhood: "minor",
  hamlet: "minor",
};

/** Namesakes within this distance are one suburb. */
export const SAME_SUBURB_M = 4000;

export function isSuburb({ name, tags }: Feature): boolean {
  return name !== "" && STANDING_BY_PLACE[tags.place ?? ""] !== undefined;
}

export function buildSuburbs(features: Feature[]): Suburb[] {
  const all = [
    ...MISSING_SUBURBS.map(([name, at]) =>
      toFeature({ name, place: "suburb", notable: "yes" }, at),
    ),
    ...OTHER_TOWNS.map(([name, province, at]) => toFeature({ name, place: "town", province }, at)),
    ...features
      .filter(isSuburb)
      .map((feature) => ({ ...feature, name: SPELLINGS.get(feature.name) ?? feature.name })),
  ];
  return [...groupBy(all, ({ name }) => nameKey(withoutBrackets(name))).values()]
    .flatMap((namesakes) => clusters(namesakes, (a, b) => distanceM(a.at, b.at) < SAME_SUBURB_M))
    .map(merge);
}

/** Many suburbs are mapped twice, as a point and as an outline. */
function merge(copies: Feature[]): Suburb {
  const outline = leastBy(copies, ({ lines }) => -lines.length).lines;
  return {
    name: leastBy(copies, ({ name }) => name.length).name,
    aliases: [...new Set(copies.flatMap(aliasesOf))],
    // A mapper's point marks the suburb's heart; an outline's centre may be up the mountain.
    at: leastBy(copies, ({ lines }) => lines.length).at,
    standing: leastBy(copies.map(standingOf), (standing) => -PROMINENCE[standing]),
    province: copies[0].tags.province,
    outline,
    bounds: boundsOf(outline.flat()),
  };
}

function standingOf({ tags }: Feature): Standing {
  const standing = STANDING_BY_PLACE[tags.place ?? ""] ?? "minor";
  return standing === "ordinary" && (tags.wikidata ?? tags.notable) ? "notable" : standing;
}

export function suburbEntries(suburbs: Suburb[], locate: (at: LngLat) => Whereabouts): Entry[] {
  const wellKnown = suburbs.filter(({ standing }) => PROMINENCE[standing] >= PROMINENCE.notable);
  const addressOf = (suburb: Suburb): string =>
    wellKnown.includes(suburb)
      ? (suburb.province ?? METRO.name)
      : `Near ${leastBy(wellKnown, ({ at }) => distanceM(at, suburb.at)).name}`;
  return suburbs.map((suburb) => ({
    name: suburb.name,
    aliases: suburb.aliases,
    at: suburb.at,
    kind: suburb.province ? "otherTown" : "suburb",
    prominence: PROMINENCE[suburb.standing],
    address: addressOf(suburb),
    context: [suburb.province ?? ""],
    nearby: locate(suburb.at).nearby,
  }));
}

/** Counts crossings of a ray, which needs the outline's pieces in no particular order. */
export function suburbContains({ outline, bounds }: Suburb, point: LngLat): boolean {
  if (!boundsContain(bounds, point)) return false;
  const [lng, lat] = point;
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
