import { INITIALS_MARK } from "./format";
import { synonymsOf } from "./synonyms";
import { TypoCounter } from "./typoCounter";

/** How well a typed word fits each word that it might mean, from 0 to 1, by that word's id. */
export type WordMatches = Map<number, number>;

const SYNONYM_FIT = 0.97;
const PREFIX_FIT = { least: 0.72, most: 0.92 };
const INITIALS_FIT = 0.9;
const FIT_LOST_PER_TYPO = 0.28;
const UNFINISHED_TYPO_FIT = 0.56;
const LETTERS_FOR_ONE_TYPO = 4;
const LETTERS_FOR_TWO_TYPOS = 7;
const MAX_REMEMBERED_WORDS = 100;
const AFTER_EVERY_LETTER = "~";

/** The index's words in order, so that those with one beginning lie together. */
export class Vocabulary {
  private readonly words: string[];
  private readonly recentMatches = new Map<string, WordMatches>();

  constructor(sortedWords: string[]) {
    this.words = sortedWords;
  }

  has(word: string): boolean {
    return this.words[this.firstFrom(word)] === word;
  }

  hasPrefix(prefix: string): boolean {
    return this.firstFrom(prefix) < this.firstAfter(prefix);
  }

  /** Remembers recent words, since each keystroke asks again for all but the last. */
  match(typed: string): WordMatches {
    if (this.recentMatches.size > MAX_REMEMBERED_WORDS) this.recentMatches.clear();
    const matches = this.recentMatches.get(typed) ?? this.matchAfresh(typed);
    this.recentMatches.set(typed, matches);
    return matches;
  }

  private matchAfresh(typed: string): WordMatches {
    const matches = this.matchTypos(typed);
    const end = this.firstAfter(typed);
    for (let id = this.firstFrom(typed); id < end; id++) {
      const typedShare = typed.length / this.words[id].length;
      matches.set(id, PREFIX_FIT.least + (PREFIX_FIT.most - PREFIX_FIT.least) * typedShare);
    }
    for (const word of [...synonymsOf(typed), typed]) {
      if (this.has(word)) matches.set(this.firstFrom(word), word === typed ? 1 : SYNONYM_FIT);
    }
    const initials = INITIALS_MARK + typed;
    if (this.has(initials)) matches.set(this.firstFrom(initials), INITIALS_FIT);
    return matches;
  }

  private matchTypos(typed: string): WordMatches {
    const matches: WordMatches = new Map();
    const allowed = typosAllowed(typed);
    if (allowed === 0) return matches;

    const counter = new TypoCounter(typed, allowed);
    for (let id = 0; id < this.words.length;) {
      const word = this.words[id];
      const isWhollyRead = counter.read(word);
      const typos = isWhollyRead ? counter.typosTo(word.length) : Infinity;
      const fit = typos <= allowed ? 1 - typos * FIT_LOST_PER_TYPO : unfinishedFit(counter, typed);
      const end = isWhollyRead ? id + 1 : this.firstAfter(counter.lettersRead);
      for (; fit > 0 && id < end; id++) matches.set(id, fit);
      id = end;
    }
    return matches;
  }

  private firstAfter(prefix: string): number {
    return this.firstFrom(prefix + AFTER_EVERY_LETTER);
  }

  private firstFrom(word: string): number {
    let low = 0;
    let high = this.words.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.words[middle] < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

function typosAllowed(typed: string): number {
  if (typed.length < LETTERS_FOR_ONE_TYPO || /\d/.test(typed)) return 0;
  return typed.length < LETTERS_FOR_TWO_TYPOS ? 1 : 2;
}

/** The fit of a word whose beginning is within one typo of what was typed. */
function unfinishedFit(counter: TypoCounter, typed: string): number {
  if (typed.length <= LETTERS_FOR_ONE_TYPO) return 0;
  const longest = Math.min(typed.length + 1, counter.lettersRead.length);
  for (let letters = typed.length - 1; letters <= longest; letters++) {
    if (counter.typosTo(letters) <= 1) return UNFINISHED_TYPO_FIT;
  }
  return 0;
}
