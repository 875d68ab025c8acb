import * as fc from "fast-check";
import { Vocabulary } from "./vocabulary";

const word = fc.stringMatching(/^[abc]{1,9}$/);
const fitOf = (typed, only) => new Vocabulary([only]).match(typed).get(0);

test("a word fits as well among many as it does alone", () => {
  const agrees = (words, typed) => {
    const matches = new Vocabulary(words.sort()).match(typed);
    expect(words.map((_, id) => matches.get(id))).toEqual(words.map((each) => fitOf(typed, each)));
  };
  fc.assert(fc.property(fc.uniqueArray(word, { minLength: 40 }), word, agrees), { seed: 1 });
});

test("a word fits better than its start, and its start better than a typo", () => {
  expect(fitOf("wynberg", "wynberg")).toBeGreaterThan(fitOf("wynb", "wynberg"));
  expect(fitOf("wynb", "wynberg")).toBeGreaterThan(fitOf("wynburg", "wynberg"));
});

test("a road's number is never taken for a typo of another's", () => {
  expect(fitOf("r300", "r310")).toBeUndefined();
});

test("only a long word may have two typos", () => {
  expect(fitOf("kayalitsha", "khayelitsha")).toBeGreaterThan(0);
  expect(fitOf("lungo", "langa")).toBeUndefined();
});
