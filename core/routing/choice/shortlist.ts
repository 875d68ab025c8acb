import { totalLengthM } from "../leg";
import { arcsOf, quickestOf, type Candidate } from "./candidate";

export const MAX_ROUTES = 3;
const MAX_DETOUR_FACTOR = 1.4;
const MAX_DETOUR_S = 600;
const MAX_SHARED = 0.85;
// Going round the other side of a block is no other route.
const MIN_DIFFERENCE_M = 700;

/** No route may be slower than the quickest by both 40% and ten minutes. */
export function detourLimitS(quickestS: number): number {
  return Math.max(quickestS * MAX_DETOUR_FACTOR, quickestS + MAX_DETOUR_S);
}

/** The cheapest distinct candidates within the detour limit, with the quickest or its near copy. */
export function shortlist(candidates: Candidate[]): Candidate[] {
  const quickest = quickestOf(candidates);
  const ranked = candidates
    .filter(({ durationS }) => durationS <= detourLimitS(quickest.durationS))
    .sort((a, b) => a.cost - b.cost);

  const chosen: Candidate[] = [];
  let hasQuickest = false;
  for (const candidate of ranked) {
    if (chosen.some((better) => areNearCopies(better, candidate))) continue;
    hasQuickest ||= areNearCopies(candidate, quickest);
    if (chosen.length < MAX_ROUTES - (hasQuickest ? 0 : 1)) chosen.push(candidate);
  }
  return chosen;
}

export function areNearCopies(a: Candidate, b: Candidate): boolean {
  if (a === b) return true;
  const arcs = arcsOf([a]);
  const sharedM = totalLengthM(b.legs.filter(({ arc }) => arcs.has(arc)));
  const shorterM = Math.min(totalLengthM(a.legs), totalLengthM(b.legs));
  return sharedM > MAX_SHARED * shorterM || shorterM - sharedM < MIN_DIFFERENCE_M;
}
