import * as fc from "fast-check";
import { circle, ring, way, type Spot, type Town } from "./roads";

const BLOCKS = 7;
const BLOCK_M = 700;

const exactly = <Value>(length: number, item: fc.Arbitrary<Value>) =>
  fc.array(item, { minLength: length, maxLength: length });

const anySpot = fc.noBias(fc.tuple(fc.nat(BLOCKS * BLOCK_M), fc.nat(BLOCKS * BLOCK_M)));

const anyRadiusM = fc.noBias(fc.integer({ min: 100, max: 1100 }));

const anyStar = fc.tuple(anySpot, exactly(11, anyRadiusM)).map(([[east, north], radii]) => {
  const corners = radii.map((radiusM, i): Spot => {
    const angle = (2 * Math.PI * i) / radii.length;
    return [east + radiusM * Math.cos(angle), north + radiusM * Math.sin(angle)];
  });
  return { type: "Polygon" as const, coordinates: [ring(...corners)] };
});

export const anyShape = fc.oneof(
  anyStar,
  fc.tuple(anySpot, anyRadiusM).map(([spot, radiusM]) => circle(spot, radiusM)),
);

/** A grid of crooked roads, some one-way and each with a cul-de-sac, under one precinct of each level. */
export function anyTown(highways: string[]): fc.Arbitrary<Town> {
  const anyRoad = fc.record({
    highway: fc.constantFrom(...highways),
    oneway: fc.constantFrom("no", "no", "no", "no", "yes", "-1"),
    kinkM: fc.integer({ min: -60, max: 60 }),
  });
  const sides = blockSides();
  return fc
    .noBias(fc.tuple(exactly(sides.length, anyRoad), exactly(3, anyStar)))
    .map(([roads, shapes]) => ({
      ways: sides.flatMap(([from, to], i) => {
        const { kinkM, ...tags } = roads[i];
        const middle: Spot = [(from[0] + to[0]) / 2 + kinkM, (from[1] + to[1]) / 2 + kinkM];
        return [
          way(`Road ${i}`, [from, middle, to], tags),
          way(`Close ${i}`, [middle, [middle[0] + 60, middle[1] + 60]], { highway: "residential" }),
        ];
      }),
      precincts: ([1, 2, 3] as const).map((level) => ({
        name: `Level ${level}`,
        level,
        shape: shapes[level - 1],
      })),
    }));
}

function blockSides(): [Spot, Spot][] {
  const sides: [Spot, Spot][] = [];
  for (let across = 0; across <= BLOCKS * BLOCK_M; across += BLOCK_M) {
    for (let along = 0; along < BLOCKS * BLOCK_M; along += BLOCK_M) {
      sides.push(
        [
          [along, across],
          [along + BLOCK_M, across],
        ],
        [
          [across, along],
          [across, along + BLOCK_M],
        ],
      );
    }
  }
  return sides;
}
