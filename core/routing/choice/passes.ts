import { labelOf } from "../../graph/roadGraph";
import { Refusal } from "../../refusal";
import { PLAIN_RULES, type Rules } from "../costs/rules";
import { closedSpots } from "../obstacles/closures";
import type { Trip } from "../trip";
import type { ZoneToAvoid } from "../types";
import type { Candidate, Search } from "./candidate";

/** The strictest rules that leave a way, and the quickest way under them. */
export interface Pass {
  rules: Rules;
  quickest: Candidate;
  isFallback: boolean;
}

// About three times the cost of a street, so a short trip inside a zone stays short.
const ENTERED_ZONE_S_PER_M = 0.2;
const UNAVOIDABLE_ZONE_S_PER_M = 10_000;

/** Null when closures leave no way. `zones` are those of the driver's that count. */
export function findPass(trip: Trip, search: Search, zones: readonly ZoneToAvoid[]): Pass | null {
  const atEnds = [trip.origin, trip.destination]
    .flatMap(({ at }) => trip.zones.containing(at))
    .filter((zone) => zones.includes(zone));

  function rulesFor(
    caution: Rules["caution"],
    entered: ZoneToAvoid[],
    otherZoneRate: number,
  ): Rules {
    const rates = new Map(
      zones.map((zone) => [zone, entered.includes(zone) ? ENTERED_ZONE_S_PER_M : otherZoneRate]),
    );
    const { stayOnFreeways } = trip.input;
    return { ...PLAIN_RULES, caution, stayOnFreeways, zoneRates: rates.size > 0 ? rates : null };
  }

  function twoPasses(entered: ZoneToAvoid[]): Pass | null {
    for (const caution of ["ban", "lastResort"] as const) {
      const rules = rulesFor(caution, entered, Infinity);
      const quickest = search(rules);
      if (quickest) return { rules, quickest, isFallback: caution !== "ban" || entered.length > 0 };
    }
    return null;
  }

  const pass = twoPasses(atEnds);
  if (pass || zones.length === 0) return pass;
  // Some zone covers the only way. The path that enters zones least shows which.
  const forced = search(rulesFor("lastResort", atEnds, UNAVOIDABLE_ZONE_S_PER_M));
  return forced && twoPasses(trip.zones.crossedBy(forced.legs));
}

/** Says why no pass found a way. */
export function noRouteRefusal({ graph, reports }: Trip, search: Search): Refusal {
  const forced = search({ ...PLAIN_RULES, caution: "fewestClosures" });
  const closures = reports.crossedBy(forced?.legs ?? []).filter(({ kind }) => kind === "closure");
  if (closures.length === 0) {
    return new Refusal("noRoute", "There is no way by road between these places.");
  }
  const names = closures.flatMap(({ report }) =>
    closedSpots(graph, report)
      .slice(0, 1)
      .flatMap(({ arc }) => labelOf(graph, arc).name ?? labelOf(graph, arc).ref ?? []),
  );
  return new Refusal(
    "noRoute",
    `${names.at(-1) ?? "The road"} is reported closed, and there is no other way.`,
  );
}
