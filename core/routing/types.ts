import type { LngLat, Shape } from "../geo/types";
import type { RoadReport } from "../reports/types";
import type { RiskLevel } from "../risk/types";
import type { Traffic, TrafficBasis } from "../traffic/types";

export interface ZoneToAvoid {
  id: string;
  name: string;
  shape: Shape;
}

export interface PlanInput {
  from: LngLat;
  to: LngLat;
  headingDeg?: number;
  stayOnFreeways: boolean;
  avoidZones: readonly ZoneToAvoid[];
  /** Pass the same objects from plan to plan: each is matched to its roads only once. */
  reports: readonly RoadReport[];
  traffic?: Traffic;
  /** Asked between searches; the plan gives up once it answers true. */
  isOutOfTime?: () => boolean;
}

export interface Planner {
  /** Throws a `Refusal` when there is no route to give. */
  plan(input: PlanInput): Plan;
  /**
   * Restores full speed when the risk levels are not those that the graph was built with, and
   * changes no route. It takes a server a second or two; a phone does without it.
   */
  tune(): void;
}

export interface Plan {
  /** One to three, cheapest first. */
  routes: Route[];
  /** The driver's zones that changed the top route, and what they cost together. */
  zoneEffect: { zones: { id: string; name: string }[]; extraS: number } | null;
  /** Set when "Stay on freeways" is off and would save five minutes or more. */
  freewayOffer: { savedS: number; highRiskM: number } | null;
}

export type SafetyLabel = "Clear" | "Reduced risk" | "Safest available";

/** Distances along a route are measured on its line, as `distancesAlongM` does. */
export interface Route {
  line: LngLat[];
  durationS: number;
  distanceM: number;
  cost: number;
  label: SafetyLabel;
  traffic: TrafficBasis;
  /** The one or two roads that carry most of it, such as "M3". */
  via: string[];
  metresByLevel: Record<RiskLevel, number>;
  crossings: ZoneCrossing[];
  hazards: RouteHazard[];
  /** What lies on the plain quickest route but not on this one, and the time that costs. */
  avoids: {
    ownZones: string[];
    precincts: string[];
    hazardIds: string[];
    shareOfExposure: number;
    extraS: number;
  };
  notices: Notice[];
  steps: Step[];
  stretches: Stretch[];
}

export interface Span {
  fromM: number;
  toM: number;
}

export interface ZoneCrossing extends Span {
  stationArea: string;
  level: RiskLevel;
}

/** One direction of a length of main road, the unit in which traffic is measured. */
export interface Stretch extends Span {
  id: number;
  isSlow: boolean;
}

export interface RouteHazard extends RoadReport {
  alongM: number;
}

export interface Notice {
  kind: "ownZone" | "highRisk" | "incident" | "freeway" | "moreStreets" | "toll";
  text: string;
}

export type Manoeuvre =
  | "depart"
  | "straight"
  | "slightLeft"
  | "left"
  | "sharpLeft"
  | "slightRight"
  | "right"
  | "sharpRight"
  | "uTurn"
  | "keepLeft"
  | "keepRight"
  | "rampLeft"
  | "rampRight"
  | "roundabout"
  | "arrive";

export interface Step {
  manoeuvre: Manoeuvre;
  /** A whole instruction, such as "Turn left onto Main Road". */
  text: string;
  /** The road or signpost that it leads to; empty when unnamed. */
  road: string;
  /** `turnDeg` runs from the way in to the way out; right is positive. */
  roundabout?: { exit: number; turnDeg: number };
  alongM: number;
  alongS: number;
}
