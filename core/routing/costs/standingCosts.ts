import { isDrivable, type RoadGraph } from "../../graph/roadGraph";
import { PLAIN_RULES } from "./rules";
import { RoadMeter, Tallies } from "./tallies";
import { Tariff } from "./tariff";
import { TravelTimes } from "./travelTimes";

/** The least that each arc costs at this λ on any trip. A null λ ignores risk altogether. */
export function standingCosts(
  graph: RoadGraph,
  levels: number[],
  lambda: number | null,
): Float64Array {
  const meter = new RoadMeter(graph, levels, new TravelTimes(graph));
  const tariff = new Tariff(
    lambda === null ? PLAIN_RULES : { ...PLAIN_RULES, caution: "lastResort", lambda },
  );
  const tallies = new Tallies(graph.arcHead.length);
  return new Float64Array(graph.arcHead.length).map((_, arc) => {
    if (!isDrivable(graph, arc)) return Infinity;

    meter.add(tallies, arc, arc, graph.arcTenths[arc], graph.edgeLengthM[arc >> 1]);
    return tariff.priceOf(tallies, arc);
  });
}
