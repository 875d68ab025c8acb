import { keywordsOf } from "@/core/places/words";
import type { Entry } from "./entry";
import { groupBy, sumBy } from "./lists";

/** core/places/format.ts says what labels, worths and shares are. */
export interface Label {
  place: number;
  words: { word: string; worth: number; share: number }[];
}

const WORTH = { name: 1, alias: 0.96, context: 0.92, nearby: 0.7 };
const FIRST_WORD_WEIGHT = 1.5;

export function buildLabels(entries: Entry[]): Label[] {
  const uses = groupBy(
    entries.flatMap(({ name }) => keywordsOf(name)),
    (word) => word,
  );
  // "Cavendish" is most of "Cavendish Square", because squares are many.
  const rarityOf = (word: string): number =>
    Math.log(1 + entries.length / (uses.get(word)?.length ?? 1));

  return entries.flatMap((entry, place) => {
    const names = [...new Set([entry.name, ...entry.aliases])].map(keywordsOf);
    const distinct = new Map(names.map((words) => [words.join(" "), words]));
    return [...distinct.values()].map((name, i) => {
      const weights = name.map((word, at) => rarityOf(word) * (at === 0 ? FIRST_WORD_WEIGHT : 1));
      const total = sumBy(weights, (weight) => weight);
      const worth = i === 0 ? WORTH.name : WORTH.alias;
      const own = name.map((word, at) => ({ word, worth, share: weights[at] / total }));
      return { place, words: [...own, ...wordsAround(name, entry)] };
    });
  });
}

function wordsAround(name: string[], entry: Entry): Label["words"] {
  const worths = new Map([
    ...keywordsOf(entry.nearby.join(" ")).map((word) => [word, WORTH.nearby] as const),
    ...keywordsOf([entry.name, ...entry.context].join(" ")).map(
      (word) => [word, WORTH.context] as const,
    ),
  ]);
  return [...worths]
    .filter(([word]) => !name.includes(word))
    .map(([word, worth]) => ({ word, worth, share: 0 }));
}
