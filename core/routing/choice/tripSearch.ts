import { isFreeway } from "../../graph/roadGraph";
import { HIGH_RISK } from "../costs/risk";
import type { Rules } from "../costs/rules";
import type { Leg } from "../leg";
import type { PathFinder } from "../search/pathFinder";
import { levelOf, type Trip } from "../trip";
import { assess, type Candidate, type Search } from "./candidate";

/** Remembers what it finds without the driver's zones: a path that misses them stands with them too. */
export function searchFor(finder: PathFinder): Search {
  const { trip } = finder;
  const unzoned = new Map<string, Candidate | null>();
  let plain: Candidate | null = null;

  /** The plain quickest way is also the quickest under rules that mind nothing on it. */
  function untroubled({ lambda, usedRoads, stayOnFreeways }: Rules): Candidate | undefined {
    if (!plain || lambda > 0 || usedRoads) return undefined;
    return meetsTrouble(trip, plain, stayOnFreeways) ? undefined : plain;
  }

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
    const known = untroubled(rules) ?? unzoned.get(key);
    if (known !== undefined && stillStands(known, rules)) return known;
    const legs = finder.find(rules);
    const found = legs && assess(trip, legs);
    if (!rules.zoneRates) unzoned.set(key, found);
    if (rules.caution === "none") plain = found;
    return found;
  };
}

function meetsTrouble(trip: Trip, { legs }: Candidate, stayOnFreeways: boolean): boolean {
  const isMinded = ({ arc }: Leg): boolean =>
    levelOf(trip, arc) === HIGH_RISK && !(stayOnFreeways && isFreeway(trip.graph, arc));
  return legs.some(isMinded) || trip.reports.crossedBy(legs).length > 0;
}
