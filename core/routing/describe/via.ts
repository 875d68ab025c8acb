import { labelOf, type RoadGraph } from "../../graph/roadGraph";
import { lengthOf, totalLengthM, type Leg } from "../leg";

const MIN_SECOND_ROAD_SHARE = 0.15;

/**
 * The one or two roads that carry most of each path, in the order driven. Where that would repeat
 * an earlier path's, the second is the road that most sets the two apart.
 */
export function mainRoadsOf(graph: RoadGraph, paths: Leg[][]): string[][] {
  const lengths = paths.map((legs) => metresByRoad(graph, legs));
  const named: string[][] = [];
  lengths.forEach((metres, i) => {
    const roads = [...metres.keys()];
    const [first, second] = [...metres].sort((a, b) => b[1] - a[1]);
    const hasSecond = second && second[1] >= MIN_SECOND_ROAD_SHARE * totalLengthM(paths[i]);
    const usual = roads.filter((road) => road === first[0] || (hasSecond && road === second[0]));

    const twin = lengths[named.findIndex((earlier) => earlier.join() === usual.join())];
    if (!twin || !second) return named.push(usual);
    const ownM = (road: string): number => (metres.get(road) ?? 0) - (twin.get(road) ?? 0);
    const [distinct] = roads.filter((road) => road !== first[0]).sort((a, b) => ownM(b) - ownM(a));
    named.push(roads.filter((road) => road === first[0] || road === distinct));
  });
  return named;
}

function metresByRoad(graph: RoadGraph, legs: Leg[]): Map<string, number> {
  const metres = new Map<string, number>();
  for (const leg of legs) {
    const { ref, name } = labelOf(graph, leg.arc);
    const road = ref ?? name;
    if (road) metres.set(road, (metres.get(road) ?? 0) + lengthOf(leg));
  }
  return metres;
}
