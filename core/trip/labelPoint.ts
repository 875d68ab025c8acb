import { distanceM } from "../geo/measure";
import type { LngLat } from "../geo/types";

const SAMPLES = 40;

function sample(line: LngLat[]): LngLat[] {
  const step = Math.ceil(line.length / SAMPLES);
  return line.filter((_, index) => index % step === 0);
}

/** Where a line is farthest from the others, so that a label there plainly belongs to it. */
export function labelPoint(line: LngLat[], others: LngLat[][]): LngLat {
  const rivals = [line[0], line[line.length - 1], ...others.flatMap(sample)];
  const clearanceM = (at: LngLat): number =>
    Math.min(...rivals.map((rival) => distanceM(at, rival)));
  return sample(line)
    .map((at) => ({ at, clearM: clearanceM(at) }))
    .sort((a, b) => b.clearM - a.clearM)[0].at;
}
