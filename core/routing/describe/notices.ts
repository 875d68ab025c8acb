import { hasFlag, isFreeway, labelOf } from "../../graph/roadGraph";
import { formatDistance, listOf } from "../../wording";
import { highRiskFreewayM } from "../choice/whatIf";
import { HIGH_RISK } from "../costs/risk";
import { totalLengthM, type Leg } from "../leg";
import { levelOf, type Trip } from "../trip";
import type { Notice } from "../types";

const MIN_EXTRA_STREETS_M = 500;

/** What the driver should know before choosing a route, most serious first. */
export function noticesFor(trip: Trip, legs: Leg[], plainLegs: Leg[]): Notice[] {
  const streets = streetsInZones(trip, legs);
  const notices: { kind: Notice["kind"]; text: string | null }[] = [
    { kind: "ownZone", text: ownZoneText(trip, legs) },
    { kind: "incident", text: incidentText(trip, legs) },
    { kind: "highRisk", text: highRiskText(trip, streets) },
    { kind: "freeway", text: freewayText(highRiskFreewayM(trip, legs)) },
    { kind: "moreStreets", text: moreStreetsText(streets, streetsInZones(trip, plainLegs)) },
    { kind: "toll", text: tollText(trip, legs) },
  ];
  return notices.filter((notice): notice is Notice => notice.text !== null);
}

/** The precincts with a level that the legs run through, highest level first. */
export function precinctsOn({ graph, levels }: Trip, legs: Leg[]): string[] {
  return [...new Set(legs.map(({ arc }) => graph.edgePrecinct[arc >> 1]))]
    .filter((precinct) => levels[precinct] > 0)
    .sort((a, b) => levels[b] - levels[a] || a - b)
    .map((precinct) => graph.precincts[precinct]);
}

function ownZoneText({ zones }: Trip, legs: Leg[]): string | null {
  const names = zones.crossedBy(legs).map(({ name }) => name);
  if (names.length === 0) return null;
  return `This trip can't stay out of your ${names.length === 1 ? "zone" : "zones"} ${listOf(names)}.`;
}

function incidentText({ reports }: Trip, legs: Leg[]): string | null {
  const count = reports.crossedBy(legs).filter(({ kind }) => kind === "incident").length;
  if (count === 0) return null;
  return `Passes ${count === 1 ? "a reported incident" : `${count} reported incidents`}, as there is no other way.`;
}

function highRiskText(trip: Trip, streets: Leg[]): string | null {
  const legs = streets.filter(({ arc }) => levelOf(trip, arc) === HIGH_RISK);
  if (legs.length === 0) return null;
  return `${roundedUp(totalLengthM(legs))} on streets in high-risk zones: ${listOf(precinctsOn(trip, legs))}.`;
}

function freewayText(metres: number): string | null {
  return metres > 0 ? `${roundedUp(metres)} of freeway in high-risk zones.` : null;
}

function moreStreetsText(streets: Leg[], plainStreets: Leg[]): string | null {
  const extraM = totalLengthM(streets) - totalLengthM(plainStreets);
  if (extraM < MIN_EXTRA_STREETS_M) return null;
  return `${roundedUp(extraM)} more on streets in risk zones than the quickest way.`;
}

function tollText({ graph }: Trip, legs: Leg[]): string | null {
  const tolled = legs.filter(({ arc }) => hasFlag(graph, arc, "toll"));
  if (tolled.length === 0) return null;
  const [name] = tolled.flatMap(({ arc }) => labelOf(graph, arc).name ?? []);
  return name ? `${name} is a toll road.` : "Uses a toll road.";
}

function streetsInZones(trip: Trip, legs: Leg[]): Leg[] {
  return legs.filter(({ arc }) => levelOf(trip, arc) > 0 && !isFreeway(trip.graph, arc));
}

/** A notice never understates. */
function roundedUp(metres: number): string {
  return formatDistance(Math.ceil(metres / 10) * 10);
}
