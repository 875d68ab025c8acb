import type { Scheme } from "@/core/pack/tiles";
import { FLAVORS } from "../flavors";

// A tile is drawn once for both schemes, so it is drawn in meanings rather than colours: red is
// how strongly a pixel is inked, green marks parks and blue marks water.
const STRENGTH = {
  land: 0,
  faint: 22,
  street: 44,
  mainRoad: 78,
  freeway: 120,
  edge: 185,
  text: 255,
};
const STRENGTHS = Object.values(STRENGTH);
const [PARK_INDEX, WATER_INDEX] = [STRENGTHS.length, STRENGTHS.length + 1];
const HALF = 128;

export const PARK = "rgb(0, 255, 0)";
export const WATER = "rgb(0, 0, 255)";

const FULL_INK: Record<Scheme, string> = { light: "#323C50", dark: "#DCE3F0" };

export type Ink = keyof typeof STRENGTH;

export function ink(name: Ink): string {
  return `rgb(${STRENGTH[name]}, 0, 0)`;
}

const NEAREST_STRENGTH = Uint8Array.from({ length: 256 }, (_, red) => {
  const gaps = STRENGTHS.map((strength) => Math.abs(strength - red));
  return gaps.indexOf(Math.min(...gaps));
});

export function toPaletteIndexes(rgba: Uint8Array): Uint8Array {
  const indexes = new Uint8Array(rgba.length / 4);
  for (let pixel = 0, i = 0; i < rgba.length; pixel++, i += 4) {
    indexes[pixel] = NEAREST_STRENGTH[rgba[i]] || groundIndex(rgba[i + 1], rgba[i + 2]);
  }
  return indexes;
}

function groundIndex(green: number, blue: number): number {
  if (blue >= HALF) return WATER_INDEX;
  return green >= HALF ? PARK_INDEX : 0;
}

/** Red, green and blue for each index. */
export function paletteOf(scheme: Scheme): number[] {
  const { earth, park_b: park, water } = FLAVORS[scheme];
  const [land, full] = [rgbOf(earth), rgbOf(FULL_INK[scheme])];
  const inks = STRENGTHS.flatMap((strength) =>
    land.map((channel, i) =>
      Math.round(channel + ((full[i] - channel) * strength) / STRENGTH.text),
    ),
  );
  return [...inks, ...rgbOf(park), ...rgbOf(water)];
}

function rgbOf(hex: string): number[] {
  return [...Buffer.from(hex.slice(1), "hex")];
}
