const RADIX = 36;

/** Up to five digits and a letter, as in "12" or "12b". */
export function isHouseNumber(word: string): boolean {
  return /^[1-9]\d{0,4}[a-z]?$/.test(word);
}

/** Read as base 36, every house number fits 32 bits. */
export function houseNumberCode(word: string): number {
  return parseInt(word, RADIX);
}

export function houseNumberText(code: number): string {
  return code.toString(RADIX).toUpperCase();
}
