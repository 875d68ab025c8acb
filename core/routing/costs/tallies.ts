import { ROAD_CLASS } from "../../graph/format";
import type { RoadGraph } from "../../graph/roadGraph";
import { turnTimeS } from "../../graph/turns";
import { EXPOSURE_PER_KM, HIGH_RISK } from "./risk";
import type { TravelTimes } from "./travelTimes";

/** All that lengths of road can cost, a row for each. They are measured once, and priced by each search. */
export class Tallies {
  /** Driving time, with small roads and turns counting for more. */
  effortS: Float32Array;
  streetExposure: Float32Array;
  freewayExposure: Float32Array;
  highRiskStreetM: Float32Array;
  highRiskFreewayM: Float32Array;
  /** For closures and incidents. Infinity where a closure is passed. */
  reportsS: Float32Array;
  passesIncident: Uint8Array;
  potholes: Float32Array;

  constructor(rows: number) {
    this.effortS = new Float32Array(rows);
    this.streetExposure = new Float32Array(rows);
    this.freewayExposure = new Float32Array(rows);
    this.highRiskStreetM = new Float32Array(rows);
    this.highRiskFreewayM = new Float32Array(rows);
    this.reportsS = new Float32Array(rows);
    this.passesIncident = new Uint8Array(rows);
    this.potholes = new Float32Array(rows);
  }
}

const { freeway: FREEWAY, unclassified, residential, service } = ROAD_CLASS;

const SMALL_ROADS = { [unclassified]: 1.1, [residential]: 1.3, [service]: 2 };

/** What a second counts for in a search: on each class of road, and in a turn. */
export const ROAD_DISLIKE = Float64Array.from(
  Object.values(ROAD_CLASS),
  (id) => SMALL_ROADS[id] ?? 1,
);
export const TURN_DISLIKE = 1.5;

export function turnEffortS(graph: RoadGraph, from: number, to: number): number {
  return TURN_DISLIKE * turnTimeS(graph, from, to);
}

/** Measures roads at one set of risk levels and in one state of traffic. */
export class RoadMeter {
  private readonly graph: RoadGraph;
  private readonly levels: number[];
  private readonly times: TravelTimes;
  private readonly effortByClass: Float64Array;

  constructor(graph: RoadGraph, levels: number[], times: TravelTimes) {
    this.graph = graph;
    this.levels = levels;
    this.times = times;
    // Taking out the slowdown that all roads share keeps efforts near those that landmarks know.
    this.effortByClass = ROAD_DISLIKE.map((dislike) => dislike / times.leastSlowdown);
  }

  /** Adds a piece of the arc, or of the run that follows it, by its free-flow time and length. */
  add(tallies: Tallies, row: number, arc: number, tenths: number, lengthM: number): void {
    const roadClass = this.graph.edgeClass[arc >> 1];
    tallies.effortS[row] += this.times.pieceS(arc, tenths, lengthM) * this.effortByClass[roadClass];

    const level = this.levels[this.graph.edgePrecinct[arc >> 1]];
    if (level === 0) return;
    const exposure = (EXPOSURE_PER_KM[level] * lengthM) / 1000;
    const highRiskM = level === HIGH_RISK ? lengthM : 0;
    if (roadClass === FREEWAY) {
      tallies.freewayExposure[row] += exposure;
      tallies.highRiskFreewayM[row] += highRiskM;
    } else {
      tallies.streetExposure[row] += exposure;
      tallies.highRiskStreetM[row] += highRiskM;
    }
  }
}
