import { rulerAt } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import type { SampleRoad } from "./roads";

type Segment = [from: LngLat, to: LngLat];

const SHORTEST_DRIVEWAY_M = 100;
const ROUNDING_PASSES = 2;
const ROUNDING_PULL = 1 / 24;

/** Freeways pass over other roads, and are joined only at their listed junctions. */
function isAtGroundLevel({ tags }: SampleRoad): boolean {
  return tags.highway !== "motorway";
}

/** Curves a road through its junctions, by adding a point a little outside each segment's middle. */
export function rounded(road: SampleRoad, passes = ROUNDING_PASSES): SampleRoad {
  if (passes === 0) return road;
  const rest = segmentsOf(road).flatMap(([from, to], i) => {
    const middle = pointAlong([from, to], 0.5);
    const widerMiddle = pointAlong([road.line[i - 1] ?? from, road.line[i + 2] ?? to], 0.5);
    return [pointAlong([middle, widerMiddle], -2 * ROUNDING_PULL), to];
  });
  return rounded({ ...road, line: [road.line[0], ...rest] }, passes - 1);
}

/** Gives roads a shared point wherever they cross. */
export function joinAtCrossings(roads: SampleRoad[]): SampleRoad[] {
  const groundSegments = roads.filter(isAtGroundLevel).flatMap(segmentsOf);
  return roads.map((road) => {
    if (!isAtGroundLevel(road)) return road;
    const rest = segmentsOf(road).flatMap((segment) => {
      const crossings = groundSegments
        .filter((other) => straddles(segment, other) && straddles(other, segment))
        .map((other) => crossingShare(segment, other))
        .sort((a, b) => a - b);
      return [...crossings.map((share) => pointAlong(segment, share)), segment[1]];
    });
    return { ...road, line: [road.line[0], ...rest] };
  });
}

/** A lane from each place to the nearest road, unless the place is already beside one. */
export function driveways(places: LngLat[], roads: SampleRoad[]): SampleRoad[] {
  const points = roads.filter(isAtGroundLevel).flatMap(({ line }) => line);
  return places.flatMap((at) => {
    const ruler = rulerAt(at[1]);
    const gapM = (point: LngLat): number => ruler.distance(at, point);
    const nearest = points.reduce((a, b) => (gapM(a) <= gapM(b) ? a : b));
    if (gapM(nearest) < SHORTEST_DRIVEWAY_M) return [];
    return { line: [nearest, at], tags: { highway: "unclassified" } };
  });
}

function segmentsOf({ line }: SampleRoad): Segment[] {
  return line.slice(1).map((to, i) => [line[i], to]);
}

function pointAlong([from, to]: Segment, share: number): LngLat {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

function straddles(segment: Segment, other: Segment): boolean {
  return sideOf(other, segment[0]) * sideOf(other, segment[1]) < 0;
}

/** How far along the segment the other crosses it, from 0 to 1. */
function crossingShare([from, to]: Segment, other: Segment): number {
  return sideOf(other, from) / (sideOf(other, from) - sideOf(other, to));
}

/** Positive when the point is left of the segment's line, and in proportion to its distance. */
function sideOf([from, to]: Segment, point: LngLat): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}
