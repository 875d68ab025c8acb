import { distanceM } from "../geo/measure";
import type { LngLat } from "../geo/types";

const MOST_SPOTS = 40;

/** A spot for each line's label: on road that it doesn't share, and far from the ends and each other. */
export function labelPoints(lines: LngLat[][], keepClearOf: LngLat[] = []): LngLat[] {
  const ends = [lines[0][0], lines[0][lines[0].length - 1]];
  const labels: LngLat[] = [];
  for (const line of lines) {
    const others = lines.filter((other) => other !== line);
    labels.push(farthestFrom([...ends, ...keepClearOf, ...labels], ownSpots(line, others)));
  }
  return labels;
}

function ownSpots(line: LngLat[], others: LngLat[][]): LngLat[] {
  const shared = new Set(others.flat().map(String));
  const own = line.filter((point) => !shared.has(String(point)));
  const spots = own.length > 0 ? own : line;
  const step = Math.ceil(spots.length / MOST_SPOTS);
  return spots.filter((_, index) => index % step === 0);
}

function farthestFrom(taken: LngLat[], spots: LngLat[]): LngLat {
  const clearancesM = spots.map((spot) => Math.min(...taken.map((at) => distanceM(spot, at))));
  return spots[clearancesM.indexOf(Math.max(...clearancesM))];
}
