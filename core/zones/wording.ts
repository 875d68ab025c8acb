import { countOf } from "../wording";
import { areaM2, ringOf } from "./geometry";
import { MIN_CORNERS, type ZoneShape } from "./schemas";

const M2_PER_KM2 = 1e6;
const SMALLEST_IN_KM2 = 0.01;

/** "500 m radius · 0.79 km²", or "5 corners · 1.2 km²". */
export function describeSize(shape: ZoneShape): string {
  const area = describeArea(areaM2(shape));
  if (shape.type === "Point") return `${describeRadius(shape.radiusM)} radius · ${area}`;
  const cornerCount = ringOf(shape).length - 1;
  const corners = countOf(cornerCount, "corner");
  return cornerCount < MIN_CORNERS ? corners : `${corners} · ${area}`;
}

/** Finer than a driving distance, so that every step of the slider shows. */
export function describeRadius(radiusM: number): string {
  const metres = Math.round(radiusM);
  return metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
}

function describeArea(exactM2: number): string {
  const m2 = Math.round(Number(exactM2.toPrecision(2)));
  const km2 = m2 / M2_PER_KM2;
  return km2 < SMALLEST_IN_KM2 ? `${m2} m²` : `${km2} km²`;
}

/** "Zone 3", for a driver who gives no name. */
export function unusedName(zones: { name: string }[], number = zones.length + 1): string {
  const name = `Zone ${number}`;
  return zones.some((zone) => zone.name === name) ? unusedName(zones, number + 1) : name;
}
