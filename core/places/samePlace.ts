import { distanceM } from "../geo/measure";
import type { Place } from "./types";

const SAME_PLACE_M = 400;

/** Whether a driver would take the two for one place listed twice. */
export function isSamePlace(a: Place, b: Place): boolean {
  if (a.name.toLowerCase() !== b.name.toLowerCase()) return false;
  return a.address === b.address || distanceM(a.at, b.at) <= SAME_PLACE_M;
}
