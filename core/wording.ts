/** "1 zone", "3 zones". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** "A, B and C", or past `most` names, "A, B and 2 more". */
export function listOf(names: readonly string[], most = Infinity): string {
  const shown = names.slice(0, most);
  if (names.length > most) shown.push(`${names.length - most} more`);
  if (shown.length < 2) return shown.join("");
  return `${shown.slice(0, -1).join(", ")} and ${shown[shown.length - 1]}`;
}

export function formatDistance(metres: number): string {
  // A few metres in a zone must not read as none.
  if (metres > 0 && metres < 10) return "10 m";
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
}
