import { HIGH_RISK } from "../costs/risk";
import type { Rules } from "../costs/rules";
import { totalLengthM } from "../leg";
import { levelOf, type Trip } from "../trip";
import { arcsOf, quickestOf, type Candidate, type Search } from "./candidate";
import { areNearCopies, MAX_ROUTES, shortlist } from "./shortlist";

/** A lone route is worth a harder try, and a riskier companion, than a pair is. */
const TRIES = [
  { whenFewerThan: MAX_ROUTES, surcharge: 0.4 },
  { whenFewerThan: 2, surcharge: 1 },
];
const MAX_COST_FACTOR = { second: 2.2, third: 1.5 };
const MAX_TIME_FACTOR = 1.3;
const MAX_MORE_TROUBLE_M = 50;

/** Adds an ordinary alternative to a short list that has room, if there is a sensible one. */
export function withAlternative(
  trip: Trip,
  search: Search,
  rules: Rules,
  routes: Candidate[],
): Candidate[] {
  return TRIES.reduce((chosen, { whenFewerThan, surcharge }) => {
    if (chosen.length >= whenFewerThan) return chosen;
    const other = search({ ...rules, usedRoads: { arcs: arcsOf(chosen), surcharge } });
    return other && isSensible(trip, other, chosen) ? shortlist([...chosen, other]) : chosen;
  }, routes);
}

function isSensible(trip: Trip, other: Candidate, chosen: Candidate[]): boolean {
  if (chosen.some((route) => areNearCopies(route, other))) return false;
  const quickest = quickestOf(chosen);
  if (troubleM(trip, other) > troubleM(trip, quickest) + MAX_MORE_TROUBLE_M) return false;
  if (other.cost < quickest.cost) return true;
  const maxCost = quickest.cost * MAX_COST_FACTOR[chosen.length === 1 ? "second" : "third"];
  return other.durationS <= quickest.durationS * MAX_TIME_FACTOR && other.cost <= maxCost;
}

/** Metres in level 3, in the driver's zones or near incidents, which variety is no reason to add to. */
function troubleM(trip: Trip, { legs }: Candidate): number {
  return totalLengthM([
    ...legs.filter(({ arc }) => levelOf(trip, arc) === HIGH_RISK),
    ...trip.zones.alongAll(legs),
    ...trip.reports.alongAll(legs).filter(({ item }) => item.kind === "nearIncident"),
  ]);
}
