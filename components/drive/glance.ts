import { formatDistance } from "@/core/wording";

const NOW_M = 15;

/** Text that is large already grows only a little with the phone's setting, to leave the map in view. */
export const GLANCE_TEXT = { maxFontSizeMultiplier: 1.2 };

export function countdown(metres: number): string {
  return metres < NOW_M ? "Now" : formatDistance(metres);
}
