import { boundsAround, boundsOf } from "../../geo/bounds";
import { shapeBounds } from "../../geo/shapes";
import type { Shape } from "../../geo/types";
import { createDistanceGrid, FAR_CELLS, markBounds } from "../../graph/cells";
import { arcLine, type RoadGraph } from "../../graph/roadGraph";
import type { Leg } from "../leg";
import { blocksRoad, type ReportArea } from "../obstacles/reportAreas";
import type { Trip } from "../trip";
import type { ZoneToAvoid } from "../types";

/** A street that serves trips from farther off than this is a through road. */
export const END_RADIUS_CELLS = 20;
const OBSTACLE_RADIUS_CELLS = 3;
// Service roads and the smallest streets are no way round an obstacle.
const LEAST_REACH_AT = { roadblock: 1, zone: 3 };
// More than these would open every street in the metro, so then only those in the way count.
const FEW_ROADBLOCKS = 50;
const FEW_ZONES = 5;
const NEIGHBOURHOOD_M = 700;

/**
 * Side streets matter near a trip's ends and around what blocks its way. This keeps each cell's
 * distance to the nearest of those, and a search tries only the arcs that reach so far.
 */
export class Focus {
  readonly cellsAway = createDistanceGrid();
  private readonly marked = new Set<Shape>();
  private roadblocks: ReportArea[] = [];

  setReports(reports: readonly ReportArea[]): void {
    this.roadblocks = reports.filter(blocksRoad);
  }

  startTrip({ graph, origin, destination, zones, reports }: Trip): void {
    this.cellsAway.fill(FAR_CELLS);
    this.marked.clear();
    this.markLegs(graph, [...origin.legs, ...destination.legs], END_RADIUS_CELLS);
    this.addObstacles(
      zones.items.length <= FEW_ZONES ? zones.items : [],
      this.roadblocks.length <= FEW_ROADBLOCKS
        ? this.roadblocks
        : [origin, destination].flatMap(({ at }) =>
            reports.around(boundsAround(at, NEIGHBOURHOOD_M)),
          ),
    );
  }

  /** Says whether any of them was new. */
  addObstacles(zones: readonly ZoneToAvoid[], reports: ReportArea[]): boolean {
    const before = this.marked.size;
    for (const { shape } of zones) this.markShape(shape, LEAST_REACH_AT.zone);
    for (const { shape } of reports.filter(blocksRoad)) {
      this.markShape(shape, LEAST_REACH_AT.roadblock);
    }
    return this.marked.size > before;
  }

  addNeighbourhoods({ origin, destination }: Trip): void {
    for (const { at } of [origin, destination]) {
      markBounds(this.cellsAway, boundsAround(at, NEIGHBOURHOOD_M), END_RADIUS_CELLS);
    }
  }

  addPath(graph: RoadGraph, legs: Leg[]): void {
    const unusual = legs.filter(
      ({ arc }, i) => graph.arcReach[arc] < FAR_CELLS || legs[i + 1]?.arc === (arc ^ 1),
    );
    this.markLegs(graph, unusual, OBSTACLE_RADIUS_CELLS);
  }

  private markShape(shape: Shape, leastReach: number): void {
    if (this.marked.has(shape)) return;
    this.marked.add(shape);
    markBounds(this.cellsAway, shapeBounds(shape), OBSTACLE_RADIUS_CELLS, leastReach);
  }

  private markLegs(graph: RoadGraph, legs: Leg[], radiusCells: number): void {
    for (const edge of new Set(legs.map(({ arc }) => arc >> 1))) {
      markBounds(this.cellsAway, boundsOf(arcLine(graph, 2 * edge)), radiusCells);
    }
  }
}
