import { EDGE_FLAG, ROAD_CLASS, type RoadLabel } from "@/core/graph/format";
import type { Tags } from "../osm";

export type Direction = "forward" | "backward";

/** What a way's tags mean to a car. */
export interface Road {
  roadClass: number;
  flags: number;
  label: RoadLabel;
  speedKmh: number;
  isPrivate: boolean;
  allows: Record<Direction, boolean>;
}

/** `usualKmh` stands in for a missing speed limit; `topKmh` is as fast as any limit makes the road. */
const HIGHWAYS: Partial<Record<string, { roadClass: number; usualKmh: number; topKmh: number }>> = {
  motorway: { roadClass: ROAD_CLASS.freeway, usualKmh: 95, topKmh: 110 },
  trunk: { roadClass: ROAD_CLASS.trunk, usualKmh: 75, topKmh: 100 },
  primary: { roadClass: ROAD_CLASS.primary, usualKmh: 60, topKmh: 90 },
  secondary: { roadClass: ROAD_CLASS.secondary, usualKmh: 52, topKmh: 80 },
  tertiary: { roadClass: ROAD_CLASS.tertiary, usualKmh: 44, topKmh: 50 },
  motorway_link: { roadClass: ROAD_CLASS.freeway, usualKmh: 55, topKmh: 65 },
  trunk_link: { roadClass: ROAD_CLASS.trunk, usualKmh: 45, topKmh: 50 },
  primary_link: { roadClass: ROAD_CLASS.primary, usualKmh: 40, topKmh: 40 },
  secondary_link: { roadClass: ROAD_CLASS.secondary, usualKmh: 35, topKmh: 35 },
  tertiary_link: { roadClass: ROAD_CLASS.tertiary, usualKmh: 30, topKmh: 30 },
  unclassified: { roadClass: ROAD_CLASS.unclassified, usualKmh: 38, topKmh: 45 },
  residential: { roadClass: ROAD_CLASS.residential, usualKmh: 30, topKmh: 36 },
  living_street: { roadClass: ROAD_CLASS.residential, usualKmh: 15, topKmh: 15 },
  service: { roadClass: ROAD_CLASS.service, usualKmh: 18, topKmh: 25 },
};

const SHARE_OF_LIMIT = 0.9;
const UNPAVED_KMH = 25;
const ROUNDABOUT_KMH = 28;
const SIGNPOST_PLACES = 2;

const UNPAVED = /^(unpaved|gravel|fine_gravel|compacted|dirt|earth|ground|soil|sand|grass|rock)$/;
const OPEN_ACCESS = /^(yes|designated|permissive|unknown)$/;
const NO_ACCESS = /^(no|emergency|agricultural|forestry|psv|bus)$/;
const PRIVATE_SERVICE = /^(driveway|parking_aisle|drive-through)$/;
const GATES = /^(gate|lift_gate|sliding_gate|swing_gate|yes)$/;
const OPENINGS = /^(no|entrance|toll_booth|cattle_grid|height_restrictor|kerb|border_control)$/;
const DELAYS_S: Partial<Record<string, number>> = {
  traffic_signals: 8,
  stop: 4,
  mini_roundabout: 3,
};

/** Null for a way that no car may use. */
export function roadOf(tags: Tags): Road | null {
  const highway = HIGHWAYS[tags.highway ?? ""];
  const access = carAccess(tags) ?? "yes";
  if (!highway || tags.area === "yes") return null;
  if (NO_ACCESS.test(access) || tags.service === "emergency_access") return null;

  const isRoundabout = tags.junction === "roundabout" || tags.junction === "circular";
  const oneway = tags.oneway ?? (isRoundabout || tags.highway === "motorway" ? "yes" : "no");
  return {
    roadClass: highway.roadClass,
    flags:
      (tags.highway?.endsWith("_link") ? EDGE_FLAG.ramp : 0) |
      (isRoundabout ? EDGE_FLAG.roundabout : 0) |
      (tags.toll === "yes" ? EDGE_FLAG.toll : 0),
    label: labelOf(tags),
    speedKmh: Math.min(
      Number(tags.maxspeed) * SHARE_OF_LIMIT || highway.usualKmh,
      highway.topKmh,
      UNPAVED.test(tags.surface ?? "") ? UNPAVED_KMH : Infinity,
      isRoundabout ? ROUNDABOUT_KMH : Infinity,
    ),
    isPrivate: !OPEN_ACCESS.test(access) || PRIVATE_SERVICE.test(tags.service ?? ""),
    allows: { forward: oneway !== "-1", backward: !/^(yes|true|1)$/.test(oneway) },
  };
}

/** A gate opens for those who have business behind it; a wall stops every car. */
export function barrierOf(tags: Tags | undefined): "gate" | "wall" | null {
  if (!tags?.barrier) return null;
  const access = carAccess(tags);
  if (access === "yes" || access === "designated") return null;
  if (NO_ACCESS.test(access ?? "")) return "wall";
  if (OPENINGS.test(tags.barrier)) return OPEN_ACCESS.test(access ?? "yes") ? null : "gate";
  return GATES.test(tags.barrier) || access ? "gate" : "wall";
}

/** The average wait at a node's signal or sign, for a car that passes in this direction. */
export function delayS(tags: Tags | undefined, direction: Direction): number {
  if (!tags?.highway) return 0;
  const faces = tags["traffic_signals:direction"] ?? tags.direction;
  const facesAway = faces === (direction === "forward" ? "backward" : "forward");
  return facesAway ? 0 : (DELAYS_S[tags.highway] ?? 0);
}

function carAccess(tags: Tags): string | undefined {
  return tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}

function labelOf(tags: Tags): RoadLabel {
  return {
    name: firstValues(tags.name ?? tags["name:en"], 1),
    ref: firstValues(tags.ref, 1),
    signRef: firstValues(tags["destination:ref"], 1),
    signPlaces: firstValues(tags.destination ?? tags["destination:street"], SIGNPOST_PLACES),
  };
}

function firstValues(list: string | undefined, count: number): string | undefined {
  return list?.split(/\s*;\s*/, count).join(" and ");
}
