import { rulerAt } from "../geo/measure";
import type { Bounds, LngLat } from "../geo/types";
import { METRO } from "../metro/metro";

/** The side of a square in the grid that covers the metro. */
export const CELL_M = 200;

/** The distance of a cell that nothing is near, and the reach of a road that is always worth trying. */
export const FAR_CELLS = 127;

const [WEST, SOUTH, EAST, NORTH] = METRO.bounds;
const [CELL_LNG, CELL_LAT] = rulerAt(METRO.centre[1]).offset([0, 0], CELL_M, CELL_M);
const COLUMNS = Math.ceil((EAST - WEST) / CELL_LNG);
const ROWS = Math.ceil((NORTH - SOUTH) / CELL_LAT);

export function cellAt([lng, lat]: LngLat): number {
  return rowAt(lat) * COLUMNS + columnAt(lng);
}

export function columnAndRow(cell: number): [number, number] {
  return [cell % COLUMNS, Math.floor(cell / COLUMNS)];
}

/** For each cell, how many steps (straight or diagonal) it lies from the nearest thing marked. */
export function createDistanceGrid(): Int8Array {
  return new Int8Array(COLUMNS * ROWS).fill(FAR_CELLS);
}

/** Marks no cell nearer than `least`, and leaves those beyond `radiusCells` as they were. */
export function markBounds(grid: Int8Array, bounds: Bounds, radiusCells: number, least = 0): void {
  const left = columnAt(bounds[0]);
  const bottom = rowAt(bounds[1]);
  const right = columnAt(bounds[2]);
  const top = rowAt(bounds[3]);
  const lastRow = Math.min(ROWS - 1, top + radiusCells);
  const lastColumn = Math.min(COLUMNS - 1, right + radiusCells);
  for (let row = Math.max(0, bottom - radiusCells); row <= lastRow; row++) {
    for (let column = Math.max(0, left - radiusCells); column <= lastColumn; column++) {
      const distance = Math.max(least, bottom - row, row - top, left - column, column - right);
      const cell = row * COLUMNS + column;
      if (distance < grid[cell]) grid[cell] = distance;
    }
  }
}

function columnAt(lng: number): number {
  return Math.max(0, Math.min(COLUMNS - 1, Math.floor((lng - WEST) / CELL_LNG)));
}

function rowAt(lat: number): number {
  return Math.max(0, Math.min(ROWS - 1, Math.floor((lat - SOUTH) / CELL_LAT)));
}
