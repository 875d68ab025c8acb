import { simplify } from "@turf/simplify";
import { strToU8 } from "fflate";
import type { LngLat } from "@/core/geo/types";
import { packArrays, packJson } from "@/core/packedArrays";
import {
  PERCENT,
  PLACES_FORMAT,
  POINT_UNITS_PER_DEGREE,
  type PlaceArrays,
} from "@/core/places/format";
import { houseNumberCode } from "@/core/places/houseNumbers";
import { PLACE_KINDS } from "@/core/places/types";
import { flatten } from "../flatten";
import { packPoints } from "../packPoints";
import { Numbering } from "../roads/numbering";
import { startsOf } from "../startsOf";
import { boundsTree } from "./boundsTree";
import type { Entry } from "./entry";
import { buildLabels } from "./labels";

/** The arrays whose names begin with one of the prefixes. */
type Section<Prefix extends string> = Pick<PlaceArrays, keyof PlaceArrays & `${Prefix}${string}`>;

const LINE_TOLERANCE_DEG = 0.00003;

export function packPlaces(unsorted: Entry[]): Uint8Array {
  const entries = unsorted.toSorted((a, b) => b.prominence - a.prominence);
  return packArrays(PLACES_FORMAT, {
    ...packEntries(entries),
    ...packLabels(entries),
    ...packHouses(entries),
    ...packLines(entries),
  });
}

function packEntries(entries: Entry[]): Section<"text" | "place"> {
  const texts = new Numbering<string>();
  const placeNames = Uint32Array.from(entries, ({ name }) => texts.of(name));
  const placeAddresses = Uint32Array.from(entries, ({ address }) => texts.of(address));
  const encoded = texts.values.map((text) => strToU8(text));
  return {
    textStarts: startsOf(encoded),
    textBytes: Buffer.concat(encoded),
    placeNames,
    placeAddresses,
    placePoints: packPoints(
      entries.map(({ at }) => at),
      POINT_UNITS_PER_DEGREE,
    ),
    placeKinds: Uint8Array.from(entries, ({ kind }) => PLACE_KINDS.indexOf(kind)),
    placeProminences: packPercents(entries.map(({ prominence }) => prominence)),
  };
}

function packLabels(entries: Entry[]): Section<"vocabulary" | "word" | "label"> {
  const labels = buildLabels(entries);
  const labelWords = flatten(labels.map(({ words }) => words));
  const vocabulary = [...new Set(labelWords.map(({ word }) => word))].sort();
  const wordIds = new Numbering<string>();
  for (const word of vocabulary) wordIds.of(word);
  const labelsByWord = vocabulary.map((): number[] => []);
  labels.forEach(({ words }, label) => {
    for (const { word } of words) labelsByWord[wordIds.of(word)].push(label);
  });
  return {
    vocabulary: packJson(vocabulary),
    wordLabelStarts: startsOf(labelsByWord),
    wordLabels: new Uint32Array(flatten(labelsByWord)),
    labelPlaces: Uint32Array.from(labels, ({ place }) => place),
    labelWordStarts: startsOf(labels.map(({ words }) => words)),
    labelWords: new Uint32Array(labelWords.map(({ word }) => wordIds.of(word))),
    labelWordWorths: packPercents(labelWords.map(({ worth }) => worth)),
    labelWordShares: packPercents(labelWords.map(({ share }) => share)),
  };
}

function packHouses(entries: Entry[]): Section<"house"> {
  const housesByPlace = entries.map(({ houses = [] }) => houses);
  const houses = housesByPlace.flat();
  return {
    houseStarts: startsOf(housesByPlace),
    houseNumbers: Uint32Array.from(houses, ({ number }) => houseNumberCode(number)),
    housePoints: packPoints(
      houses.map(({ at }) => at),
      POINT_UNITS_PER_DEGREE,
    ),
  };
}

function packLines(entries: Entry[]): Section<"line"> {
  const owned = entries.flatMap(({ lines = [] }, place) => lines.map((line) => ({ line, place })));
  const lines = owned.map(({ line }) => simplified(line));
  return {
    lineTree: new Uint8Array(boundsTree(lines).data),
    linePlaces: Uint32Array.from(owned, ({ place }) => place),
    linePointStarts: startsOf(lines),
    linePoints: packPoints(flatten(lines), POINT_UNITS_PER_DEGREE),
  };
}

function simplified(coordinates: LngLat[]): LngLat[] {
  const line = { type: "LineString" as const, coordinates };
  return simplify(line, { tolerance: LINE_TOLERANCE_DEG }).coordinates;
}

function packPercents(fractions: number[]): Uint8Array {
  return new Uint8Array(fractions.map((fraction) => Math.round(fraction * PERCENT)));
}
