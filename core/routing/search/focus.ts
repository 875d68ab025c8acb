import { boundsOf } from "../../geo/bounds";
import type { Bounds } from "../../geo/types";
import { createDistanceGrid, FAR_CELLS, markBounds } from "../../graph/cells";
import { arcLine, type RoadGraph } from "../../graph/roadGraph";
import type { Leg } from "../leg";

/** A street that serves trips from farther off than this is tried everywhere, like a main road. */
export const END_RADIUS_CELLS = 20;
const ZONE_RADIUS_CELLS = 5;
const ROADBLOCK_RADIUS_CELLS = 3;

/**
 * Side streets matter near a trip's ends and around what blocks a road. This keeps the distance to
 * the nearest of those for each cell, and a search tries only the arcs that reach so far.
 */
export class Focus {
  private readonly graph: RoadGraph;
  private readonly roadblocks = createDistanceGrid();
  private readonly grid = createDistanceGrid();

  constructor(graph: RoadGraph) {
    this.graph = graph;
  }

  setRoadblocks(roadblocks: Bounds[]): void {
    this.roadblocks.fill(FAR_CELLS);
    for (const bounds of roadblocks) markBounds(this.roadblocks, bounds, ROADBLOCK_RADIUS_CELLS);
  }

  onTrip(endLegs: Leg[], zones: Bounds[]): Int8Array {
    this.grid.set(this.roadblocks);
    for (const bounds of zones) markBounds(this.grid, bounds, ZONE_RADIUS_CELLS);
    for (const edge of new Set(endLegs.map(({ arc }) => arc >> 1))) {
      markBounds(this.grid, boundsOf(arcLine(this.graph, 2 * edge)), END_RADIUS_CELLS);
    }
    return this.grid;
  }
}
