import { boundsOf, centreOf } from "@/core/geo/bounds";
import type { LngLat } from "@/core/geo/types";
import type { OsmExtract, OsmWay, Tags } from "../osm";

/** A node, way or relation with its geometry looked up. */
export interface Feature {
  tags: Tags;
  /** Empty when it has none. */
  name: string;
  at: LngLat;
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
    return lines.length > 0 ? [toFeature(tags, centreOf(boundsOf(lines.flat())), lines)] : [];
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

export function toFeature(tags: Tags, at: LngLat, lines: LngLat[][] = []): Feature {
  return { tags, name: (tags.name ?? tags.brand ?? "").trim(), at, lines };
}
