import type { RoadGraph } from "../../graph/roadGraph";
import { lengthOf, shareOfArc, wholeLeg, type Leg } from "../leg";
import { passesClosure } from "../obstacles/closures";
import type { ReportArea } from "../obstacles/reportAreas";
import type { Overlap } from "../obstacles/shapeLayer";
import type { Trip } from "../trip";
import type { ZoneToAvoid } from "../types";
import type { RiskRules } from "./risk";
import { RoadCosts } from "./roadCosts";

/** All that one search bans and dislikes. With no caution it ignores reports too. */
export interface Rules extends RiskRules {
  /** Seconds for each metre inside one of the driver's zones. Infinity bans it. */
  zoneRate: (zone: ZoneToAvoid) => number;
  potholeS: number;
  /** Arcs of routes already found, marked 1, when the search is for a different one. */
  usedArcs: Uint8Array | null;
}

// More than any detour in the metro, so an incident is passed only where there is no other way.
const INCIDENT_S = 100_000;
// From inside a report's buffer, this finds the shortest way out.
const BUFFER_S_PER_M = 20;
const NEAR_INCIDENT_S_PER_M = 0.6;
const HAZARD_SHARE_OF_POTHOLE = 0.25;
const USED_ARC_SURCHARGE = 0.4;

/** What each piece of road costs one search of one trip, in seconds. Infinity is a ban. */
export class TripCosts {
  private readonly trip: Trip;
  private readonly graph: RoadGraph;
  private readonly rules: Rules;
  private readonly roads: RoadCosts;

  constructor(trip: Trip, rules: Rules) {
    this.trip = trip;
    this.graph = trip.graph;
    this.rules = rules;
    this.roads = new RoadCosts(trip.graph, trip.levels, trip.times, rules);
  }

  ofArc(arc: number): number {
    const { zones, reports } = this.trip;
    const cost = this.ofRoad(arc);
    if (cost === Infinity || !(zones.touches(arc) || reports.touches(arc))) return cost;
    return cost + this.ofObstacles(wholeLeg(this.graph, arc));
  }

  ofLeg(leg: Leg): number {
    const share = shareOfArc(this.graph, leg);
    if (share === 1) return this.ofArc(leg.arc);
    return share === 0 ? 0 : share * this.ofRoad(leg.arc) + this.ofObstacles(leg);
  }

  private ofRoad(arc: number): number {
    const estate = this.graph.edgeEstate[arc >> 1];
    if (estate !== 0 && !this.trip.estates.includes(estate)) return Infinity;
    const { usedArcs } = this.rules;
    const cost = this.roads.ofArc(arc);
    if (usedArcs === null || usedArcs[arc] === 0) return cost;
    return cost + USED_ARC_SURCHARGE * this.trip.times.freeFlowS(arc);
  }

  private ofObstacles(leg: Leg): number {
    let cost = 0;
    for (const overlap of this.trip.zones.along(leg)) {
      cost += lengthOf(overlap) * this.rules.zoneRate(overlap.item);
    }
    if (this.rules.caution === "none") return cost;
    for (const overlap of this.trip.reports.along(leg)) cost += this.ofReport(overlap, leg);
    return cost;
  }

  private ofReport(overlap: Overlap<ReportArea>, leg: Leg): number {
    const { kind, report } = overlap.item;
    const insideM = lengthOf(overlap);
    // An area may cover several arcs in a row. Only the one that enters it pays the flat costs.
    const entries = overlap.fromM > leg.fromM ? 1 : 0;
    switch (kind) {
      case "closure":
        return passesClosure(this.trip, report, leg) ? Infinity : insideM * BUFFER_S_PER_M;
      case "incident":
        return this.rules.caution === "ban"
          ? Infinity
          : entries * INCIDENT_S + insideM * BUFFER_S_PER_M;
      case "nearIncident":
        return insideM * NEAR_INCIDENT_S_PER_M;
      case "pothole":
        return entries * this.rules.potholeS;
      case "hazard":
        return entries * this.rules.potholeS * HAZARD_SHARE_OF_POTHOLE;
    }
  }
}
