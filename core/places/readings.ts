import { METRO } from "../metro/metro";
import { isHouseNumber } from "./houseNumbers";
import { synonymsOf } from "./synonyms";
import type { Vocabulary } from "./vocabulary";
import { isFiller, wordsOf } from "./words";

/** One way to understand a query. */
export interface Reading {
  words: string[];
  houseNumber?: string;
  /** Whether words were joined or split to get it. */
  isRespaced?: boolean;
  /** Whether words were left out as needless, which is wrong for "University of Cape Town". */
  isShortened?: boolean;
}

const MAX_WORDS = 10;
const MAX_RESPACINGS = 4;
const SHORTEST_FIRST_HALF = 2;
const SHORTEST_KNOWN_WORD_TO_SPLIT = 6;

// Parts of a pasted address or a question that say nothing of which place is meant.
const NEEDLESS_START = /^(corner|cnr|nearest|closest) /;
const NEEDLESS_ENDING = new RegExp(
  `( (${METRO.name.toLowerCase()}|western cape|south africa|\\d{4}|near me|nearby))+$`,
);

export function readingsOf(query: string, vocabulary: Vocabulary): Reading[] {
  const typed = wordsOf(query).join(" ");
  const shortened = typed.replace(NEEDLESS_START, "").replace(NEEDLESS_ENDING, "");
  const read = (phrase: string): Reading[] =>
    withoutFillers(phrase)
      .flatMap((words) => [{ words }, ...asAddress(words)])
      .flatMap((reading) => [reading, ...respacings(reading, vocabulary)]);
  if (shortened === typed) return read(typed);
  return [...read(typed), ...read(shortened).map((reading) => ({ ...reading, isShortened: true }))];
}

function withoutFillers(phrase: string): string[][] {
  const typed = wordsOf(phrase).slice(0, MAX_WORDS);
  const keywords = typed.filter((word) => !isFiller(word));
  // A last "the" may be on its way to "theatre".
  const unfinished = typed.slice(-1).filter(isFiller);
  const choices = unfinished.length > 0 ? [keywords, [...keywords, ...unfinished]] : [keywords];
  return choices.filter((words) => words.length > 0);
}

/** The number may lead ("12 Main Road"), follow a flat's ("Unit 4, 12 Main Road") or come last. */
function asAddress(words: string[]): Reading[] {
  const at = words.map(isHouseNumber).lastIndexOf(true);
  if (at === -1 || words.length === 1) return [];
  const [before, after] = [words.slice(0, at), words.slice(at + 1)];
  const mayNameFlat = before.length > 0 && after.length > 1;
  const streets = mayNameFlat ? [[...before, ...after], after] : [[...before, ...after]];
  return streets.map((street) => ({ words: street, houseNumber: words[at] }));
}

/** "grand west" for GrandWest, "campsbay" for Camps Bay and "kerkstraat" for Church Street. */
function respacings(reading: Reading, vocabulary: Vocabulary): Reading[] {
  const { words } = reading;
  const replacing = (start: number, count: number, replacement: string[]): Reading => ({
    ...reading,
    words: [...words.slice(0, start), ...replacement, ...words.slice(start + count)],
    isRespaced: true,
  });
  const joined = words.slice(1).flatMap((second, i) => {
    const word = words[i] + second;
    return vocabulary.hasPrefix(word) ? replacing(i, 2, [word]) : [];
  });
  const split = words.flatMap((word, i) =>
    halvesOf(word, vocabulary).map((halves) => replacing(i, 1, halves)),
  );
  return [...joined, ...split].slice(0, MAX_RESPACINGS);
}

function halvesOf(word: string, vocabulary: Vocabulary): string[][] {
  const isKnown = (half: string): boolean => vocabulary.has(half) || synonymsOf(half).length > 0;
  const isUnknown = !vocabulary.hasPrefix(word);
  if (!isUnknown && word.length < SHORTEST_KNOWN_WORD_TO_SPLIT) return [];

  const halves: string[][] = [];
  for (let cut = word.length - 1; cut >= SHORTEST_FIRST_HALF; cut--) {
    const [first, second] = [word.slice(0, cut), word.slice(cut)];
    if (!isKnown(first)) continue;
    const mayBeUnfinished = isUnknown && vocabulary.hasPrefix(second);
    const mayHaveMissedSpaceBar = isUnknown && isKnown(second.slice(1));
    if (isKnown(second) || mayBeUnfinished) halves.push([first, second]);
    else if (mayHaveMissedSpaceBar) halves.push([first, second.slice(1)]);
  }
  return halves;
}
