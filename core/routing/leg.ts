import type { RoadGraph } from "../graph/roadGraph";
import type { Span } from "./types";

/** The driven part of an arc, in metres from the arc's start. Only a path's ends are partial. */
export interface Leg extends Span {
  arc: number;
}

export function wholeLeg(graph: RoadGraph, arc: number): Leg {
  return { arc, fromM: 0, toM: graph.edgeLengthM[arc >> 1] };
}

export function lengthOf({ fromM, toM }: Span): number {
  return toM - fromM;
}

export function totalLengthM(spans: readonly Span[]): number {
  return spans.reduce((sum, span) => sum + lengthOf(span), 0);
}

/** How much of its arc the leg drives, from 0 to 1. */
export function shareOfArc(graph: RoadGraph, leg: Leg): number {
  const arcM = graph.edgeLengthM[leg.arc >> 1];
  return arcM > 0 ? lengthOf(leg) / arcM : 1;
}
