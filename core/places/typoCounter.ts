/** "Phillipi" for Philippi is the commonest slip, and the least likely to be another word. */
const DOUBLING_TYPO = 0.5;
/** People seldom slip twice this early in a word, and ruling it out saves most of the work. */
const EARLY_LETTERS = 3;

export function sharedPrefixLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && length < b.length && a[length] === b[length]) length++;
  return length;
}

/**
 * The edit distance from what was typed to one word after another, where two swapped letters are
 * one edit. Row r holds the distances between a word's first r letters and each beginning of the
 * typed word, so a word reuses the rows of whatever beginning it shares with the one before.
 */
export class TypoCounter {
  /** The beginning of the last word that was read. Reading stops once a word is hopeless. */
  lettersRead = "";
  private readonly typed: string;
  private readonly allowed: number;
  private readonly rows: Float64Array[];
  /** The cost of each typed letter, should it be one too many. */
  private readonly extraCosts: number[];

  constructor(typed: string, allowed: number) {
    this.typed = typed;
    this.allowed = allowed;
    this.rows = [Float64Array.from({ length: typed.length + 1 }, (_, letters) => letters)];
    this.extraCosts = [...typed].map((_, i) => letterCost(typed, i));
  }

  /** False when no word that begins with `lettersRead` is within the allowed typos. */
  read(word: string): boolean {
    for (let r = sharedPrefixLength(this.lettersRead, word) + 1; r <= word.length; r++) {
      if (this.fillRow(word, r) <= (r <= EARLY_LETTERS ? 1 : this.allowed)) continue;
      this.lettersRead = word.slice(0, r);
      return false;
    }
    this.lettersRead = word;
    return true;
  }

  /** Typos between what was typed and the first so many of the letters read. */
  typosTo(letters: number): number {
    return this.rows[letters][this.typed.length];
  }

  /** Returns the row's least distance. */
  private fillRow(word: string, r: number): number {
    const { typed, rows, extraCosts } = this;
    const above = rows[r - 1];
    const row = (rows[r] ??= new Float64Array(above.length));
    const letter = word[r - 1];
    const letterBefore = word.charAt(r - 2);
    const missingCost = letterCost(word, r - 1);

    let least = (row[0] = r);
    for (let c = 1; c < row.length; c++) {
      const replaced = typed[c - 1] === letter ? above[c - 1] : above[c - 1] + 1;
      const isSwap = typed[c - 1] === letterBefore && typed.charAt(c - 2) === letter;
      const swapped = isSwap ? rows[r - 2][c - 2] + 1 : replaced;
      row[c] = Math.min(replaced, swapped, above[c] + missingCost, row[c - 1] + extraCosts[c - 1]);
      if (row[c] < least) least = row[c];
    }
    return least;
  }
}

function letterCost(word: string, i: number): number {
  return word[i] === word.charAt(i - 1) ? DOUBLING_TYPO : 1;
}
