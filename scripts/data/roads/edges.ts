import { simplify } from "@turf/simplify";
import { distanceM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { isMainClass } from "@/core/graph/format";
import { roundPoint } from "@/core/graph/roadGraph";
import { flatten } from "../flatten";
import type { OsmExtract, Tags } from "../osm";
import { Numbering } from "./numbering";
import { barrierOf, delayS, roadOf, type Direction, type Road } from "./tags";

export interface Edge {
  wayId: number;
  road: Road;
  /** The OSM nodes at its two ends. */
  osmEnds: [number, number];
  from: number;
  to: number;
  line: LngLat[];
  isPublic: boolean;
  delayS: Record<Direction, number>;
}

/** The OSM nodes of one edge, with their positions. */
interface Run {
  ids: number[];
  line: LngLat[];
}

const GATE_S = 20;
// About 60 cm, which halves the points and can't be seen on a map.
const LINE_TOLERANCE_DEG = 6e-6;
// Map matchers lose a line whose points lie kilometres apart.
const KEEP_POINT_EVERY_M = 500;

/** Cuts every drivable way at its junctions and walls. */
export function cutIntoEdges({ ways, positions, taggedNodes }: OsmExtract): Edge[] {
  const nodeTags = new Map(taggedNodes.map(({ id, tags }) => [id, tags]));
  const roads = ways.flatMap(({ id, nodeIds, tags }) => {
    const road = roadOf(tags);
    return road ? [{ wayId: id, nodeIds, road }] : [];
  });
  const walls = new Set(
    taggedNodes.filter(({ tags }) => barrierOf(tags) === "wall").map(({ id }) => id),
  );
  const cuts = new Set([...repeated(roads.map(({ nodeIds }) => nodeIds)), ...walls]);
  const nodes = new Numbering<number | string>();

  return roads.flatMap(({ wayId, nodeIds, road }) =>
    runsOf(nodeIds, positions, cuts).map(({ ids, line }, i) => {
      const osmEnds: Edge["osmEnds"] = [ids[0], ids[ids.length - 1]];
      // Each side of a wall ends at a node of its own, so nothing joins there.
      const [from, to] = osmEnds.map((id) => nodes.of(walls.has(id) ? `${id} ${wayId} ${i}` : id));
      const tags = ids.map((id) => nodeTags.get(id));
      // Booms on main roads guard level crossings and passes, and normally stand open.
      const isGated = !isMainClass(road.roadClass) && tags.some((t) => barrierOf(t) === "gate");
      return {
        wayId,
        road,
        osmEnds,
        from,
        to,
        line: thinned(line),
        isPublic: !road.isPrivate && !isGated,
        delayS: delaysAlong(tags, isGated ? GATE_S : 0),
      };
    }),
  );
}

function repeated(lists: number[][]): Float64Array {
  const sorted = new Float64Array(flatten(lists)).sort();
  return sorted.filter((id, i) => id === sorted[i + 1]);
}

/** Splits a way's nodes at each cut, and wherever it leaves the metro. */
function runsOf(nodeIds: number[], positions: OsmExtract["positions"], cuts: Set<number>): Run[] {
  const runs: Run[] = [{ ids: [], line: [] }];
  nodeIds.forEach((id, i) => {
    if (id === nodeIds[i + 1]) return;
    const at = positions.get(id);
    if (!at) return void runs.push({ ids: [], line: [] });
    runs[runs.length - 1].ids.push(id);
    runs[runs.length - 1].line.push(at);
    const isInner = i > 0 && i < nodeIds.length - 1;
    if (isInner && cuts.has(id)) runs.push({ ids: [id], line: [at] });
  });
  return runs.filter(({ ids }) => ids.length > 1);
}

/** A wait at a junction belongs to the edge that arrives there. */
function delaysAlong(tags: (Tags | undefined)[], gateS: number): Edge["delayS"] {
  return {
    forward: tags.slice(1).reduce((sum, node) => sum + delayS(node, "forward"), gateS),
    backward: tags.slice(0, -1).reduce((sum, node) => sum + delayS(node, "backward"), gateS),
  };
}

function thinned(coordinates: LngLat[]): LngLat[] {
  if (coordinates.length === 2) return coordinates.map(roundPoint);
  const kept = coordinates.findIndex(
    (point) => distanceM(coordinates[0], point) > KEEP_POINT_EVERY_M,
  );
  if (kept > 0 && kept < coordinates.length - 1) {
    return [
      ...thinned(coordinates.slice(0, kept + 1)),
      ...thinned(coordinates.slice(kept)).slice(1),
    ];
  }
  const line = { type: "LineString" as const, coordinates };
  return simplify(line, { tolerance: LINE_TOLERANCE_DEG, highQuality: true }).coordinates.map(
    roundPoint,
  );
}
