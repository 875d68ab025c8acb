import CheapRuler from "cheap-ruler";
import type { LngLat } from "./types";

/** Flat-earth geometry in metres, good to 0.1% across a city around the given latitude. */
export function rulerAt(lat: number): CheapRuler {
  return new CheapRuler(lat, "meters");
}

export function distanceM(a: LngLat, b: LngLat): number {
  return rulerAt((a[1] + b[1]) / 2).distance(a, b);
}

/** Clockwise from north, 0 to 360. */
export function bearingDeg(from: LngLat, to: LngLat): number {
  return (rulerAt(from[1]).bearing(from, to) + 360) % 360;
}

/** From -180 to 180; a right turn is positive. */
export function turnDeg(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

export function travel(from: LngLat, metres: number, bearing: number): LngLat {
  return rulerAt(from[1]).destination(from, metres, bearing);
}

export function distanceToLineM(point: LngLat, line: LngLat[]): number {
  const ruler = rulerAt(point[1]);
  return ruler.distance(point, ruler.pointOnLine(line, point).point);
}

/** The distance from the line's start to each of its points. */
export function distancesAlongM(line: LngLat[]): number[] {
  const distances = [0];
  for (let i = 1; i < line.length; i++) {
    distances.push(distances[i - 1] + distanceM(line[i - 1], line[i]));
  }
  return distances;
}
