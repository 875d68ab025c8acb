import type { LngLat } from "@/core/geo/types";

/**
 * Node positions by id. A city's buildings have millions of corners, and flat arrays hold them in
 * a fifth of the memory of a Map.
 */
export class NodeTable {
  private readonly ids: number[] = [];
  private readonly lngs: number[] = [];
  private readonly lats: number[] = [];
  private lastFound = 0;

  add(id: number, [lng, lat]: LngLat): void {
    if (id <= (this.ids.at(-1) ?? -Infinity)) throw new Error("its nodes are not sorted by id");
    this.ids.push(id);
    this.lngs.push(lng);
    this.lats.push(lat);
  }

  get(id: number): LngLat | undefined {
    // A way's nodes are often numbered in a row.
    const row = this.ids[this.lastFound + 1] === id ? this.lastFound + 1 : this.rowOf(id);
    if (row === undefined) return undefined;
    this.lastFound = row;
    return [this.lngs[row], this.lats[row]];
  }

  private rowOf(id: number): number | undefined {
    let low = 0;
    let high = this.ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] === id) return middle;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  }
}
