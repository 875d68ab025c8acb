import { ROAD_CLASS } from "../../graph/format";
import { isDrivable, type RoadGraph } from "../../graph/roadGraph";
import { riskRates, type RiskRules } from "./risk";
import { TravelTimes } from "./travelTimes";

const { freeway: FREEWAY, unclassified, residential, service } = ROAD_CLASS;

/** A second on a small road counts for more, which keeps routes to main roads. */
const DISLIKE = { [unclassified]: 1.1, [residential]: 1.3, [service]: 2 };
const DISLIKE_BY_CLASS = Float64Array.from(Object.values(ROAD_CLASS), (id) => DISLIKE[id] ?? 1);

/**
 * `time + λ·exposure` for each arc. Time is divided by the slowdown that all roads share, so that
 * rush hour leaves costs near the free-flow ones that landmarks were measured in.
 */
export class RoadCosts {
  private readonly graph: RoadGraph;
  private readonly times: TravelTimes;
  private readonly timeWeights: Float64Array;
  private readonly streetRates: Float64Array;
  private readonly freewayRates: Float64Array;

  constructor(graph: RoadGraph, levels: number[], times: TravelTimes, rules: RiskRules) {
    this.graph = graph;
    this.times = times;
    this.timeWeights = DISLIKE_BY_CLASS.map((dislike) => dislike / times.leastSlowdown);
    this.streetRates = riskRates(levels, rules, "street");
    this.freewayRates = riskRates(levels, rules, "freeway");
  }

  ofArc(arc: number): number {
    const { edgeClass, edgeLengthM, edgePrecinct } = this.graph;
    const edge = arc >> 1;
    const roadClass = edgeClass[edge];
    const rate = (roadClass === FREEWAY ? this.freewayRates : this.streetRates)[edgePrecinct[edge]];
    if (rate === Infinity) return rate;
    return this.times.arcS(arc) * this.timeWeights[roadClass] + rate * edgeLengthM[edge];
  }
}

/** The least that each arc costs at this λ on any trip. A null λ ignores risk altogether. */
export function standingCosts(
  graph: RoadGraph,
  levels: number[],
  lambda: number | null,
): Float64Array {
  const costs = new RoadCosts(graph, levels, new TravelTimes(graph), {
    caution: lambda === null ? "none" : "lastResort",
    stayOnFreeways: false,
    lambda: lambda ?? 0,
  });
  return new Float64Array(graph.arcHead.length).map((_, arc) =>
    isDrivable(graph, arc) ? costs.ofArc(arc) : Infinity,
  );
}
