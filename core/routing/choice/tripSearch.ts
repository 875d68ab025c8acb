import { HIGH_RISK } from "../costs/risk";
import type { Rules } from "../costs/rules";
import type { PathFinder } from "../search/pathFinder";
import { levelOf, type Trip } from "../trip";
import { assess, type Candidate, type Search } from "./candidate";

/** Remembers what it finds without the driver's zones: a path that misses them stands with them too. */
export function searchFor(finder: PathFinder): Search {
  const { trip } = finder;
  const unzoned = new Map<string, Candidate | null>();
  // The plain quickest way, if it meets nothing that caution would change.
  let untroubled: Candidate | undefined;

  function stillStands(known: Candidate | null, { zoneRates }: Rules): boolean {
    return (
      !known || !zoneRates || !trip.zones.crossedBy(known.legs).some((zone) => zoneRates.has(zone))
    );
  }

  return (rules) => {
    const key = [
      rules.caution,
      rules.stayOnFreeways,
      rules.lambda,
      rules.usedRoads?.surcharge,
    ].join();
    const isQuickest = rules.lambda === 0 && !rules.usedRoads;
    const known = (isQuickest ? untroubled : undefined) ?? unzoned.get(key);
    if (known !== undefined && stillStands(known, rules)) return known;
    const legs = finder.find(rules);
    const found = legs && assess(trip, legs);
    if (!rules.zoneRates) unzoned.set(key, found);
    if (rules.caution === "none" && found && !meetsTrouble(trip, found)) untroubled = found;
    return found;
  };
}

function meetsTrouble(trip: Trip, { legs }: Candidate): boolean {
  return (
    legs.some(({ arc }) => levelOf(trip, arc) === HIGH_RISK) ||
    trip.reports.crossedBy(legs).length > 0
  );
}
