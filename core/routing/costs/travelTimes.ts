import { isMainClass, ROAD_CLASS } from "../../graph/format";
import { stretchOf, type RoadGraph } from "../../graph/roadGraph";
import type { Traffic } from "../../traffic/types";

// Traffic that stands still moves again, so no speed closes a road.
const MIN_LIVE_KMH = 3;
const TENTH = 0.1;

/** How long each arc takes in the given traffic. */
export class TravelTimes {
  /** No arc is slowed by less than this factor. */
  readonly leastSlowdown: number;
  private readonly graph: RoadGraph;
  private readonly slowdownByClass: Float64Array;
  private readonly liveKmh: Traffic["liveKmh"] | null;

  constructor(graph: RoadGraph, traffic?: Traffic) {
    const slowdowns = Object.values(ROAD_CLASS).map((roadClass) =>
      Math.max(1, traffic?.slowdown[trafficKind(roadClass)] ?? 1),
    );
    this.graph = graph;
    this.slowdownByClass = new Float64Array(slowdowns);
    this.liveKmh = traffic?.liveKmh.size ? traffic.liveKmh : null;
    this.leastSlowdown = this.liveKmh ? 1 : Math.min(...slowdowns);
  }

  arcS(arc: number): number {
    return this.pieceS(arc, this.graph.arcTenths[arc], this.graph.edgeLengthM[arc >> 1]);
  }

  /** The time for a piece of the arc's stretch, given its free-flow time and length. */
  pieceS(arc: number, tenths: number, lengthM: number): number {
    const liveKmh = this.liveKmhOn(arc);
    if (liveKmh === undefined) {
      return tenths * TENTH * this.slowdownByClass[this.graph.edgeClass[arc >> 1]];
    }
    return Math.max(tenths * TENTH, (lengthM * 3.6) / Math.max(MIN_LIVE_KMH, liveKmh));
  }

  freeFlowS(arc: number): number {
    return this.graph.arcTenths[arc] * TENTH;
  }

  liveKmhOn(arc: number): number | undefined {
    if (this.liveKmh === null) return undefined;
    const stretch = stretchOf(this.graph, arc);
    return stretch === 0 ? undefined : this.liveKmh.get(stretch);
  }
}

function trafficKind(roadClass: number): keyof Traffic["slowdown"] {
  if (roadClass === ROAD_CLASS.freeway) return "freeway";
  return isMainClass(roadClass) ? "main" : "local";
}
