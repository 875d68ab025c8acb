import Flatbush from "flatbush";
import { boundsAround, boundsOf } from "../geo/bounds";
import { bearingDeg, distancesAlongM, rulerAt } from "../geo/measure";
import type { LngLat } from "../geo/types";

/** A line, measured and indexed once so that no question about it takes longer on a longer one. */
export interface Track {
  line: LngLat[];
  /** The distance from the start to each point. */
  pointsM: number[];
  lengthM: number;
  segments: Flatbush;
}

/** Where one segment of a track comes nearest to a position. */
export interface Pass {
  alongM: number;
  offM: number;
  bearingDeg: number;
}

// Measured over this much road on either side, a bearing ignores kinks and rounds corners.
const BEARING_REACH_M = 10;

export function trackOf(line: LngLat[]): Track {
  const pointsM = distancesAlongM(line);
  const segments = new Flatbush(line.length - 1);
  for (let i = 1; i < line.length; i++) segments.add(...boundsOf([line[i - 1], line[i]]));
  segments.finish();
  return { line, pointsM, lengthM: pointsM[line.length - 1], segments };
}

export function pointAt(track: Track, alongM: number): LngLat {
  const { line, pointsM } = track;
  const i = segmentAt(track, alongM);
  if (alongM <= pointsM[i]) return line[i];
  if (alongM >= pointsM[i + 1]) return line[i + 1];
  return rulerAt(line[i][1]).along([line[i], line[i + 1]], alongM - pointsM[i]);
}

export function bearingAt(track: Track, alongM: number): number {
  const middleM = Math.min(alongM, track.lengthM);
  return bearingDeg(
    pointAt(track, middleM - BEARING_REACH_M),
    pointAt(track, middleM + BEARING_REACH_M),
  );
}

/** The direction in which the track comes into a junction. */
export function bearingInto(track: Track, alongM: number): number {
  return bearingAt(track, Math.max(alongM, 1) - BEARING_REACH_M);
}

export function lineBetween(track: Track, fromM: number, toM: number): LngLat[] {
  const between = track.line.slice(segmentAt(track, fromM) + 1, segmentAt(track, toM) + 1);
  return [pointAt(track, fromM), ...between, pointAt(track, toM)];
}

/** A pass for each segment of one part of the track, however far away it is. */
export function passesBetween(track: Track, at: LngLat, fromM: number, toM: number): Pass[] {
  const passes: Pass[] = [];
  const last = segmentAt(track, toM);
  for (let i = segmentAt(track, fromM); i <= last; i++) {
    passes.push(passOf(track, at, i, Math.max(fromM, track.pointsM[i])));
  }
  return passes;
}

/** The passes within reach of a position, from anywhere on the track. */
export function passesWithin(track: Track, at: LngLat, reachM: number): Pass[] {
  return track.segments
    .search(...boundsAround(at, reachM))
    .map((i) => passOf(track, at, i, track.pointsM[i]))
    .filter(({ offM }) => offM <= reachM);
}

/** The pass with the lowest score, of at least one. */
export function bestPass(passes: Pass[], score: (pass: Pass) => number): Pass {
  return passes.reduce((best, pass) => (score(pass) < score(best) ? pass : best));
}

/** Of items in order along a track, the last that lies at or before a distance; else the first. */
export function indexAt(
  count: number,
  distanceOf: (index: number) => number,
  alongM: number,
): number {
  let [low, high] = [0, count - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distanceOf(middle) <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

function segmentAt({ pointsM }: Track, alongM: number): number {
  return indexAt(pointsM.length - 1, (i) => pointsM[i], alongM);
}

function passOf(track: Track, at: LngLat, segment: number, fromM: number): Pass {
  const { line, pointsM } = track;
  const ruler = rulerAt(at[1]);
  const start = fromM > pointsM[segment] ? pointAt(track, fromM) : line[segment];
  const { point } = ruler.pointOnLine([start, line[segment + 1]], at);
  return {
    alongM: fromM + ruler.distance(start, point),
    offM: ruler.distance(at, point),
    bearingDeg: bearingDeg(line[segment], line[segment + 1]),
  };
}
