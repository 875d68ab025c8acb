/** Too common to tell places apart, and often left out or spelt another way. */
const FILLERS = new Set(["the", "of", "and", "n", "in", "at", "on", "for", "to"]);

/** What lies between single letters, as in "D.F. Malan", "V&A" and "V and A". */
const BETWEEN_INITIALS = /\b([a-z])(?: and |[ .&]+)(?=[a-z]\b)/g;

/** Lower-case words without accents or apostrophes: the form in which names are compared. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, "")
    .replace(BETWEEN_INITIALS, "$1");
  return plain.match(/[a-z0-9]+/g) ?? [];
}

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

export function keywordsOf(text: string): string[] {
  return wordsOf(text).filter((word) => !isFiller(word));
}

/** Equal for two spellings of one name, such as "Simon's Town" and "Simonstown". */
export function nameKey(name: string): string {
  return keywordsOf(name).join("");
}
