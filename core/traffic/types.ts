/** What the router knows of traffic. It only ever slows a road down. */
export interface Traffic {
  /** Typical travel time over free-flow time, 1 or more, for each kind of road. */
  slowdown: Record<"freeway" | "main" | "local", number>;
  /** Fresh speeds from drivers by stretch id, which override `slowdown`. */
  liveKmh: ReadonlyMap<number, number>;
}

export type TrafficBasis = "live" | "typical" | "none";
