import type { PackedArrays } from "../packedArrays";

/**
 * An edge is a piece of road between two nodes, wholly inside one precinct. An arc is an edge in
 * one direction: arc `2e` runs along edge `e` as it is stored, and arc `2e + 1` runs back. So an
 * arc's edge is `arc >> 1`, and its opposite is `arc ^ 1`.
 */
export const GRAPH_FORMAT = {
  name: "road graph",
  version: 4,
  arrays: {
    /** Longitude and latitude by turns, in millionths of a degree. */
    nodePoints: Int32Array,
    nodeCell: Uint32Array,
    /** A node's part of `exits` runs from its own entry to the next node's. */
    nodeFirstExit: Uint32Array,
    /** The arcs that leave each node, those against a one-way included. */
    exits: Uint32Array,

    arcHead: Uint32Array,
    /** Free-flow time in tenths of a second, with signals and gates. 0 against a one-way. */
    arcTenths: Uint16Array,
    /** The direction in which it sets off, in 256ths of a turn. */
    arcBearing: Uint8Array,
    /** How many cells from a trip's ends or obstacles it is still worth trying. -1 against a one-way. */
    arcReach: Int8Array,
    /** The traffic stretch of each main arc. */
    arcStretch: Uint16Array,

    /**
     * A run is a length of main road that only side streets join, and that a search may cross in one
     * step. For each main arc: the last arc of its run, the time and length from its own end to
     * there, and the reach of the side streets on the way.
     */
    runEnd: Uint32Array,
    runTenths: Uint16Array,
    runLengthM: Float32Array,
    runReach: Int8Array,

    /** Edges of main roads come first. */
    edgeLengthM: Float32Array,
    edgeClass: Uint8Array,
    edgeFlags: Uint8Array,
    edgeLabel: Uint16Array,
    edgePrecinct: Uint8Array,
    /** Numbers each private or gated network, such as an estate or a car park. 0 on public roads. */
    edgeEstate: Uint16Array,
    /** An edge's part of `bendPoints` runs from its own entry to the next edge's. */
    edgeFirstBend: Uint32Array,
    bendPoints: Int32Array,
    /** A Flatbush with one box for every `EDGES_PER_BOX` edges in a row. */
    edgeIndex: Uint8Array,

    landmarkCosts: Uint16Array,
    /** `GraphTables` as JSON. */
    tables: Uint8Array,
  },
};

export type GraphArrays = PackedArrays<typeof GRAPH_FORMAT>;

export interface GraphTables {
  labels: RoadLabel[];
  /** Names by `edgePrecinct`. The first is empty, for roads in no precinct. */
  precincts: string[];
  /** Sequences of arcs that turn restrictions forbid. */
  bannedTurns: number[][];
  /** The landmarks of each table in `landmarkCosts`. */
  landmarkNodes: number[][];
  /** The level of each precinct when `landmarkCosts` was worked out. */
  landmarkLevels: number[];
}

export interface RoadLabel {
  name?: string;
  /** The route number, such as "M3". */
  ref?: string;
  /** The route number and the places on the signpost at its start. */
  signRef?: string;
  signPlaces?: string;
}

export const UNITS_PER_DEGREE = 1e6;
export const BEARING_STEPS = 256;
export const EDGES_PER_BOX = 8;

/** From largest to smallest. A ramp has the class of the road that it serves. */
export const ROAD_CLASS = {
  freeway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  unclassified: 5,
  residential: 6,
  service: 7,
};

export const EDGE_FLAG = { ramp: 1, roundabout: 2, toll: 4 };

export function isMainClass(roadClass: number): boolean {
  return roadClass <= ROAD_CLASS.tertiary;
}
