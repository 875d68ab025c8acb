import { boundsAround } from "../../geo/bounds";
import { distanceM } from "../../geo/measure";
import type { LngLat } from "../../geo/types";
import { spotsNear, type RoadSpot } from "../../graph/nearby";
import type { RoadGraph } from "../../graph/roadGraph";
import type { RoadReport } from "../../reports/types";
import type { Leg } from "../leg";
import { REPORT_RADIUS_M, type ReportArea } from "./reportAreas";
import type { ShapeLayer } from "./shapeLayer";

/** For each closure beside an end of the trip, the spots where it shuts the road. */
export type ClosuresAtEnds = Map<RoadReport, RoadSpot[]>;

// A closure at a junction is about as near to each of its arms.
const SAME_SPOT_M = 2;
// Wider than the buffer, which can cover the mouth of the short street that an end lies in.
const BESIDE_END_M = 55;

export function findClosuresAtEnds(
  graph: RoadGraph,
  reports: ShapeLayer<ReportArea>,
  ends: LngLat[],
): ClosuresAtEnds {
  const closures = ends.flatMap((end) =>
    reports
      .around(boundsAround(end, BESIDE_END_M))
      .filter(
        ({ kind, shape }) => kind === "closure" && distanceM(end, shape.coordinates) < BESIDE_END_M,
      ),
  );
  // An end at the very spot has no side of its own, and may use either.
  return new Map(
    closures.map(({ report }) => [
      report,
      closedSpots(graph, report).filter(({ at }) =>
        ends.every((end) => distanceM(end, at) > SAME_SPOT_M),
      ),
    ]),
  );
}

/** Where a closure stands on the road or roads nearest to it. */
export function closedSpots(graph: RoadGraph, { lng, lat }: RoadReport): RoadSpot[] {
  const spots = spotsNear(graph, [lng, lat], REPORT_RADIUS_M.closure);
  return spots.filter(({ awayM }) => awayM <= spots[0].awayM + SAME_SPOT_M);
}

/** Any leg in a closure's buffer passes it, unless the trip starts or ends beside that closure. */
export function passesClosure(
  { graph, closuresAtEnds }: { graph: RoadGraph; closuresAtEnds: ClosuresAtEnds },
  closure: RoadReport,
  leg: Leg,
): boolean {
  const spots = closuresAtEnds.get(closure);
  if (!spots) return true;
  return spots.some(({ arc, alongM }) => {
    const atM = arc === leg.arc ? alongM : graph.edgeLengthM[arc >> 1] - alongM;
    return arc >> 1 === leg.arc >> 1 && leg.fromM <= atM && atM <= leg.toM;
  });
}
