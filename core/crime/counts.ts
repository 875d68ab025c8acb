const IN_THOUSANDS = /^[1-9]\d{0,2}[\s,.']\d{3}$/;
const PLAIN = /^\d+([.,]00?)?$/;
const EXPONENT = /^\d(\.\d+)?e\+?\d+$/i;

// Far above any station's count for one category in a year.
const MAX_COUNT = 50_000;

/** A whole number of crimes, as spreadsheets write one. A blank or a dash is not taken for zero. */
export function parseCount(cell: string): number | undefined {
  const count = parseNumber(cell.trim());
  return Number.isInteger(count) && count <= MAX_COUNT ? count : undefined;
}

function parseNumber(text: string): number {
  if (PLAIN.test(text)) return parseInt(text, 10);
  if (IN_THOUSANDS.test(text)) return Number(text.replace(/\D/, ""));
  return EXPONENT.test(text) ? Number(text) : NaN;
}
