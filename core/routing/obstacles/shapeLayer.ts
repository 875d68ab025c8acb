import Flatbush from "flatbush";
import { boundsOf } from "../../geo/bounds";
import { outlineOf, spansInside, type Outline } from "../../geo/clip";
import { shapeBounds } from "../../geo/shapes";
import type { Bounds, LngLat, Shape } from "../../geo/types";
import { CELL_M, createDistanceGrid, FAR_CELLS, markBounds } from "../../graph/cells";
import { arcLine, type RoadGraph } from "../../graph/roadGraph";
import { restOfRun } from "../../graph/runs";
import type { Leg } from "../leg";
import type { Span } from "../types";

/** The part of an arc that lies inside an item's shape. */
export interface Overlap<Item> extends Span {
  item: Item;
}

const [UNKNOWN, CLEAR, TOUCHED] = [0, 1, 2];
// Marking far around each shape rules out long roads too, but pays only while shapes are few.
const MARKED_CELLS = { few: 15, many: 3 };
const FEW_SHAPES = 20;
// Cells narrow a little towards the pole.
const NARROWEST_CELL_M = 0.98 * CELL_M;

/**
 * Tells where roads run inside a set of shapes. An edge is tested when a search first meets it, and
 * remembered while the shapes stay the same, so shapes far from the route cost next to nothing.
 */
export class ShapeLayer<Item extends { shape: Shape }> {
  items: readonly Item[] = [];

  private readonly graph: RoadGraph;
  private readonly cellsAway = createDistanceGrid();
  private readonly edgeStates: Uint8Array;
  private readonly runStates: Uint8Array;
  private readonly overlapsByEdge = new Map<number, Overlap<Item>[]>();
  private readonly outlines = new Map<number, Outline>();
  private markedCells = 0;
  private index: Flatbush | null = null;

  constructor(graph: RoadGraph) {
    this.graph = graph;
    this.edgeStates = new Uint8Array(graph.edgeLengthM.length);
    this.runStates = new Uint8Array(graph.runEnd.length);
  }

  replace(items: readonly Item[]): void {
    this.items = items;

    this.index = null;
    this.overlapsByEdge.clear();
    this.outlines.clear();
    if (items.length === 0) return;

    this.edgeStates.fill(UNKNOWN);
    this.runStates.fill(UNKNOWN);
    this.cellsAway.fill(FAR_CELLS);
    this.markedCells = MARKED_CELLS[items.length <= FEW_SHAPES ? "few" : "many"];
    this.index = new Flatbush(items.length);
    for (const { shape } of items) {
      const bounds = shapeBounds(shape);
      this.index.add(...bounds);
      markBounds(this.cellsAway, bounds, this.markedCells);
    }
    this.index.finish();
  }

  touches(arc: number): boolean {
    if (this.index === null) return false;
    const state = this.edgeStates[arc >> 1];
    return (state === UNKNOWN ? this.examine(arc >> 1) : state) === TOUCHED;
  }

  touchesRestOfRun(arc: number): boolean {
    if (this.index === null) return false;
    const state = this.runStates[arc];
    return (state === UNKNOWN ? this.examineRun(arc) : state) === TOUCHED;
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

  alongAll(legs: Leg[]): Overlap<Item>[] {
    const overlaps: Overlap<Item>[] = [];
    if (this.index === null) return overlaps;
    for (const leg of legs) if (this.touches(leg.arc)) overlaps.push(...this.along(leg));
    return overlaps;
  }

  /** Each item that a path runs through, in the order in which it meets them. */
  crossedBy(legs: Leg[]): Item[] {
    return [...new Set(this.alongAll(legs).map(({ item }) => item))];
  }

  around(bounds: Bounds): Item[] {
    return this.near(bounds).map((i) => this.items[i]);
  }

  containing(point: LngLat): Item[] {
    return this.near(boundsOf([point]))
      .filter((i) => this.outline(i).contains(point))
      .map((i) => this.items[i]);
  }

  private examine(edge: number): number {
    const isInRange = this.isInRange(2 * edge, 2 * edge + 1, this.graph.edgeLengthM[edge]);
    return (this.edgeStates[edge] = isInRange && this.findOverlaps(edge) ? TOUCHED : CLEAR);
  }

  private examineRun(arc: number): number {
    const { graph } = this;
    const isTouched =
      this.isInRange(arc, graph.runEnd[arc], graph.runLengthM[arc]) &&
      restOfRun(graph, arc).some((later) => this.touches(later));
    return (this.runStates[arc] = isTouched ? TOUCHED : CLEAR);
  }

  /** Whether a road between the ends of two arcs is long enough to go by way of a shape. */
  isInRange(a: number, b: number, lengthM: number): boolean {
    const { arcHead, nodeCell } = this.graph;
    const gapA = Math.min(this.markedCells, this.cellsAway[nodeCell[arcHead[a]]] - 1);
    const gapB = Math.min(this.markedCells, this.cellsAway[nodeCell[arcHead[b]]] - 1);
    return lengthM >= (gapA + gapB) * NARROWEST_CELL_M;
  }

  private findOverlaps(edge: number): boolean {
    const line = arcLine(this.graph, 2 * edge);
    const overlaps: Overlap<Item>[] = [];
    for (const i of this.near(boundsOf(line))) {
      for (const { fromM, toM } of spansInside(this.outline(i), line)) {
        // Rounded as the edge's length is, so that an overlap which reaches the end equals it.
        overlaps.push({ item: this.items[i], fromM, toM: Math.fround(toM) });
      }
    }
    if (overlaps.length > 0) this.overlapsByEdge.set(edge, overlaps);
    return overlaps.length > 0;
  }

  private near(bounds: Bounds): number[] {
    return this.index?.search(...bounds) ?? [];
  }

  private outline(i: number): Outline {
    const outline = this.outlines.get(i) ?? outlineOf(this.items[i].shape);
    this.outlines.set(i, outline);
    return outline;
  }
}
