import { boundsAround } from "../geo/bounds";
import { bearingDeg, distancesAlongM, rulerAt } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { arcLine, edgesAround, type RoadGraph } from "./roadGraph";

/** The place on an edge that is nearest to some point. */
export interface RoadSpot {
  /** The edge's forward arc, along which `alongM` and `bearingDeg` are measured. */
  arc: number;
  at: LngLat;
  alongM: number;
  bearingDeg: number;
  awayM: number;
}

/** One spot for each edge within the radius, nearest first. */
export function spotsNear(graph: RoadGraph, point: LngLat, radiusM: number): RoadSpot[] {
  const ruler = rulerAt(point[1]);
  const spots: RoadSpot[] = [];
  for (const edge of edgesAround(graph, boundsAround(point, radiusM))) {
    const line = arcLine(graph, 2 * edge);
    const { point: at, index, t } = ruler.pointOnLine(line, point);
    const awayM = ruler.distance(point, at);
    if (awayM > radiusM) continue;
    const [fromM, toM] = distancesAlongM(line).slice(index);
    const alongM = Math.min(fromM + t * (toM - fromM), graph.edgeLengthM[edge]);
    spots.push({
      arc: 2 * edge,
      at,
      alongM,
      bearingDeg: bearingDeg(line[index], line[index + 1]),
      awayM,
    });
  }
  return spots.sort((a, b) => a.awayM - b.awayM || a.arc - b.arc);
}
