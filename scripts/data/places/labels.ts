import { INITIALS_MARK } from "@/core/places/format";
import { keywordsOf } from "@/core/places/words";
import { withoutBrackets } from "./aliases";
import type { Entry } from "./entry";
import { groupBy, sumBy } from "./lists";

/** core/places/format.ts says what labels, worths and shares are. */
interface Label {
  place: number;
  words: { word: string; worth: number; share: number }[];
}

interface Name {
  words: string[];
  worth: number;
}

const WORTH = { name: 1, alias: 0.96, context: 0.92, term: 0.9, nearby: 0.7 };
const FIRST_WORD_WEIGHT = 1.5;
const FEWEST_INITIALS = 3;

export function buildLabels(entries: Entry[]): Label[] {
  const everyWord = entries.flatMap(({ name }) => keywordsOf(name));
  const uses = groupBy(everyWord, (word) => word);
  // "Cavendish" is most of "Cavendish Square", because squares are many.
  const rarityOf = (word: string): number =>
    Math.log(1 + entries.length / (uses.get(word)?.length ?? 1));

  // A suburb's name is around thousands of places.
  const keywordsByText = new Map<string, string[]>();

  return entries.flatMap((entry, place) => {
    const around = wordsAround(entry, keywordsByText);
    return namesOf(entry).map(({ words, worth }) => {
      const weights = words.map((word, i) => rarityOf(word) * (i === 0 ? FIRST_WORD_WEIGHT : 1));
      const total = sumBy(weights, (weight) => weight);
      const own = words.map((word, i) => ({ word, worth, share: weights[i] / total }));
      return { place, words: [...own, ...around.filter(({ word }) => !words.includes(word))] };
    });
  });
}

function namesOf({ name, aliases, terms = [], goesByInitials }: Entry): Name[] {
  const namesWorth = (texts: string[], worth: number): Name[] =>
    [...new Set(texts)].map((text) => ({ words: keywordsOf(text), worth }));
  const names = [
    ...namesWorth([name], WORTH.name),
    ...namesWorth(aliases, WORTH.alias),
    ...namesWorth(terms, WORTH.term),
    ...(goesByInitials ? initialsOf(name) : []),
  ];
  return [...groupBy(names, ({ words }) => words.join(" ")).values()].map(([first]) => first);
}

/** "UCT" for the University of Cape Town. */
function initialsOf(name: string): Name[] {
  const letters = keywordsOf(withoutBrackets(name)).map((word) => word[0]);
  if (letters.length < FEWEST_INITIALS) return [];
  return [{ words: [INITIALS_MARK + letters.join("")], worth: WORTH.alias }];
}

function wordsAround(
  { name, context, nearby }: Entry,
  known: Map<string, string[]>,
): Label["words"] {
  const close = wordsIn([name, ...context], known);
  return [...wordsIn([name, ...context, ...nearby], known)].map((word) => ({
    word,
    worth: close.has(word) ? WORTH.context : WORTH.nearby,
    share: 0,
  }));
}

function wordsIn(texts: string[], known: Map<string, string[]>): Set<string> {
  const words = new Set<string>();
  for (const text of texts) {
    if (!known.has(text)) known.set(text, keywordsOf(text));
    known.get(text)?.forEach((word) => words.add(word));
  }
  return words;
}
