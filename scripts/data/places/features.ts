import { boundsOf, centreOf } from "@/core/geo/bounds";
import type { Bounds, LngLat } from "@/core/geo/types";
import type { OsmExtract, OsmWay, Tags } from "../osm";
import { clusters, leastBy } from "./lists";

/** A node, way or relation with its geometry looked up. */
export interface Feature {
  tags: Tags;
  /** Empty when it has none. */
  name: string;
  at: LngLat;
  bounds: Bounds;
  /** A way's line, or the pieces of a relation's outline. A node has none. */
  lines: LngLat[][];
}

const AREA_RELATIONS = ["multipolygon", "boundary", "site"];

export function featuresOf({ positions, taggedNodes, ways, relations }: OsmExtract): Feature[] {
  const waysById = new Map(ways.map((way) => [way.id, way]));
  const fromWays = (tags: Tags, members: OsmWay[]): Feature[] => {
    const lines = members
      .map(({ nodeIds }) => nodeIds.map((id) => positions.get(id)).filter((at) => at !== undefined))
      .filter((line) => line.length > 1);
    return lines.length > 0 ? [fromLines(tags, lines)] : [];
  };

  return [
    ...taggedNodes.map(({ tags, at }) => toFeature(tags, at)),
    ...ways.flatMap((way) => fromWays(way.tags, [way])),
    ...relations
      .filter(({ tags }) => AREA_RELATIONS.includes(tags.type ?? ""))
      .flatMap(({ tags, members }) => {
        const outline = members.filter(({ type }) => type === "way");
        return fromWays(
          tags,
          outline.flatMap(({ id }) => waysById.get(id) ?? []),
        );
      }),
  ];
}

export function toFeature(tags: Tags, at: LngLat): Feature {
  return { tags, name: nameOf(tags), at, bounds: [...at, ...at], lines: [] };
}

function fromLines(tags: Tags, lines: LngLat[][]): Feature {
  const bounds = lines.length === 1 ? boundsOf(lines[0]) : largestPart(lines);
  return { tags, name: nameOf(tags), at: centreOf(bounds), bounds, lines };
}

function nameOf(tags: Tags): string {
  return (tags.name ?? tags.brand ?? "").trim();
}

/** A university with far-flung campuses lies at the largest, and not midway between them. */
function largestPart(lines: LngLat[][]): Bounds {
  const parts = clusters(lines.map(boundsOf), overlap).map(boundsAroundAll);
  return leastBy(parts, (part) => -sizeOf(part));
}

function boundsAroundAll(all: Bounds[]): Bounds {
  return all.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);
}

export function overlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function sizeOf([west, south, east, north]: Bounds): number {
  return (east - west) * (north - south);
}
