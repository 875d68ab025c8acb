import { boundsOf } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import type { PlaceKind } from "@/core/places/types";
import { nameKey } from "@/core/places/words";
import { aliasesOf, initialsOf } from "./aliases";
import { categoryOf, type Category } from "./categories";
import type { Feature } from "./features";
import { clusters, groupBy, leastBy } from "./lists";

/** Any named destination that is neither a street nor a suburb. */
export interface Venue extends Feature {
  kind: PlaceKind;
  aliases: string[];
  terms: string[];
  prominence: number;
  /** A namesake within this distance is the same place, mapped again. */
  reachM: number;
}

const NOTABLE_PROMINENCE = 0.2;
const LARGE_VENUE = { spanM: 600, prominence: 0.12 };
const LANDMARK_PROMINENCE = 0.5;
const REACH_M = { ordinary: 200, landmark: 1500 };

/** Buildings called "B107" or "19A-130" are only numbered. */
const HAS_A_WORD = /\p{L}{3}|^\D+$/u;

export function buildVenues(features: Feature[], suburbNames: string[]): Venue[] {
  const suburbKeys = new Set(suburbNames.map(nameKey));
  const venues = features.flatMap((feature) => {
    const category = HAS_A_WORD.test(feature.name) ? categoryOf(feature.tags) : null;
    return category ? toVenue(feature, category, suburbKeys) : [];
  });
  return [...groupBy(venues, ({ name }) => nameKey(name)).values()]
    .flatMap((namesakes) =>
      clusters(namesakes, (a, b) => distanceM(a.at, b.at) <= Math.max(a.reachM, b.reachM)),
    )
    .map((copies) => ({
      ...leastBy(copies, ({ prominence }) => -prominence),
      aliases: copies.flatMap(({ aliases }) => aliases),
    }));
}

function toVenue(feature: Feature, category: Category, suburbKeys: Set<string>): Venue {
  const [west, south, east, north] = boundsOf([feature.at, ...feature.lines.flat()]);
  const spanM = distanceM([west, south], [east, north]);
  // Every railway station has an encyclopaedia entry, however small it is.
  const isNotable = feature.tags.wikidata && category.kind !== "transport";
  const prominence =
    category.prominence +
    (isNotable ? NOTABLE_PROMINENCE : 0) +
    LARGE_VENUE.prominence * Math.min(1, spanM / LARGE_VENUE.spanM);
  const isLandmark = prominence >= LANDMARK_PROMINENCE;
  const hasInitials = isLandmark || category.kind === "education";
  const name = fullName(feature.name, category, suburbKeys);
  const aliases = aliasesOf(feature).map((alias) => fullName(alias, category, suburbKeys));
  return {
    ...feature,
    ...category,
    name,
    aliases: hasInitials ? [...aliases, ...initialsOf(name)] : aliases,
    prominence,
    reachM: Math.max(spanM / 2, isLandmark ? REACH_M.landmark : REACH_M.ordinary),
  };
}

/** A station or post office mapped as plain "Fish Hoek" would pass for the suburb. */
function fullName(
  name: string,
  { kind, terms: [term] }: Category,
  suburbKeys: Set<string>,
): string {
  const isBareStop =
    kind === "transport" &&
    /Station$/.test(term) &&
    !/sta(tion|sie)|terminus|interchange|rank/i.test(name);
  return term && (isBareStop || suburbKeys.has(nameKey(name))) ? `${name} ${term}` : name;
}
