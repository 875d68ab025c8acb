import { growBounds } from "@/core/geo/bounds";
import { distanceM, rulerAt } from "@/core/geo/measure";
import type { Bounds, LngLat } from "@/core/geo/types";
import { nameKey } from "@/core/places/words";
import { aliasesOf } from "./aliases";
import type { Entry, House, Whereabouts } from "./entry";
import { overlap, type Feature } from "./features";
import { clusters, groupBy, leastBy, sumBy } from "./lists";
import type { Locator } from "./locator";

export interface Street extends Entry {
  lines: LngLat[][];
  houses: House[];
  roadClass: string;
}

/** One mapped way of a street. */
interface Piece {
  feature: Feature;
  middle: LngLat;
  lengthM: number;
  reach: Bounds;
  whereabouts: Whereabouts;
}

const PROMINENCE_BY_CLASS: Partial<Record<string, number>> = {
  motorway: 0.3,
  trunk: 0.32,
  primary: 0.32,
  secondary: 0.3,
  tertiary: 0.25,
  unclassified: 0.18,
  residential: 0.18,
  living_street: 0.18,
  pedestrian: 0.18,
  service: 0.1,
};
const LONG_STREET = { lengthM: 3000, prominence: 0.08 };
const HALF_GAP_M = 150;
const OWN_ENTRY_M = 500;

function isStreet({ tags, lines }: Feature): boolean {
  const isRoad = lines.length === 1 && PROMINENCE_BY_CLASS[tags.highway ?? ""] !== undefined;
  return isRoad && Boolean(tags.name ?? tags.ref);
}

/** One entry for each street, or for each suburb that a long street runs through. */
export function buildStreets(features: Feature[], locate: Locator): Street[] {
  const pieces = features.filter(isStreet).map((feature) => toPiece(feature, locate));
  return [...groupBy(pieces, ({ feature }) => nameKey(streetName(feature))).values()]
    .flatMap((namesakes) => clusters(namesakes, (a, b) => overlap(a.reach, b.reach)))
    .flatMap(splitBySuburb)
    .map(toStreet);
}

function refsOf({ tags }: Feature): string[] {
  return tags.ref?.split(";") ?? [];
}

function streetName(feature: Feature): string {
  return feature.name || refsOf(feature)[0];
}

function toPiece(feature: Feature, locate: Locator): Piece {
  const [line] = feature.lines;
  const ruler = rulerAt(feature.at[1]);
  const lengthM = ruler.lineDistance(line);
  const middle = ruler.along(line, lengthM / 2);
  const reach = growBounds(feature.bounds, HALF_GAP_M);
  return { feature, middle, lengthM, reach, whereabouts: locate(middle) };
}

/** A suburb's part of a street, and the short ends that run on from it into other suburbs. */
interface Section {
  own: Piece[];
  ends: Piece[];
}

function splitBySuburb(street: Piece[]): Section[] {
  const parts = [...groupBy(street, ({ whereabouts }) => whereabouts.address).values()];
  const sections: Section[] = [];
  for (const part of parts.sort((a, b) => lengthOf(b) - lengthOf(a))) {
    if (sections.length === 0 || lengthOf(part) >= OWN_ENTRY_M) {
      sections.push({ own: part, ends: [] });
    } else {
      leastBy(sections, ({ own }) => distanceM(middleOf(own), middleOf(part))).ends.push(...part);
    }
  }
  return sections;
}

function lengthOf(pieces: Piece[]): number {
  return sumBy(pieces, ({ lengthM }) => lengthM);
}

/** A point on the street itself, since a crescent's centre is not. */
function middleOf(pieces: Piece[]): LngLat {
  const spreadM = ({ middle }: Piece): number =>
    sumBy(pieces, (other) => other.lengthM * distanceM(middle, other.middle));
  return leastBy(pieces, spreadM).middle;
}

function toStreet({ own, ends }: Section): Street {
  const { feature, whereabouts } = leastBy(own, ({ lengthM }) => -lengthM);
  const features = [...own, ...ends].map((piece) => piece.feature);
  const refs = features.flatMap(refsOf);
  const [ref] = refsOf(feature);
  const roadClass = feature.tags.highway ?? "";
  const longness = Math.min(1, lengthOf(own) / LONG_STREET.lengthM);
  return {
    address: feature.name && ref ? `${whereabouts.address} (${ref})` : whereabouts.address,
    nearby: own.flatMap((piece) => piece.whereabouts.nearby),
    context: [...whereabouts.context, ...ends.map((end) => end.whereabouts.address), ...refs],
    name: streetName(feature),
    aliases: [...features.flatMap(aliasesOf), ...refs],
    at: middleOf(own),
    kind: "street",
    prominence: (PROMINENCE_BY_CLASS[roadClass] ?? 0) + LONG_STREET.prominence * longness,
    lines: features.flatMap(({ lines }) => lines),
    houses: [],
    roadClass,
  };
}
