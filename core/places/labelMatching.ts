import { PERCENT, type PlaceArrays } from "./format";
import type { WordMatches } from "./vocabulary";

export interface LabelMatch {
  place: number;
  /** How well the typed words fit, from 0 to 1. */
  fit: number;
  /** How much of the name was typed, from 0 to 1. */
  completeness: number;
}

/** A letter or two can match most of the index, so only this many of the most prominent count. */
const MAX_LABELS = 2500;
const OUT_OF_ORDER_FACTOR = 0.75;
/** A word may go unmatched only when the others fit well. */
const FIT_TO_MISS_A_WORD = 0.9;

/** The labels that have a word for all but `missable` of the typed words. */
export function matchLabels(
  arrays: PlaceArrays,
  typed: WordMatches[],
  missable: number,
): LabelMatch[] {
  const counts = countMatchedWords(arrays, typed);
  const matches: LabelMatch[] = [];
  const needed = typed.length - missable;
  const leastFit = missable > 0 ? (FIT_TO_MISS_A_WORD * needed) / typed.length : 0;
  for (let label = counts.indexOf(needed); label >= 0; label = counts.indexOf(needed, label + 1)) {
    if (!isNameTyped(arrays, label, typed)) continue;
    const match = matchLabel(arrays, label, typed);
    if (match.completeness > 0 && match.fit >= leastFit) matches.push(match);
    if (matches.length === MAX_LABELS) break;
  }
  return matches;
}

/** A suburb's name alone must not list everything in the suburb. */
function isNameTyped(arrays: PlaceArrays, label: number, typed: WordMatches[]): boolean {
  const { labelWordStarts, labelWords, labelWordShares } = arrays;
  const end = labelWordStarts[label + 1];
  for (let i = labelWordStarts[label]; i < end && labelWordShares[i] > 0; i++) {
    if (typed.some((matches) => matches.has(labelWords[i]))) return true;
  }
  return false;
}

function countMatchedWords(arrays: PlaceArrays, typed: WordMatches[]): Uint8Array {
  const { wordLabelStarts, wordLabels, labelPlaces } = arrays;
  const counts = new Uint8Array(labelPlaces.length);
  const lastCounted = new Int8Array(labelPlaces.length).fill(-1);
  typed.forEach((matches, position) => {
    for (const word of matches.keys()) {
      for (let i = wordLabelStarts[word], end = wordLabelStarts[word + 1]; i < end; i++) {
        const label = wordLabels[i];
        if (lastCounted[label] !== position) counts[label]++;
        lastCounted[label] = position;
      }
    }
  });
  return counts;
}

/** Gives each typed word the best of the label's words that is still free. */
function matchLabel(arrays: PlaceArrays, label: number, typed: WordMatches[]): LabelMatch {
  const { labelWordStarts, labelWords, labelWordWorths, labelWordShares } = arrays;
  const match = { place: arrays.labelPlaces[label], fit: 0, completeness: 0 };
  const taken: number[] = [];
  let lastInName = -1;

  for (const matches of typed) {
    let best = -1;
    let bestFit = 0;
    for (let i = labelWordStarts[label]; i < labelWordStarts[label + 1]; i++) {
      const fit = ((matches.get(labelWords[i]) ?? 0) * labelWordWorths[i]) / PERCENT;
      if (fit <= bestFit || taken.includes(i)) continue;
      best = i;
      bestFit = fit;
    }
    if (best === -1) continue;

    taken.push(best);
    const share = labelWordShares[best] / PERCENT;
    if (share > 0 && best < lastInName) bestFit *= OUT_OF_ORDER_FACTOR;
    if (share > 0) lastInName = best;
    match.fit += bestFit / typed.length;
    match.completeness += bestFit * share;
  }
  return match;
}
