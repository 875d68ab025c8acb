import Flatbush from "flatbush";
import { boundsOf } from "../../geo/bounds";
import { outlineOf, spansInside, type Outline } from "../../geo/clip";
import { shapeBounds } from "../../geo/shapes";
import type { Bounds, LngLat, Shape } from "../../geo/types";
import { CELL_M, createDistanceGrid, FAR_CELLS, markBounds } from "../../graph/cells";
import { arcLine, type RoadGraph } from "../../graph/roadGraph";
import type { Leg } from "../leg";
import type { Span } from "../types";

/** The part of an arc that lies inside an item's shape. */
export interface Overlap<Item> extends Span {
  item: Item;
}

const [UNKNOWN, CLEAR, TOUCHED] = [0, 1, 2];
const MARKED_CELLS = 3;
// Cells narrow a little towards the pole.
const NARROWEST_CELL_M = 0.98 * CELL_M;

/**
 * Tells where roads run inside a set of shapes. An edge is tested when a search first meets it, and
 * remembered while the shapes stay the same, so shapes far from the route cost next to nothing.
 */
export class ShapeLayer<Item extends { shape: Shape }> {
  items: readonly Item[] = [];
  /** The box around each item. */
  bounds: Bounds[] = [];
  private readonly graph: RoadGraph;
  private readonly cellsAway = createDistanceGrid();
  private readonly edgeStates: Uint8Array;
  private readonly overlapsByEdge = new Map<number, Overlap<Item>[]>();
  private readonly outlines = new Map<number, Outline>();
  private index: Flatbush | null = null;

  constructor(graph: RoadGraph) {
    this.graph = graph;
    this.edgeStates = new Uint8Array(graph.edgeLengthM.length);
  }

  replace(items: readonly Item[]): void {
    this.items = items;
    this.bounds = items.map(({ shape }) => shapeBounds(shape));
    this.index = null;
    this.overlapsByEdge.clear();
    this.outlines.clear();
    if (items.length === 0) return;

    this.edgeStates.fill(UNKNOWN);
    this.cellsAway.fill(FAR_CELLS);
    this.index = new Flatbush(items.length);
    for (const bounds of this.bounds) {
      this.index.add(...bounds);
      markBounds(this.cellsAway, bounds, MARKED_CELLS);
    }
    this.index.finish();
  }

  touches(arc: number): boolean {
    if (this.index === null) return false;
    const state = this.edgeStates[arc >> 1];
    return (state === UNKNOWN ? this.examine(arc >> 1) : state) === TOUCHED;
  }

  /** The overlaps on the driven part of an arc, in metres from the arc's start. */
  along({ arc, fromM, toM }: Leg): Overlap<Item>[] {
    const driven: Overlap<Item>[] = [];
    if (!this.touches(arc)) return driven;
    const lengthM = this.graph.edgeLengthM[arc >> 1];
    for (const overlap of this.overlapsByEdge.get(arc >> 1) ?? []) {
      const startM = Math.max(fromM, arc & 1 ? lengthM - overlap.toM : overlap.fromM);
      const endM = Math.min(toM, arc & 1 ? lengthM - overlap.fromM : overlap.toM);
      if (endM > startM) driven.push({ item: overlap.item, fromM: startM, toM: endM });
    }
    return driven;
  }

  /** Each item that a path runs through, in the order in which it meets them. */
  crossedBy(legs: Leg[]): Item[] {
    const touched = legs.filter(({ arc }) => this.touches(arc));
    return [...new Set(touched.flatMap((leg) => this.along(leg).map(({ item }) => item)))];
  }

  containing(point: LngLat): Item[] {
    return this.near([point])
      .filter((i) => this.outline(i).contains(point))
      .map((i) => this.items[i]);
  }

  private examine(edge: number): number {
    this.edgeStates[edge] = this.isWithinRange(edge) && this.findOverlaps(edge) ? TOUCHED : CLEAR;
    return this.edgeStates[edge];
  }

  /** Whether the edge is long enough to get from its one end to a shape and on to its other end. */
  private isWithinRange(edge: number): boolean {
    const { arcHead, nodeCell, edgeLengthM } = this.graph;
    const fromHead = Math.min(MARKED_CELLS, this.cellsAway[nodeCell[arcHead[2 * edge]]] - 1);
    const fromTail = Math.min(MARKED_CELLS, this.cellsAway[nodeCell[arcHead[2 * edge + 1]]] - 1);
    return edgeLengthM[edge] >= (fromHead + fromTail) * NARROWEST_CELL_M;
  }

  private findOverlaps(edge: number): boolean {
    const line = arcLine(this.graph, 2 * edge);
    const overlaps: Overlap<Item>[] = [];
    for (const i of this.near(line)) {
      for (const { fromM, toM } of spansInside(this.outline(i), line)) {
        // Rounded as the edge's length is, so that an overlap which reaches the end equals it.
        overlaps.push({ item: this.items[i], fromM, toM: Math.fround(toM) });
      }
    }
    if (overlaps.length > 0) this.overlapsByEdge.set(edge, overlaps);
    return overlaps.length > 0;
  }

  private near(line: LngLat[]): number[] {
    return this.index?.search(...boundsOf(line)) ?? [];
  }

  private outline(i: number): Outline {
    const outline = this.outlines.get(i) ?? outlineOf(this.items[i].shape);
    this.outlines.set(i, outline);
    return outline;
  }
}
