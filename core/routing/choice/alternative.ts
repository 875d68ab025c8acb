import type { Rules } from "../costs/rules";
import { arcsOf, quickestOf, type Candidate, type Search } from "./candidate";
import { MAX_ROUTES, shortlist } from "./shortlist";

/** A lone route is worth a harder try, and a riskier companion, than a pair is. */
const TRIES = [
  { whenFewerThan: MAX_ROUTES, surcharge: 0.4 },
  { whenFewerThan: 2, surcharge: 1 },
];
const MAX_COST_FACTOR = { second: 2.2, third: 1.5 };
const MAX_TIME_FACTOR = 1.3;

/** Adds an ordinary alternative to a short list that has room, if there is a sensible one. */
export function withAlternative(search: Search, rules: Rules, routes: Candidate[]): Candidate[] {
  return TRIES.reduce((chosen, { whenFewerThan, surcharge }) => {
    if (chosen.length >= whenFewerThan) return chosen;
    const other = search({ ...rules, usedRoads: { arcs: arcsOf(chosen), surcharge } });
    return other && isSensible(other, chosen) ? shortlist([...chosen, other]) : chosen;
  }, routes);
}

function isSensible(other: Candidate, chosen: Candidate[]): boolean {
  const quickest = quickestOf(chosen);
  if (other.cost < quickest.cost) return true;
  const maxCost = quickest.cost * MAX_COST_FACTOR[chosen.length === 1 ? "second" : "third"];
  return other.durationS <= quickest.durationS * MAX_TIME_FACTOR && other.cost <= maxCost;
}
