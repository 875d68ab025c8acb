import { METRO } from "../metro/metro";
import { BEARING_STEPS } from "./format";
import type { RoadGraph } from "./roadGraph";

const STRAIGHT_ON_DEG = 30;
const KERBSIDE_TURN_S = 4;
const TURN_ACROSS_TRAFFIC_S = 8;
const HAIRPIN_DEG = 150;
const HAIRPIN_S = 25;
const U_TURN_S = 40;

const STEPS = BEARING_STEPS;
const TURN_S_BY_STEP = Float64Array.from({ length: STEPS }, (_, step) =>
  timeToTurnS(degreesAt(step)),
);

/** The angle between two arcs in a row, from -180 to 180. A right turn is positive. */
export function turnAngleDeg(graph: RoadGraph, from: number, to: number): number {
  return degreesAt(stepBetween(graph, from, to));
}

/** The time lost between two arcs in a row. A bend with no junction loses none. */
export function turnTimeS(graph: RoadGraph, from: number, to: number): number {
  if (to === (from ^ 1)) return U_TURN_S;
  const node = graph.arcHead[from];
  const isJunction = graph.nodeFirstExit[node + 1] - graph.nodeFirstExit[node] > 2;
  return isJunction ? TURN_S_BY_STEP[stepBetween(graph, from, to)] : 0;
}

/** Clockwise from the way back, so that half a turn is straight on. */
function stepBetween({ arcBearing }: RoadGraph, from: number, to: number): number {
  return (arcBearing[to] - arcBearing[from ^ 1]) & (STEPS - 1);
}

function degreesAt(step: number): number {
  return (step * 360) / STEPS - 180;
}

function timeToTurnS(angleDeg: number): number {
  const sizeDeg = Math.abs(angleDeg);
  if (sizeDeg <= STRAIGHT_ON_DEG) return 0;
  if (sizeDeg >= HAIRPIN_DEG) return HAIRPIN_S;
  const side = angleDeg < 0 ? "left" : "right";
  return ((side === METRO.drivingSide ? KERBSIDE_TURN_S : TURN_ACROSS_TRAFFIC_S) * sizeDeg) / 90;
}
