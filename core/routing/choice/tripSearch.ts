import type { Rules } from "../costs/rules";
import type { PathFinder } from "../search/pathFinder";
import type { Trip } from "../trip";
import { assess, type Candidate, type Search } from "./candidate";

/** Remembers what it finds without the driver's zones: a path that misses them stands with them too. */
export function searchFor(trip: Trip, finder: PathFinder): Search {
  const unzoned = new Map<string, Candidate | null>();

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
    const known = unzoned.get(key);
    if (known !== undefined && stillStands(known, rules)) return known;
    const legs = finder.find(rules);
    const found = legs && assess(trip, legs);
    if (!rules.zoneRates) unzoned.set(key, found);
    return found;
  };
}
