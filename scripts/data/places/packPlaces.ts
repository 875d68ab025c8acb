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
  const texts = [...new Set(entries.flatMap(({ name, address }) => [name, address]))];
  const idOf = numbering(texts);
  const encoded = texts.map((text) => strToU8(text));
  return {
    textStarts: startsOf(encoded),
    textBytes: Buffer.concat(encoded),
    placeNames: Uint32Array.from(entries, ({ name }) => idOf(name)),
    placeAddresses: Uint32Array.from(entries, ({ address }) => idOf(address)),
    placePoints: packPoints(entries.map(({ at }) => at)),
    placeKinds: Uint8Array.from(entries, ({ kind }) => PLACE_KINDS.indexOf(kind)),
    placeProminences: packPercents(entries.map(({ prominence }) => prominence)),
  };
}

function packLabels(entries: Entry[]): Section<"vocabulary" | "word" | "label"> {
  const labels = buildLabels(entries);
  const labelWords = labels.flatMap(({ words }) => words);
  const vocabulary = [...new Set(labelWords.map(({ word }) => word))].sort();
  const idOf = numbering(vocabulary);
  const labelsByWord = vocabulary.map((): number[] => []);
  labels.forEach(({ words }, label) => {
    for (const { word } of words) labelsByWord[idOf(word)].push(label);
  });
  return {
    vocabulary: packJson(vocabulary),
    wordLabelStarts: startsOf(labelsByWord),
    wordLabels: Uint32Array.from(labelsByWord.flat()),
    labelPlaces: Uint32Array.from(labels, ({ place }) => place),
    labelWordStarts: startsOf(labels.map(({ words }) => words)),
    labelWords: Uint32Array.from(labelWords, ({ word }) => idOf(word)),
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
    housePoints: packPoints(houses.map(({ at }) => at)),
  };
}

function packLines(entries: Entry[]): Section<"line"> {
  const owned = entries.flatMap(({ lines = [] }, place) => lines.map((line) => ({ line, place })));
  const lines = owned.map(({ line }) => simplified(line));
  return {
    lineTree: new Uint8Array(boundsTree(lines).data),
    linePlaces: Uint32Array.from(owned, ({ place }) => place),
    linePointStarts: startsOf(lines),
    linePoints: packPoints(lines.flat()),
  };
}

function simplified(coordinates: LngLat[]): LngLat[] {
  const line = { type: "LineString" as const, coordinates };
  return simplify(line, { tolerance: LINE_TOLERANCE_DEG }).coordinates;
}

function numbering(texts: string[]): (text: string) => number {
  const ids = new Map(texts.map((text, id) => [text, id]));
  return (text) => ids.get(text) as number;
}

function startsOf(rows: ArrayLike<unknown>[]): Uint32Array {
  const starts = new Uint32Array(rows.length + 1);
  rows.forEach((row, i) => (starts[i + 1] = starts[i] + row.length));
  return starts;
}

function packPoints(points: LngLat[]): Int32Array {
  return Int32Array.from(points.flat(), (degrees) => Math.round(degrees * POINT_UNITS_PER_DEGREE));
}

function packPercents(fractions: number[]): Uint8Array {
  return Uint8Array.from(fractions, (fraction) => Math.round(fraction * PERCENT));
}
