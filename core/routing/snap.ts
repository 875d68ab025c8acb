import { distanceM, turnDeg } from "../geo/measure";
import type { LngLat } from "../geo/types";
import { spotsNear, type RoadSpot } from "../graph/nearby";
import { isDrivable, isFreeway, type RoadGraph } from "../graph/roadGraph";
import { Refusal } from "../refusal";
import type { Leg } from "./leg";

/** Where a trip meets the road, and each leg by which it could leave or reach that place. */
interface End {
  at: LngLat;
  legs: Leg[];
}

export interface Origin extends End {
  /** The legs that a moving driver would have to turn round for. */
  backwardArcs: number[];
}

export interface Destination extends End {
  /** The nodes at which its legs begin. */
  nodes: number[];
}

const MAX_SNAP_M = 1500;
const SEARCH_RADII_M = [10, 80, 400, MAX_SNAP_M];
// At a junction several edges are equally near.
const TIE_M = 0.3;
// A private road wins only if the public one is this much farther, and twice as far.
const PRIVATE_HANDICAP_M = 20;
const ON_FREEWAY_M = 40;
const SAME_HEADING_DEG = 60;
const WRONG_HEADING_HANDICAP_M = 50;
const HANDICAP_M_PER_DEG = 0.2;

export function snapOrigin(graph: RoadGraph, point: LngLat, headingDeg?: number): Origin {
  const spots = bestSpots(graph, point, "starting point", (spot) => {
    if (isFreeway(graph, spot.arc) && spot.awayM > ON_FREEWAY_M) return Infinity;
    if (headingDeg === undefined) return 0;
    const offDeg = Math.min(
      ...arcsAt(graph, spot).map((arc) => offHeadingDeg(spot, arc, headingDeg)),
    );
    return offDeg > SAME_HEADING_DEG ? WRONG_HEADING_HANDICAP_M : offDeg * HANDICAP_M_PER_DEG;
  });
  const starts = spots.flatMap((spot) => arcsAt(graph, spot).map((arc) => ({ spot, arc })));
  return {
    at: spots[0].at,
    legs: starts.map(({ spot, arc }) => ({
      arc,
      fromM: alongArcM(graph, spot, arc),
      toM: graph.edgeLengthM[arc >> 1],
    })),
    backwardArcs: starts
      .filter(
        ({ spot, arc }) =>
          headingDeg !== undefined && offHeadingDeg(spot, arc, headingDeg) > 180 - SAME_HEADING_DEG,
      )
      .map(({ arc }) => arc),
  };
}

export function snapDestination(graph: RoadGraph, point: LngLat): Destination {
  const spots = bestSpots(graph, point, "destination", ({ arc }) =>
    isFreeway(graph, arc) ? Infinity : 0,
  );
  const legs = spots.flatMap((spot) =>
    arcsAt(graph, spot).map((arc) => ({ arc, fromM: 0, toM: alongArcM(graph, spot, arc) })),
  );
  return { at: spots[0].at, legs, nodes: legs.map(({ arc }) => graph.arcHead[arc ^ 1]) };
}

/** The nearest spot once handicaps are added, with any others at the same junction. */
function bestSpots(
  graph: RoadGraph,
  point: LngLat,
  endName: string,
  handicapM: (spot: RoadSpot) => number,
): RoadSpot[] {
  for (const radiusM of SEARCH_RADII_M) {
    const spots = spotsNear(graph, point, radiusM).filter((spot) => arcsAt(graph, spot).length > 0);
    const scoresM = spots.map((spot) => {
      const privateM = graph.edgeEstate[spot.arc >> 1]
        ? Math.max(PRIVATE_HANDICAP_M, spot.awayM)
        : 0;
      return spot.awayM + privateM + handicapM(spot);
    });
    const bestM = scoresM.reduce((least, scoreM) => Math.min(least, scoreM), Infinity);
    const isSettled = radiusM === MAX_SNAP_M ? bestM < Infinity : bestM <= radiusM;
    if (!isSettled) continue;
    const { at } = spots[scoresM.indexOf(bestM)];
    return spots.filter(
      (spot, i) => scoresM[i] <= bestM + TIE_M && distanceM(spot.at, at) <= TIE_M,
    );
  }
  throw new Refusal(
    "noRoute",
    `There is no road within ${MAX_SNAP_M / 1000} km of your ${endName}.`,
  );
}

function arcsAt(graph: RoadGraph, { arc }: RoadSpot): number[] {
  return [arc, arc ^ 1].filter((either) => isDrivable(graph, either));
}

/** A spot within a tie of a node is at the node, so that the arms not driven count for nothing. */
function alongArcM(graph: RoadGraph, spot: RoadSpot, arc: number): number {
  const lengthM = graph.edgeLengthM[arc >> 1];
  const alongM = arc === spot.arc ? spot.alongM : lengthM - spot.alongM;
  if (alongM < TIE_M) return 0;
  return alongM > lengthM - TIE_M ? lengthM : alongM;
}

function offHeadingDeg(spot: RoadSpot, arc: number, headingDeg: number): number {
  const offDeg = Math.abs(turnDeg(headingDeg, spot.bearingDeg));
  return arc === spot.arc ? offDeg : 180 - offDeg;
}
