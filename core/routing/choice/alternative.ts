import type { Rules } from "../costs/rules";

import { quickestOf, type Candidate, type Search } from "./candidate";
import { MAX_ROUTES, shortlist } from "./shortlist";

// Beyond these, an alternative that is neither quicker nor safer is not worth a card.
const MAX_TIME_FACTOR = 1.3;
const MAX_COST_FACTOR = 1.5;

/** Adds an ordinary alternative to a short list that has room, if there is a sensible one. */
export function withAlternative(search: Search, rules: Rules, chosen: Candidate[]): Candidate[] {
  if (chosen.length === MAX_ROUTES) return chosen;
  const usedArcs = new Set<number>();
  for (const { legs } of chosen) legs.forEach(({ arc }) => usedArcs.add(arc));
  const other = search({ ...rules, usedArcs });
  return other && isSensible(other, chosen) ? shortlist([...chosen, other]) : chosen;
}

function isSensible(other: Candidate, chosen: Candidate[]): boolean {
  const quickest = quickestOf(chosen);
  if (other.cost < quickest.cost) return true;
  return (
    other.durationS <= quickest.durationS * MAX_TIME_FACTOR &&
    other.cost <= quickest.cost * MAX_COST_FACTOR
  );
}
