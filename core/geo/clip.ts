import Flatbush from "flatbush";
import { boundsOf } from "./bounds";
import { distancesAlongM, rulerAt } from "./measure";
import { partsOf, shapeContains } from "./shapes";
import type { Area, Circle, LngLat, Shape } from "./types";

/** A shape made ready to be tested against many lines. */
export interface Outline {
  /** Where the line meets the outline, in no order. */
  crossings(line: LngLat[]): Crossing[];
  contains(point: LngLat): boolean;
}

/** A share, 0 to 1, of the way from one of a line's points to the next. */
type Crossing = [segment: number, share: number];

export function outlineOf(shape: Shape): Outline {
  return shape.type === "Point" ? outlineOfCircle(shape) : outlineOfArea(shape);
}

/** The parts of the line that lie inside the outline, in metres from the line's start. */
export function spansInside(outline: Outline, line: LngLat[]): { fromM: number; toM: number }[] {
  const crossings = outline.crossings(line);
  if (crossings.length === 0 && !outline.contains(line[0])) return [];

  const alongM = distancesAlongM(line);
  const cutsM = crossings.map(([i, share]) => alongM[i] + share * (alongM[i + 1] - alongM[i]));
  const endsM = [...cutsM.sort((a, b) => a - b), alongM[line.length - 1]];
  return endsM
    .map((toM, i) => ({ fromM: i === 0 ? 0 : endsM[i - 1], toM }))
    .filter(
      ({ fromM, toM }) => toM > fromM && outline.contains(pointAlong(line, (fromM + toM) / 2)),
    );
}

export function pointAlong(line: LngLat[], alongM: number): LngLat {
  return rulerAt(line[0][1]).along(line, alongM);
}

export function sliceLine(line: LngLat[], fromM: number, toM: number): LngLat[] {
  const alongM = distancesAlongM(line);
  const between = line.slice(1, -1).filter((_, i) => alongM[i + 1] > fromM && alongM[i + 1] < toM);
  return [pointAlong(line, fromM), ...between, pointAlong(line, toM)];
}

function outlineOfCircle(circle: Circle): Outline {
  const [lng, lat] = circle.coordinates;
  const [east, north] = rulerAt(lat).offset(circle.coordinates, circle.radiusM, circle.radiusM);
  return {
    contains(point) {
      return shapeContains(circle, point);
    },
    crossings(line) {
      const found: Crossing[] = [];
      for (let i = 0; i < line.length - 1; i++) {
        // In radii from the centre, the segment meets the circle where |start + share·step| = 1.
        const x = (line[i][0] - lng) / (east - lng);
        const y = (line[i][1] - lat) / (north - lat);
        const dx = (line[i + 1][0] - line[i][0]) / (east - lng);
        const dy = (line[i + 1][1] - line[i][1]) / (north - lat);
        const stepSquared = dx * dx + dy * dy;
        const nearest = -(x * dx + y * dy) / stepSquared;
        const halfChord = Math.sqrt(nearest * nearest - (x * x + y * y - 1) / stepSquared);
        if (isShare(nearest - halfChord)) found.push([i, nearest - halfChord]);
        if (isShare(nearest + halfChord)) found.push([i, nearest + halfChord]);
      }
      return found;
    },
  };
}

function outlineOfArea(area: Area): Outline {
  const sides = sidesOf(area);
  const index = new Flatbush(sides.length);
  for (const side of sides) index.add(...boundsOf(side));
  index.finish();
  return {
    // A ray to the east leaves the area once more than it enters, whatever its holes and winding.
    contains([lng, lat]) {
      const crossed = index.search(lng, lat, Infinity, lat, (side) => {
        const [a, b] = sides[side];
        if (a[1] > lat === b[1] > lat) return false;
        return lng < a[0] + ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1]);
      });
      return crossed.length % 2 === 1;
    },
    crossings(line) {
      const found: Crossing[] = [];
      for (const side of index.search(...boundsOf(line))) {
        for (let i = 0; i < line.length - 1; i++) {
          const share = shareAtSide(line[i], line[i + 1], sides[side]);
          if (isShare(share)) found.push([i, share]);
        }
      }
      return found;
    },
  };
}

/** Joining each ring's last corner to its first closes an open ring, and adds nothing to a closed one. */
function sidesOf(area: Area): LngLat[][] {
  const sides: LngLat[][] = [];
  for (const ring of partsOf(area).flat()) {
    ring.forEach((corner, i) => sides.push([corner, ring[(i + 1) % ring.length]]));
  }
  return sides;
}

/** How far from `a` to `b` their line meets the side, or NaN if it misses. */
function shareAtSide(a: LngLat, b: LngLat, [c, d]: LngLat[]): number {
  const cross = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const alongSide = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / cross;
  if (!isShare(alongSide)) return NaN;
  return ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / cross;
}

// Rounding must not let a line slip between two sides at their corner.
const SHARE_TOLERANCE = 1e-9;

function isShare(value: number): boolean {
  return value >= -SHARE_TOLERANCE && value <= 1 + SHARE_TOLERANCE;
}
