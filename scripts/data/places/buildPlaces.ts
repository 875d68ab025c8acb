import type { Area } from "@/core/geo/types";
import { isCovered } from "@/core/metro/coverage";
import { isHouseNumber } from "@/core/places/houseNumbers";
import { wordsOf } from "@/core/places/words";
import type { OsmExtract } from "../osm";
import type { Entry } from "./entry";
import { featuresOf, type Feature } from "./features";
import { groupBy, leastBy } from "./lists";
import { ENTRANCES } from "./localKnowledge";
import { createLocator } from "./locator";
import { packPlaces } from "./packPlaces";
import { createStreetFinder, type StreetFinder } from "./streetFinder";
import { buildStreets, type Street } from "./streets";
import { buildSuburbs, suburbEntries } from "./suburbs";
import { buildVenues, venueEntry } from "./venues";

const BUSY_STREET = { venues: 50, prominence: 0.3 };
const UNCOVERED_PROMINENCE_FACTOR = 0.8;

/** The place index: suburbs, streets with their houses, venues, and the country's other towns. */
export function buildPlaces(osm: OsmExtract, coverage: Area): Uint8Array {
  const features = featuresOf(osm);
  const suburbs = buildSuburbs(features);
  const locate = createLocator(suburbs);
  const streets = buildStreets(features, locate);
  const venues = buildVenues(features, suburbs);

  const finder = createStreetFinder(streets);
  const venueStreets = venues.map((venue) => finder.addressed(venue) ?? finder.beside(venue));
  addHouses(features, finder);
  promoteBusyStreets(venueStreets.filter((street) => street !== undefined));

  const entries = [
    ...suburbEntries(suburbs, locate),
    ...venues.map((venue, i) => venueEntry(venue, locate(venue.at), venueStreets[i]?.name)),
    ...streets,
  ];
  for (const entry of entries) {
    if (!isCovered(coverage, entry.at)) entry.prominence *= UNCOVERED_PROMINENCE_FACTOR;
  }
  return packPlaces(withEntrances(entries));
}

function addHouses(features: Feature[], finder: StreetFinder): void {
  for (const feature of features) {
    const numbers = feature.tags["addr:housenumber"];
    if (!numbers) continue;
    const houses = wordsOf(numbers)
      .filter(isHouseNumber)
      .map((number) => ({ number, at: feature.at }));
    finder.addressed(feature)?.houses.push(...houses);
  }
}

/** Of the metro's many Long Streets, the one that people mean is lined with shops and bars. */
function promoteBusyStreets(streetOfEachVenue: Street[]): void {
  for (const [street, { length }] of groupBy(streetOfEachVenue, (each) => each)) {
    const busyness = Math.sqrt(Math.min(1, length / BUSY_STREET.venues));
    street.prominence += BUSY_STREET.prominence * busyness;
  }
}

/** Each famous place becomes one entry, at its entrance. */
function withEntrances(entries: Entry[]): Entry[] {
  const famous = ENTRANCES.flatMap(([name, address, at]) => {
    const copies = entries.filter((entry) => entry.name === name);
    if (copies.length === 0) return [];
    return { ...leastBy(copies, ({ prominence }) => -prominence), address, at, prominence: 1 };
  });
  return [...famous, ...entries.filter(({ name }) => !famous.some((each) => each.name === name))];
}
