import { METRO } from "@/core/metro/metro";
import type { Manoeuvre, Step } from "@/core/routing/types";

type Point = [x: number, y: number];

/** SVG paths on a 48-unit square, for a driver who comes from the bottom. */
export interface ArrowShape {
  shaft: string;
  /** Where the shaft ends, and its direction there in degrees clockwise from up. */
  head: [x: number, y: number, deg: number];
  /** The road not taken. */
  ghost?: string;
  isMirrored?: boolean;
}

export const ARROW_UNITS = 48;
const CENTRE = ARROW_UNITS / 2;
const RING_RADIUS = 8.5;
const EXIT_RADIUS = 17;
// The ring moves away from its exit, to leave room for the arrowhead.
const RING_SHIFT = 4;
// Any sharper, and the way out would cover the way in.
const SHARPEST_EXIT_DEG = 125;
const KEEPS_RIGHT = METRO.drivingSide === "right";

const STRAIGHT: ArrowShape = { shaft: "M24 42V15", head: [24, 15, 0] };
const SLIGHT: ArrowShape = { shaft: "M17 42V31q0-4 3-7l8-8", head: [28, 16, 45] };
const TURN: ArrowShape = { shaft: "M12 42V26q0-9 9-9h11", head: [32, 17, 90] };
const SHARP: ArrowShape = { shaft: "M12 42V14q0-9 6.5-2.5L32 25", head: [32, 25, 135] };
const KEEP: ArrowShape = {
  shaft: "M23 42V33q0-4 3-8l6-9",
  head: [32, 16, 34],
  ghost: "M23 33q0-4-3-8L10 10",
};
const RAMP: ArrowShape = {
  shaft: "M15 42V38q0-5 4-9l11-11",
  head: [30, 18, 45],
  ghost: "M15 38V7",
};

const mirrored = (shape: ArrowShape): ArrowShape => ({ ...shape, isMirrored: true });

const SHAPES: Record<Exclude<Manoeuvre, "roundabout" | "arrive">, ArrowShape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slightLeft: mirrored(SLIGHT),
  left: mirrored(TURN),
  sharpLeft: mirrored(SHARP),
  keepLeft: mirrored(KEEP),
  rampLeft: mirrored(RAMP),
  slightRight: SLIGHT,
  right: TURN,
  sharpRight: SHARP,
  keepRight: KEEP,
  rampRight: RAMP,
  uTurn: { shaft: "M12 42V18a10 10 0 0 1 20 0v11", head: [32, 29, 180], isMirrored: KEEPS_RIGHT },
};

/** Null for arriving, which is a place and not a direction. */
export function arrowShapeOf({ manoeuvre, roundabout }: Step): ArrowShape | null {
  if (roundabout) return roundaboutShape(roundabout);
  return manoeuvre === "arrive" || manoeuvre === "roundabout" ? null : SHAPES[manoeuvre];
}

/** Drawn clockwise, as traffic that keeps left goes round. */
function roundaboutShape({ exit, turnDeg }: NonNullable<Step["roundabout"]>): ArrowShape {
  const clockwiseDeg = KEEPS_RIGHT ? -turnDeg : turnDeg;
  // All the way round measures much the same as a hairpin at the first exit.
  const goesRightRound = exit > 1 && clockwiseDeg < -SHARPEST_EXIT_DEG;
  const deg = goesRightRound
    ? SHARPEST_EXIT_DEG
    : Math.max(-SHARPEST_EXIT_DEG, Math.min(SHARPEST_EXIT_DEG, clockwiseDeg));
  const centre = offset([CENTRE, CENTRE], -RING_SHIFT, deg);
  const arcTo = (toDeg: number): string =>
    `A${RING_RADIUS} ${RING_RADIUS} 0 ${toDeg > 0 ? 1 : 0} 1 ${offset(centre, RING_RADIUS, toDeg)}`;
  const entry = `M${centre[0]} ${ARROW_UNITS - 4}V${centre[1] + RING_RADIUS}`;
  const end = offset(centre, EXIT_RADIUS, deg);
  return {
    shaft: `${entry}${arcTo(deg)}L${end}`,
    head: [...end, deg],
    ghost: entry + arcTo(179),
    isMirrored: KEEPS_RIGHT,
  };
}

function offset([x, y]: Point, distance: number, deg: number): Point {
  const radians = (deg * Math.PI) / 180;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}
