import { rulerAt } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { METRO } from "../metro/metro";
import { PERCENT, pointAt, textAt, type PlaceArrays } from "./format";
import { houseNumberCode, houseNumberText } from "./houseNumbers";
import { matchLabels, type LabelMatch } from "./labelMatching";
import { readingsOf, type Reading } from "./readings";
import { isSamePlace } from "./samePlace";
import { PLACE_KINDS, type FoundPlace } from "./types";
import type { Vocabulary, WordMatches } from "./vocabulary";

const MAX_RESULTS = 10;

/** What each quality adds to a result's score at its fullest. */
const POINTS = {
  fit: 50,
  completeness: 18,
  prominence: 24,
  nearness: 18,
  knownHouse: 8,
  respaced: -2,
  shortened: -8,
};
/** A result this far behind the best one is noise. */
const MAX_POINTS_BEHIND = 24;
const HALF_NEARNESS_M = 1500;

const RULER = rulerAt(METRO.centre[1]);
const STREET = PLACE_KINDS.indexOf("street");

interface Hit {
  place: number;
  house: number | null;
  score: number;
}

export function search(
  arrays: PlaceArrays,
  vocabulary: Vocabulary,
  query: string,
  near?: LngLat,
): FoundPlace[] {
  const readings = readingsOf(query, vocabulary);
  const matchWord = (word: string): WordMatches => vocabulary.match(word);
  const hitsMissing = (missable: number): Hit[] =>
    readings
      .filter(({ words, isRespaced }) => missable === 0 || (words.length > 1 && !isRespaced))
      .flatMap((reading) =>
        matchLabels(arrays, reading.words.map(matchWord), missable)
          .filter(({ place }) => !reading.houseNumber || arrays.placeKinds[place] === STREET)
          .map((match) => toHit(arrays, match, reading, near)),
      );

  const hits = hitsMissing(0);
  return bestOf(arrays, hits.length > 0 ? hits : hitsMissing(1));
}

function toHit(arrays: PlaceArrays, match: LabelMatch, reading: Reading, near?: LngLat): Hit {
  const { place, fit, completeness } = match;
  const house = reading.houseNumber ? findHouse(arrays, place, reading.houseNumber) : null;
  const awayM = near ? RULER.distance(near, pointAt(arrays.placePoints, place)) : Infinity;
  const score =
    POINTS.fit * fit +
    POINTS.completeness * completeness +
    (POINTS.prominence * arrays.placeProminences[place]) / PERCENT +
    POINTS.nearness / (1 + Math.sqrt(awayM / HALF_NEARNESS_M)) +
    (house === null ? 0 : POINTS.knownHouse) +
    (reading.isRespaced ? POINTS.respaced : 0) +
    (reading.isShortened ? POINTS.shortened : 0);
  return { place, house, score };
}

function findHouse(arrays: PlaceArrays, street: number, number: string): number | null {
  const { houseStarts, houseNumbers } = arrays;
  const code = houseNumberCode(number);
  for (let house = houseStarts[street]; house < houseStarts[street + 1]; house++) {
    if (houseNumbers[house] === code) return house;
  }
  return null;
}

function bestOf(arrays: PlaceArrays, hits: Hit[]): FoundPlace[] {
  const topScore = hits.reduce((top, { score }) => Math.max(top, score), 0);
  const ranked = hits
    .filter(({ score }) => score >= topScore - MAX_POINTS_BEHIND)
    .sort((a, b) => b.score - a.score);

  const results: FoundPlace[] = [];
  for (const hit of ranked) {
    const found = describe(arrays, hit);
    if (!results.some((earlier) => isSamePlace(earlier, found))) results.push(found);
    if (results.length === MAX_RESULTS) break;
  }
  return results;
}

function describe(arrays: PlaceArrays, { place, house }: Hit): FoundPlace {
  const name = textAt(arrays, arrays.placeNames[place]);
  const address = textAt(arrays, arrays.placeAddresses[place]);
  if (house === null) {
    const kind = PLACE_KINDS[arrays.placeKinds[place]];
    return { name, address, at: pointAt(arrays.placePoints, place), kind };
  }
  const number = houseNumberText(arrays.houseNumbers[house]);
  return {
    name: `${number} ${name}`,
    address,
    at: pointAt(arrays.housePoints, house),
    kind: "house",
  };
}
