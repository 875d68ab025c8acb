import Flatbush from "flatbush";
import type { Bounds, LngLat } from "../geo/types";
import { unpackArrays, unpackJson } from "../packedArrays";
import {
  EDGE_FLAG,
  EDGES_PER_BOX,
  GRAPH_FORMAT,
  isMainClass,
  ROAD_CLASS,
  UNITS_PER_DEGREE,
  type GraphArrays,
  type GraphTables,
  type RoadLabel,
} from "./format";

export interface RoadGraph extends GraphArrays, GraphTables {
  boxes: Flatbush;
}

export function openRoadGraph(file: Uint8Array): RoadGraph {
  const arrays = unpackArrays(GRAPH_FORMAT, file);
  const { buffer, byteOffset } = arrays.edgeIndex;
  const boxes = Flatbush.from(buffer as ArrayBuffer, byteOffset);
  return { boxes, ...arrays, ...unpackJson<GraphTables>(arrays.tables) };
}

export function isDrivable(graph: RoadGraph, arc: number): boolean {
  return graph.arcTenths[arc] > 0;
}

export function isFreeway(graph: RoadGraph, arc: number): boolean {
  return graph.edgeClass[arc >> 1] === ROAD_CLASS.freeway;
}

export function hasFlag(graph: RoadGraph, arc: number, flag: keyof typeof EDGE_FLAG): boolean {
  const flags = graph.edgeFlags[arc >> 1];
  return flags !== 0 && (flags & EDGE_FLAG[flag]) !== 0;
}

export function mainArcCount(graph: RoadGraph): number {
  return 2 * graph.edgeClass.filter(isMainClass).length;
}

/** The arc's traffic stretch, or 0 off the main roads. */
export function stretchOf({ arcStretch }: RoadGraph, arc: number): number {
  return arc < arcStretch.length ? arcStretch[arc] : 0;
}

export function labelOf(graph: RoadGraph, arc: number): RoadLabel {
  return graph.labels[graph.edgeLabel[arc >> 1]];
}

/** How many roads meet at the node: 1 at a dead end, 2 where a road merely goes on. */
export function armCount(graph: RoadGraph, node: number): number {
  return graph.nodeFirstExit[node + 1] - graph.nodeFirstExit[node];
}

/** The arcs that leave the end of this one, its opposite and those against a one-way included. */
export function armsAfter({ arcHead, nodeFirstExit, exits }: RoadGraph, arc: number): number[] {
  const node = arcHead[arc];
  const arms: number[] = [];
  for (let i = nodeFirstExit[node]; i < nodeFirstExit[node + 1]; i++) arms.push(exits[i]);
  return arms;
}

/** The arcs that may be driven from the end of this one, its opposite included. */
export function arcsAfter(graph: RoadGraph, arc: number): number[] {
  return armsAfter(graph, arc).filter((arm) => isDrivable(graph, arm));
}

/** Every edge that touches the bounds, and a few that lie near them. */
export function edgesAround(graph: RoadGraph, bounds: Bounds): number[] {
  const [west, south, east, north] = bounds.map((degrees) => degrees * UNITS_PER_DEGREE);
  const edges: number[] = [];
  for (const box of graph.boxes.search(west, south, east, north)) {
    const end = Math.min((box + 1) * EDGES_PER_BOX, graph.edgeLengthM.length);
    for (let edge = box * EDGES_PER_BOX; edge < end; edge++) edges.push(edge);
  }
  return edges;
}

export function nodePoint(graph: RoadGraph, node: number): LngLat {
  return pointAt(graph.nodePoints, node);
}

export function arcLine(graph: RoadGraph, arc: number): LngLat[] {
  const line = [nodePoint(graph, graph.arcHead[arc ^ 1])];
  extendLine(graph, line, arc);
  return line;
}

/** Adds an arc's points to a line that ends where the arc starts. */
export function extendLine(graph: RoadGraph, line: LngLat[], arc: number): void {
  const first = graph.edgeFirstBend[arc >> 1];
  const last = graph.edgeFirstBend[(arc >> 1) + 1] - 1;
  for (let i = 0; i <= last - first; i++) {
    line.push(pointAt(graph.bendPoints, arc & 1 ? last - i : first + i));
  }
  line.push(nodePoint(graph, graph.arcHead[arc]));
}

/** Rounds a point as the graph stores it. */
export function roundPoint(point: LngLat): LngLat {
  return [roundDegrees(point[0]), roundDegrees(point[1])];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

function pointAt(points: ArrayLike<number>, i: number): LngLat {
  return [points[2 * i] / UNITS_PER_DEGREE, points[2 * i + 1] / UNITS_PER_DEGREE];
}
