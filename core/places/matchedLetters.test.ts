import { matchedLetters } from "./matchedLetters";

test.each([
  ["long st", "[Long] [St]reet"],
  ["simons", "[Simon's] Town"],
  ["hoers", "[Hoërs]kool Tygerberg"],
  ["v&a", "[V&A] Waterfront"],
  ["kaap", "Bo-[Kaap]"],
  ["groote schur", "[Groote] [Schu]ur Hospital"],
  ["uct", "University of Cape Town"],
])('"%s" marks %s', (query, marked) => {
  const parts = matchedLetters(marked.replace(/[[\]]/g, ""), query);
  expect(parts.map(({ text, isMatched }) => (isMatched ? `[${text}]` : text)).join("")).toBe(
    marked,
  );
});
