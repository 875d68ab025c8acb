import { METRO } from "@/core/metro/metro";
import { isHouseNumber } from "@/core/places/houseNumbers";
import { wordsOf } from "@/core/places/words";
import type { OsmExtract } from "../osm";
import type { Entry } from "./entry";
import { featuresOf, toFeature, type Feature } from "./features";
import { leastBy } from "./lists";
import { ENTRANCES, MISSING_SUBURBS, NICKNAMES, OTHER_TOWNS, SPELLINGS } from "./localKnowledge";
import { createLocator, type Locator } from "./locator";
import { packPlaces } from "./packPlaces";
import { createStreetFinder, type StreetFinder } from "./streetFinder";
import { buildStreets, isStreet, type Street } from "./streets";
import { isSuburb, mergeSuburbs, type Suburb } from "./suburbs";
import { buildVenues, type Venue } from "./venues";

const PROMINENCE = {
  famous: 1,
  town: 0.9,
  notable: 0.8,
  suburb: 0.62,
  minor: 0.42,
  otherTown: 0.6,
};
const BUSY_STREET = { venues: 50, prominence: 0.3 };

/** The place index: suburbs, streets with their houses, venues, and the country's other towns. */
export function buildPlaces(osm: OsmExtract): Uint8Array {
  const features = featuresOf(osm);
  const suburbs = findSuburbs(features);
  const locate = createLocator(suburbs);
  const streets = buildStreets(features.filter(isStreet), locate);
  const finder = createStreetFinder(streets);
  const venues = buildVenues(
    features.filter((feature) => !isSuburb(feature)),
    suburbs.map(({ name }) => name).filter((name) => !ENTRANCES.has(name)),
  );
  const venueStreets = venues.map((venue) => finder.addressed(venue) ?? finder.nearest(venue));

  addHouses(features, finder);
  promoteBusyStreets(venueStreets.filter((street) => street !== undefined));
  return packPlaces(
    withEntrances(
      [
        ...suburbs.map((suburb) => suburbEntry(suburb, locate)),
        ...venues.map((venue, i) => venueEntry(venue, venueStreets[i], locate)),
        ...streets,
        ...OTHER_TOWNS.map(otherTownEntry),
      ],
      locate,
    ),
  );
}

function findSuburbs(features: Feature[]): Suburb[] {
  const missing = [...MISSING_SUBURBS].map(([name, at]) =>
    toFeature({ name, place: "suburb" }, at),
  );
  const mapped = features
    .filter(isSuburb)
    .map((feature) => ({ ...feature, name: SPELLINGS.get(feature.name) ?? feature.name }));
  return mergeSuburbs([...missing, ...mapped]);
}

function addHouses(features: Feature[], finder: StreetFinder): void {
  for (const feature of features) {
    const numbers = wordsOf(feature.tags["addr:housenumber"] ?? "").filter(isHouseNumber);
    for (const number of numbers)
      finder.addressed(feature)?.houses.push({ number, at: feature.at });
  }
}

/** Of the metro's many Long Streets, the one that people mean is lined with shops and bars. */
function promoteBusyStreets(streetOfEachVenue: Street[]): void {
  const counts = new Map<Street, number>();
  for (const street of streetOfEachVenue) counts.set(street, (counts.get(street) ?? 0) + 1);
  for (const [street, count] of counts) {
    street.prominence +=
      BUSY_STREET.prominence * Math.sqrt(Math.min(1, count / BUSY_STREET.venues));
  }
}

function suburbEntry(suburb: Suburb, locate: Locator): Entry {
  const { name, aliases, at } = suburb;
  const { nearby } = locate(at);
  const prominence = suburbProminence(suburb);
  return {
    name,
    aliases,
    at,
    kind: "suburb",
    prominence,
    address: METRO.name,
    context: [],
    nearby,
  };
}

function suburbProminence({ isTown, isNotable, isMinor }: Suburb): number {
  if (isTown) return PROMINENCE.town;
  if (isNotable) return PROMINENCE.notable;
  return isMinor ? PROMINENCE.minor : PROMINENCE.suburb;
}

function venueEntry(venue: Venue, street: Street | undefined, locate: Locator): Entry {
  const { address, context, nearby } = locate(venue.at);
  const { branch = "", "addr:suburb": postalSuburb = "" } = venue.tags;
  return {
    name: venue.name,
    aliases: [...venue.aliases, ...venue.terms],
    at: venue.at,
    kind: venue.kind,
    prominence: venue.prominence,
    address: street ? `${street.name}, ${address}` : address,
    context: [...venue.terms, ...context, branch, postalSuburb],
    nearby: [street?.name ?? "", ...nearby],
  };
}

function otherTownEntry([name, province, at]: (typeof OTHER_TOWNS)[number]): Entry {
  return {
    name,
    aliases: NICKNAMES.get(name) ?? [],
    at,
    kind: "otherTown",
    prominence: PROMINENCE.otherTown,
    address: province,
    context: [province],
    nearby: [],
  };
}

/** Each famous place becomes one entry, at its entrance. */
function withEntrances(entries: Entry[], locate: Locator): Entry[] {
  const famous = [...ENTRANCES].flatMap(([name, at]) => {
    const copies = entries.filter((entry) => entry.name === name);
    if (copies.length === 0) return [];
    const best = leastBy(copies, ({ prominence }) => -prominence);
    return { ...best, at, address: locate(at).address, prominence: PROMINENCE.famous };
  });
  return [...famous, ...entries.filter(({ name }) => !ENTRANCES.has(name))];
}
