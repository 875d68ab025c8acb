import { METRO } from "../metro/metro";
import { DAY_MS, HOUR_MS } from "../time";
import { interpolate, type Curve } from "./interpolate";
import type { Traffic } from "./types";

// These are assumptions, not measurements: docs/traffic.md sets them out.

/** Travel time over free-flow time at the height of the rush hour. */
const PEAK_SLOWDOWN: Traffic["slowdown"] = { freeway: 1.7, main: 1.5, local: 1.2 };

/** How busy the roads are at each hour of the day, from 0 (empty) to 1 (the rush hour). */
const WEEKDAY: Curve = [
  [0, 0],
  [5, 0],
  [7, 1],
  [8, 1],
  [10, 0.3],
  [14.5, 0.3],
  [16.5, 1],
  [17.5, 1],
  [19, 0.2],
  [21, 0],
  [24, 0],
];

const WEEKEND: Curve = [
  [0, 0],
  [8, 0],
  [11, 0.3],
  [14, 0.3],
  [20, 0],
  [24, 0],
];

const SUNDAY = 0;
const SATURDAY = 6;

export function typicalSlowdown(departAt: number): Traffic["slowdown"] {
  const localMs = departAt + METRO.utcOffsetHours * HOUR_MS;
  const isWeekend = [SATURDAY, SUNDAY].includes(new Date(localMs).getUTCDay());
  const busyness = interpolate(isWeekend ? WEEKEND : WEEKDAY, (localMs % DAY_MS) / HOUR_MS);
  const scaled = (peak: number): number => 1 + (peak - 1) * busyness;
  return {
    freeway: scaled(PEAK_SLOWDOWN.freeway),
    main: scaled(PEAK_SLOWDOWN.main),
    local: scaled(PEAK_SLOWDOWN.local),
  };
}
