import { boundsAround, boundsContain } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import { nameKey } from "@/core/places/words";
import { aliasesOf, withoutBrackets } from "./aliases";
import { categoryOf, type Category } from "./categories";
import type { Entry, Whereabouts } from "./entry";
import type { Feature } from "./features";
import { clusters, groupBy, leastBy } from "./lists";
import { isSuburb, SAME_SUBURB_M, type Suburb } from "./suburbs";

/** Any named destination that is neither a street nor a suburb. */
interface Venue extends Feature, Category {
  aliases: string[];
  spanM: number;
  /** The malls that it lies in. */
  malls: string[];
}

const NOTABLE_PROMINENCE = 0.2;
const LANDMARK_PROMINENCE = 0.5;
const LARGE_VENUE = { spanM: 600, prominence: 0.12 };
const SAME_VENUE_M = 200;
const SAME_LANDMARK_M = 1500;

/** Buildings called "B107" or "19A-130" are only numbered. */
const REAL_NAME = /\p{L}{3}|^\D{2,}$/u;
const NAMES_A_STOP = /station|stasie|terminus|interchange|rank/i;
const OFTEN_LEFT_OFF = /\b(school|mall|shopping|centre|center)\b/gi;

export function buildVenues(features: Feature[], suburbs: Suburb[]): Venue[] {
  const suburbsByKey = groupBy(suburbs, ({ name }) => nameKey(name));
  const isNamedAsSuburb = ({ name, at }: Feature): boolean =>
    (suburbsByKey.get(nameKey(name)) ?? []).some((each) => distanceM(at, each.at) < SAME_SUBURB_M);

  const venues = features
    .filter((feature) => REAL_NAME.test(feature.name) && !isSuburb(feature))
    .flatMap((feature) => {
      const category = categoryOf(feature.tags);
      if (!category) return [];
      const venue = toVenue(feature, category);
      return isNamedAsSuburb(venue) || isBareStop(venue) ? withSortInName(venue) : venue;
    });
  return [...groupBy(withMalls(venues), looseKey).values()]
    .flatMap((namesakes) => clusters(namesakes, areOnePlace))
    .map((copies) => ({
      ...leastBy(copies, ({ prominence }) => -prominence),
      aliases: copies.flatMap(({ aliases }) => aliases),
    }));
}

export function venueEntry(venue: Venue, suburb: Whereabouts, street = ""): Entry {
  const { branch = "", "addr:suburb": postalSuburb = "" } = venue.tags;
  return {
    name: venue.name,
    aliases: venue.aliases,
    terms: venue.terms,
    goesByInitials: venue.prominence >= LANDMARK_PROMINENCE || venue.kind === "education",
    at: venue.at,
    kind: venue.kind,
    prominence: venue.prominence,
    address: street ? `${street}, ${suburb.address}` : suburb.address,
    context: [...venue.terms, ...suburb.context, branch, postalSuburb, ...venue.malls],
    nearby: [street, ...suburb.nearby],
  };
}

function toVenue(feature: Feature, category: Category): Venue {
  const [west, south, east, north] = feature.bounds;
  const spanM = distanceM([west, south], [east, north]);
  // Every railway station has an encyclopaedia entry, however small it is.
  const isNotable = feature.tags.wikidata && category.kind !== "transport";
  const prominence =
    category.prominence +
    (isNotable ? NOTABLE_PROMINENCE : 0) +
    LARGE_VENUE.prominence * Math.min(1, spanM / LARGE_VENUE.spanM);
  return { ...feature, ...category, aliases: aliasesOf(feature), prominence, spanM, malls: [] };
}

function withMalls(venues: Venue[]): Venue[] {
  const malls = venues
    .filter(({ terms }) => terms.includes("Mall"))
    .map(({ name, at, spanM }) => ({
      name,
      bounds: boundsAround(at, Math.max(spanM, SAME_VENUE_M) / 2),
    }));
  return venues.map((venue) => ({
    ...venue,
    malls: malls.filter(({ bounds }) => boundsContain(bounds, venue.at)).map(({ name }) => name),
  }));
}

function isBareStop({ kind, name, terms }: Venue): boolean {
  return kind === "transport" && NAMES_A_STOP.test(terms[0]) && !NAMES_A_STOP.test(name);
}

/** A post office mapped as plain "Fish Hoek" would pass for the suburb. With no sort, it is that. */
function withSortInName(venue: Venue): Venue[] {
  return venue.terms.slice(0, 1).map((sort) => ({
    ...venue,
    name: `${venue.name} ${sort}`,
    aliases: venue.aliases.map((alias) => `${alias} ${sort}`),
  }));
}

/** Equal for "Mediclinic Panorama" and "Panorama Medi-Clinic": the same letters in any order. */
function looseKey({ name }: Venue): string {
  const inEnglish = name.replace(/ho[eë]rskool/i, "High").replace(/laerskool/i, "Primary");
  return [...nameKey(withoutBrackets(inEnglish).replace(OFTEN_LEFT_OFF, ""))].sort().join("");
}

function areOnePlace(a: Venue, b: Venue): boolean {
  const apartM = distanceM(a.at, b.at);
  const isOneSite = apartM <= Math.max(SAME_VENUE_M, a.spanM / 2, b.spanM / 2);
  const isLandmark = Math.max(a.prominence, b.prominence) >= LANDMARK_PROMINENCE;
  if (a.name === b.name) return isOneSite || (isLandmark && apartM <= SAME_LANDMARK_M);
  return isOneSite && (a.kind === b.kind || a.kind === "other" || b.kind === "other");
}
