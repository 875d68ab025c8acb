const UNITS = ["oh", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"];
const TEENS =
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ");
const TENS = ["", "", "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"];
const ROUTE_NUMBER = /\b([NMR])([1-9]\d{0,2})\b/g;

/** Spells out route numbers as people say them. Left alone, a voice reads "R300" as 300 rand. */
export function pronounce(text: string): string {
  return text.replace(
    ROUTE_NUMBER,
    (_, letter: string, digits: string) => `${letter} ${numberName(Number(digits))}`,
  );
}

export function spokenDistance(metres: number): string {
  if (metres < 950) return `${Math.max(50, roundTo(metres, metres < 300 ? 50 : 100))} metres`;
  const kilometres = roundTo(metres, metres < 3000 ? 500 : 1000) / 1000;
  return kilometres === 1 ? "1 kilometre" : `${kilometres} kilometres`;
}

/** "three hundred", "one oh two", "three ten", "twenty-seven". */
function numberName(number: number): string {
  if (number < 10) return UNITS[number];
  if (number < 20) return TEENS[number - 10];
  if (number < 100) {
    return TENS[Math.floor(number / 10)] + (number % 10 > 0 ? `-${UNITS[number % 10]}` : "");
  }
  const [hundreds, rest] = [UNITS[Math.floor(number / 100)], number % 100];
  if (rest === 0) return `${hundreds} hundred`;
  return `${hundreds} ${rest < 10 ? "oh " : ""}${numberName(rest)}`;
}

function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}
