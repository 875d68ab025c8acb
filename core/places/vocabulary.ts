import { synonymsOf } from "./synonyms";

/** How well a typed word fits each word that it might mean, from 0 to 1, by that word's id. */
export type WordMatches = Map<number, number>;

const SYNONYM_FIT = 0.97;
const PREFIX_FIT = { least: 0.72, most: 0.92 };
const FIT_BY_TYPOS = [1, 0.7, 0.52];
const UNFINISHED_TYPO_FACTOR = 0.8;
const LETTERS_FOR_ONE_TYPO = 4;
const LETTERS_FOR_TWO_TYPOS = 7;
const AFTER_EVERY_LETTER = "~";

/** The index's words in order, so that those with one beginning lie together. */
export class Vocabulary {
  readonly words: string[];

  constructor(sortedWords: string[]) {
    this.words = sortedWords;
  }

  has(word: string): boolean {
    return this.words[this.firstFrom(word)] === word;
  }

  hasPrefix(prefix: string): boolean {
    return this.firstFrom(prefix) < this.firstAfter(prefix);
  }

  match(typed: string): WordMatches {
    const matches = this.matchTypos(typed);
    const end = this.firstAfter(typed);
    for (let id = this.firstFrom(typed); id < end; id++) {
      const typedShare = typed.length / this.words[id].length;
      matches.set(id, PREFIX_FIT.least + (PREFIX_FIT.most - PREFIX_FIT.least) * typedShare);
    }
    for (const word of [...synonymsOf(typed), typed]) {
      if (this.has(word)) matches.set(this.firstFrom(word), word === typed ? 1 : SYNONYM_FIT);
    }
    return matches;
  }

  /** Edit distance to every word, reusing the rows of shared beginnings and skipping hopeless ones. */
  private matchTypos(typed: string): WordMatches {
    const matches: WordMatches = new Map();
    const allowed = typosAllowed(typed);
    if (allowed === 0) return matches;

    const rows = [Array.from({ length: typed.length + 1 }, (_, i) => i)];
    let previous = "";
    for (let id = 0; id < this.words.length;) {
      const word = this.words[id];
      rows.length = Math.min(rows.length, sharedPrefixLength(previous, word) + 1);
      previous = word;
      const isHopeless = !extendRows(rows, typed, word, allowed);
      const end = isHopeless ? this.firstAfter(word.slice(0, rows.length - 1)) : id + 1;
      const fit = typoFit(rows, typed, allowed);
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

export function sharedPrefixLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function typosAllowed(typed: string): number {
  if (typed.length < LETTERS_FOR_ONE_TYPO || /\d/.test(typed)) return 0;
  return typed.length < LETTERS_FOR_TWO_TYPOS ? 1 : 2;
}

/**
 * Row r holds the edits between the word's first r letters and each beginning of what was typed.
 * Two swapped letters are one edit. Stops, and returns false, at a row with too many throughout.
 */
function extendRows(rows: number[][], typed: string, word: string, allowed: number): boolean {
  for (let r = rows.length; r <= word.length; r++) {
    const above = rows[r - 1];
    const row = [r];
    for (let c = 1; c <= typed.length; c++) {
      const replaced = above[c - 1] + (typed[c - 1] === word[r - 1] ? 0 : 1);
      const isSwap = typed[c - 1] === word[r - 2] && typed[c - 2] === word[r - 1];
      row[c] = Math.min(replaced, above[c] + 1, row[c - 1] + 1);
      if (isSwap) row[c] = Math.min(row[c], rows[r - 2][c - 2] + 1);
    }
    rows.push(row);
    if (Math.min(...row) > allowed) return false;
  }
  return true;
}

function typoFit(rows: number[][], typed: string, allowed: number): number {
  const typos = rows[rows.length - 1][typed.length];
  if (typos <= allowed) return FIT_BY_TYPOS[typos];
  const isUnfinished =
    typed.length > LETTERS_FOR_ONE_TYPO && rows.some((row) => row[typed.length] <= 1);
  return isUnfinished ? FIT_BY_TYPOS[1] * UNFINISHED_TYPO_FACTOR : 0;
}
