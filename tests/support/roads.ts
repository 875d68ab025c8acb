import { rulerAt } from "@/core/geo/measure";
import type { Area, Circle, LngLat, Shape } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import type { ReportType } from "@/core/reports/types";
import type { RiskLevel, RiskLevels } from "@/core/risk/types";
import { createPlanner } from "@/core/routing/planner";
import type { PlanInput, Route } from "@/core/routing/types";
import type { OsmExtract, OsmRelation, Tags } from "@/scripts/data/osm";
import { buildRoads } from "@/scripts/data/roads/buildRoads";

/** Metres east and north of the metro's centre. */
export type Spot = [east: number, north: number];

/** Ways join where they share a spot. As on the real map, what can't be both reached and left is dropped. */
export interface Town {
  ways: ReturnType<typeof way>[];
  precincts?: { name: string; level?: RiskLevel; shape: Area }[];
  nodes?: { spot: Spot; tags: Tags }[];
  /** Ways are given by name, and a via node by its spot. */
  restrictions?: { kind: string; from: string; via: Spot | string; to: string }[];
}

export function at(east: number, north: number): LngLat {
  return rulerAt(METRO.centre[1]).offset(METRO.centre, east, north);
}

/** A two-way secondary road, unless the tags say otherwise. */
export function way(name: string, spots: Spot[], tags: Tags = {}) {
  return { spots, tags: { highway: "secondary", name: name || undefined, ...tags } };
}

export function ring(...spots: Spot[]): LngLat[] {
  return [...spots, spots[0]].map((spot) => at(...spot));
}

export function boxRing([west, south]: Spot, [east, north]: Spot): LngLat[] {
  return ring([west, south], [east, south], [east, north], [west, north]);
}

export function box(southWest: Spot, northEast: Spot): Area {
  return { type: "Polygon", coordinates: [boxRing(southWest, northEast)] };
}

export function circle(centre: Spot, radiusM: number): Circle {
  return { type: "Point", coordinates: at(...centre), radiusM };
}

export function zoneToAvoid(shape: Shape, name = "My zone") {
  return { id: name.toLowerCase(), name, shape };
}

export function reportAt(type: ReportType, spot: Spot) {
  const [lng, lat] = at(...spot);
  return { id: `${type} at ${spot}`, type, lng, lat };
}

export function tripInput(from: Spot, to: Spot, extra: Partial<PlanInput> = {}): PlanInput {
  return {
    from: at(...from),
    to: at(...to),
    stayOnFreeways: false,
    avoidZones: [],
    reports: [],
    ...extra,
  };
}

export function levelsOf({ precincts = [] }: Town): RiskLevels {
  return Object.fromEntries(precincts.map(({ name, level }) => [name, level]));
}

export function roadsOf(town: Town): Uint8Array {
  const precincts = (town.precincts ?? []).map(({ name, shape }) => ({ name, shape, areaKm2: 1 }));
  return buildRoads(extractOf(town), precincts, levelsOf(town));
}

/** The town through the real build, covered for 20 km all round. */
export function plannerFor(town: Town, levels = levelsOf(town)) {
  const coverage = box([-20_000, -20_000], [20_000, 20_000]);
  return createPlanner({ roads: roadsOf(town), coverage, levels });
}

function extractOf({ ways, nodes = [], restrictions = [] }: Town): OsmExtract {
  const spots = ways.flatMap((each) => each.spots);
  const ids = new Map(spots.map((spot, id) => [String(spot), id]));
  const nodeId = (spot: Spot) => ids.get(String(spot)) as number;
  const member = (role: string, which: Spot | string): OsmRelation["members"][number] =>
    typeof which === "string"
      ? { role, type: "way", id: ways.findIndex(({ tags }) => tags.name === which) }
      : { role, type: "node", id: nodeId(which) };
  return {
    positions: new Map(spots.map((spot) => [nodeId(spot), at(...spot)])),
    taggedNodes: nodes.map(({ spot, tags }) => ({ id: nodeId(spot), at: at(...spot), tags })),
    ways: ways.map((each, id) => ({ id, nodeIds: each.spots.map(nodeId), tags: each.tags })),
    relations: restrictions.map(({ kind, from, via, to }, id) => ({
      id,
      members: [member("from", from), member("via", via), member("to", to)],
      tags: { type: "restriction", restriction: kind },
    })),
  };
}

/** The roads that a route's instructions name, in order. */
export function roadsOn({ steps }: Route): string[] {
  return steps.map(({ road }) => road).filter(Boolean);
}

/** Main Road runs 4 km east. North Loop leaves it 500 m from each end, and bows out this far. */
export function mainRoadAndLoop(outM = 600): Town["ways"] {
  return [way("Main Road", path("0,0 500,0 3500,0 4000,0")), loop("North Loop", outM)];
}

export function loop(name: string, northM: number, tags: Tags = {}) {
  return way(name, path(`500,0 500,${northM} 3500,${northM} 3500,0`), tags);
}

/** Midtown, a precinct over the middle kilometre of Main Road. */
export function onMainRoad(level: RiskLevel) {
  return [{ name: "Midtown", level, shape: box([1500, -100], [2500, 100]) }];
}

/** The plan from the west end of Main Road to its east end. */
export function planAcross(town: Town, extra: Partial<PlanInput> = {}) {
  return plannerFor(town).plan(tripInput([0, 0], [4000, 0], extra));
}

/** Spots written as "east,north east,north …", which keeps a drawing on one line. */
export function path(text: string): Spot[] {
  return text.split(" ").map((spot) => spot.split(",").map(Number) as Spot);
}
