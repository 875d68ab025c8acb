import { boundsOf } from "../../geo/bounds";
import { shapeBounds } from "../../geo/shapes";
import type { Shape } from "../../geo/types";
import { createDistanceGrid, FAR_CELLS, markBounds } from "../../graph/cells";
import { arcLine, type RoadGraph } from "../../graph/roadGraph";
import type { Leg } from "../leg";
import { blocksRoad, type ReportArea } from "../obstacles/reportAreas";
import type { ZoneToAvoid } from "../types";

/** A street that serves trips from farther off than this is a through road. */
export const END_RADIUS_CELLS = 20;
const OBSTACLE_RADIUS_CELLS = 3;
// More than these would open every street in the metro, so then only those in the way count.
const FEW_ROADBLOCKS = 50;
const FEW_ZONES = 5;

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

  startTrip(graph: RoadGraph, endLegs: Leg[], zones: readonly ZoneToAvoid[]): void {
    this.cellsAway.fill(FAR_CELLS);
    this.marked.clear();
    this.markLegs(graph, endLegs, END_RADIUS_CELLS);
    this.addObstacles(
      zones.length <= FEW_ZONES ? zones : [],
      this.roadblocks.length <= FEW_ROADBLOCKS ? this.roadblocks : [],
    );
  }

  /** Says whether any of them was new. */
  addObstacles(zones: readonly ZoneToAvoid[], reports: ReportArea[]): boolean {
    const added = [...zones, ...reports.filter(blocksRoad)].filter(
      ({ shape }) => !this.marked.has(shape),
    );
    for (const { shape } of added) {
      this.marked.add(shape);
      markBounds(this.cellsAway, shapeBounds(shape), OBSTACLE_RADIUS_CELLS);
    }
    return added.length > 0;
  }

  addPath(graph: RoadGraph, legs: Leg[]): void {
    const offThroughRoads = legs.filter(
      ({ arc }, i) => graph.arcReach[arc] < FAR_CELLS || legs[i + 1]?.arc === (arc ^ 1),
    );
    this.markLegs(graph, offThroughRoads, OBSTACLE_RADIUS_CELLS);
  }

  private markLegs(graph: RoadGraph, legs: Leg[], radiusCells: number): void {
    for (const edge of new Set(legs.map(({ arc }) => arc >> 1))) {
      markBounds(this.cellsAway, boundsOf(arcLine(graph, 2 * edge)), radiusCells);
    }
  }
}
