import Flatbush from "flatbush";
import { boundsOf } from "@/core/geo/bounds";
import { pointAlong } from "@/core/geo/clip";
import { bearingDeg, distancesAlongM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { cellAt } from "@/core/graph/cells";
import {
  BEARING_STEPS,
  EDGES_PER_BOX,
  isMainClass,
  UNITS_PER_DEGREE,
  type GraphArrays,
  type RoadLabel,
} from "@/core/graph/format";
import { flatten } from "../flatten";
import { packPoints } from "../packPoints";
import { startsOf } from "../startsOf";
import { numberEstates } from "./connectivity";
import { Numbering } from "./numbering";
import type { PrecinctEdge } from "./precinctCuts";
import type { Direction } from "./tags";

type RoadArrays = Omit<
  GraphArrays,
  "arcReach" | "arcStretch" | `run${string}` | "landmarkCosts" | "tables"
>;

// Far enough to see past the kink that many roads have at a junction.
const BEARING_OVER_M = 15;

/** Main roads first and neighbours together, since a search reads them together. */
export function inStorageOrder(edges: PrecinctEdge[]): PrecinctEdge[] {
  const index = indexOf(edges.map(({ line }) => line));
  const byPlace = index.search(-Infinity, -Infinity, Infinity, Infinity).map((i) => edges[i]);
  const isMain = ({ road }: PrecinctEdge): boolean => isMainClass(road.roadClass);
  return [...byPlace.filter(isMain), ...byPlace.filter((edge) => !isMain(edge))];
}

export function layOut(edges: PrecinctEdge[]): { arrays: RoadArrays; labels: RoadLabel[] } {
  const labels = new Numbering<string>();
  const bends = edges.map(({ line }) => line.slice(1, -1));
  const edgeLengthM = Float32Array.from(
    edges,
    ({ line }) => distancesAlongM(line)[line.length - 1],
  );
  const arrays = {
    ...layOutNodes(edges),
    arcTenths: new Uint16Array(2 * edges.length).map((_, arc) =>
      tenths(edges[arc >> 1], edgeLengthM[arc >> 1], arc & 1 ? "backward" : "forward"),
    ),
    arcBearing: new Uint8Array(2 * edges.length).map((_, arc) =>
      bearing(arc & 1 ? edges[arc >> 1].line.toReversed() : edges[arc >> 1].line),
    ),
    edgeLengthM,
    edgeClass: Uint8Array.from(edges, ({ road }) => road.roadClass),
    edgeFlags: Uint8Array.from(edges, ({ road }) => road.flags),
    edgeLabel: sixteenBits(
      "road names",
      edges.map(({ road }) => labels.of(JSON.stringify(road.label))),
    ),
    edgePrecinct: Uint8Array.from(edges, ({ precinct }) => precinct),
    edgeEstate: sixteenBits("estates", numberEstates(edges)),
    edgeFirstBend: startsOf(bends),
    bendPoints: packPoints(flatten(bends), UNITS_PER_DEGREE),
    edgeIndex: new Uint8Array(indexOf(boxedLines(edges)).data as ArrayBuffer),
  };
  return { arrays, labels: labels.values.map((label) => JSON.parse(label)) };
}

function layOutNodes(
  edges: PrecinctEdge[],
): Pick<RoadArrays, "nodePoints" | "nodeCell" | "nodeFirstExit" | "exits" | "arcHead"> {
  // Numbered afresh, so that nodes lie in the order of their edges.
  const nodes = new Numbering<number>();
  const arcHead = new Uint32Array(2 * edges.length).map((_, arc) =>
    nodes.of(arc & 1 ? edges[arc >> 1].from : edges[arc >> 1].to),
  );
  const points = new Array<LngLat>(nodes.values.length);
  const exits = nodes.values.map((): number[] => []);
  arcHead.forEach((node, arc) => {
    const { line } = edges[arc >> 1];
    points[node] = line[arc & 1 ? 0 : line.length - 1];
    exits[node].push(arc ^ 1);
  });
  return {
    nodePoints: packPoints(points, UNITS_PER_DEGREE),
    nodeCell: Uint32Array.from(points, cellAt),
    nodeFirstExit: startsOf(exits),
    exits: new Uint32Array(flatten(exits)),
    arcHead,
  };
}

function boxedLines(edges: PrecinctEdge[]): LngLat[][] {
  return Array.from({ length: Math.ceil(edges.length / EDGES_PER_BOX) }, (_, box) =>
    edges.slice(box * EDGES_PER_BOX, (box + 1) * EDGES_PER_BOX).flatMap(({ line }) => line),
  );
}

function indexOf(lines: LngLat[][]): Flatbush {
  const index = new Flatbush(lines.length, undefined, Int32Array);
  for (const line of lines) {
    const [west, south, east, north] = boundsOf(line).map(toUnits);
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

function tenths(edge: PrecinctEdge, lengthM: number, direction: Direction): number {
  if (!edge.road.allows[direction]) return 0;
  const timeS = (lengthM * 3.6) / edge.road.speedKmh + edge.delayS[direction];
  return Math.max(1, Math.round(timeS * 10));
}

function bearing(line: LngLat[]): number {
  return Math.round((bearingDeg(line[0], pointAlong(line, BEARING_OVER_M)) * BEARING_STEPS) / 360);
}

function sixteenBits(what: string, numbers: number[]): Uint16Array {
  if (numbers.some((number) => number > 0xffff)) {
    throw new Error(`The map has too many ${what} for the graph.`);
  }
  return new Uint16Array(numbers);
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}
