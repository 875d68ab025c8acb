import type { LngLat } from "@/core/geo/types";

export type Tags = Record<string, string | undefined>;

export interface OsmNode {
  id: number;
  at: LngLat;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  /** A way that leaves the metro names nodes that `positions` lacks. */
  nodeIds: number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: { type: "node" | "way" | "relation"; id: number; role: string }[];
  tags: Tags;
}

/** OpenStreetMap data clipped to the metro. */
export interface OsmExtract {
  positions: { get(nodeId: number): LngLat | undefined };
  taggedNodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}
