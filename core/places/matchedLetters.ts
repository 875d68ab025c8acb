import type { Place } from "./types";
import { sharedPrefixLength } from "./typoCounter";
import { wordsOf } from "./words";

export interface NamePart {
  text: string;
  isMatched: boolean;
}

/** With fewer letters in common, a word with a typo is not recognisably the one that was typed. */
const FEWEST_SHARED_LETTERS = 4;
const WORD_OR_GAP = /[^\s\-/(),]+|[\s\-/(),]+/g;

/** A name in parts, to show which of its letters were typed. */
export function matchedLetters(name: string, query: string): NamePart[] {
  const typed = wordsOf(query);
  return (name.match(WORD_OR_GAP) ?? [])
    .flatMap((word) => {
      const end = matchedLength(word, typed);
      return [
        { text: word.slice(0, end), isMatched: true },
        { text: word.slice(end), isMatched: false },
      ];
    })
    .filter(({ text }) => text !== "");
}

/** Whether each typed word begins a word of the place's name or address. */
export function fitsQuery({ name, address }: Place, query: string): boolean {
  const words = wordsOf(`${name}, ${address}`);
  return wordsOf(query).every((typed) => words.some((word) => word.startsWith(typed)));
}

/** Counts the word's own characters, so "simons" covers all seven of "Simon's". */
function matchedLength(word: string, typed: string[]): number {
  const lettersIn = (text: string): string => wordsOf(text).join("");
  const shared = typed.map((each) => {
    const length = sharedPrefixLength(each, lettersIn(word));
    return length >= Math.min(each.length, FEWEST_SHARED_LETTERS) ? length : 0;
  });
  const letters = Math.max(0, ...shared);
  let end = 0;
  while (lettersIn(word.slice(0, end)).length < letters) end++;
  return end;
}
