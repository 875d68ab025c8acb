import { distanceM } from "../../geo/measure";
import type { LngLat } from "../../geo/types";
import { spotsNear, type RoadSpot } from "../../graph/nearby";
import type { RoadGraph } from "../../graph/roadGraph";
import type { RoadReport } from "../../reports/types";
import type { Leg } from "../leg";
import { REPORT_RADIUS_M, type ReportArea } from "./reportAreas";
import type { ShapeLayer } from "./shapeLayer";

/** For each closure whose buffer holds an end of the trip, the spots where it shuts the road. */
export type ClosuresAtEnds = Map<RoadReport, RoadSpot[]>;

// A closure at a junction is about as near to each of its arms.
const SAME_SPOT_M = 2;

export function findClosuresAtEnds(
  graph: RoadGraph,
  reports: ShapeLayer<ReportArea>,
  ends: LngLat[],
): ClosuresAtEnds {
  const closures = ends
    .flatMap((end) => reports.containing(end))
    .filter(({ kind }) => kind === "closure");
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

/** Any leg in a closure's buffer passes it, unless the trip has to start or end in that buffer. */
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
