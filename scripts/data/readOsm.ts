import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";
import { boundsContain } from "@/core/geo/bounds";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import { NodeTable } from "./nodeTable";
import type { OsmExtract, OsmRelation, OsmWay, Tags } from "./osm";

type MemberType = OsmRelation["members"][number]["type"];

/** What the parser gives. A file lists its nodes, then its ways, then its relations. */
type Item = { id: number; tags?: Tags } & (
  | { type: "node"; lon: number; lat: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: MemberType; ref: number; role: string }[] }
);

/** Streams an .osm.pbf file of any size, keeping the metro's roads, named places and addresses. */
export async function readOsm(path: string): Promise<OsmExtract> {
  const clipper = new Clipper();
  try {
    // Fed by an iterator, the parser's errors reach us. Piped, they would end the process.
    await pipeline(createReadStream(path).iterator(), new OSMTransform(), async (batches) => {
      for await (const batch of batches as AsyncIterable<Item[]>) {
        for (const item of batch) clipper.add(item);
      }
    });
  } catch (cause) {
    throw new Error(`${path} is not a readable OpenStreetMap extract.`, { cause });
  }
  return clipper.extract;
}

function isNeeded(tags: Tags): boolean {
  return Boolean(tags.highway ?? tags.name ?? tags.brand ?? tags["addr:housenumber"]);
}

class Clipper {
  private readonly metroNodes = new NodeTable();
  readonly extract: OsmExtract = {
    positions: this.metroNodes,
    taggedNodes: [],
    ways: [],
    relations: [],
  };
  private readonly keptWayIds = new Set<number>();
  /** The metro's other ways, any of which may turn out to be a relation's outline. */
  private readonly spareWays = new Map<number, number[]>();

  add(item: Item): void {
    const { id, tags = {} } = item;
    if (item.type === "node") this.addNode(id, [item.lon, item.lat], tags);
    if (item.type === "way") this.addWay({ id, nodeIds: item.refs, tags });
    if (item.type === "relation") {
      const members = item.members.map(({ type, ref, role }) => ({ type, id: ref, role }));
      this.addRelation({ id, members, tags });
    }
  }

  private addNode(id: number, at: LngLat, tags: Tags): void {
    if (!boundsContain(METRO.bounds, at)) return;
    this.metroNodes.add(id, at);
    if (isNeeded(tags) || tags.barrier) this.extract.taggedNodes.push({ id, at, tags });
  }

  private addWay(way: OsmWay): void {
    if (!way.nodeIds.some((id) => this.metroNodes.get(id))) return;
    if (isNeeded(way.tags)) this.keepWay(way);
    else this.spareWays.set(way.id, way.nodeIds);
  }

  private addRelation(relation: OsmRelation): void {
    if (!isNeeded(relation.tags) && !relation.tags.type?.startsWith("restriction")) return;
    for (const { type, id } of relation.members) {
      const nodeIds = type === "way" && this.spareWays.get(id);
      if (nodeIds) this.keepWay({ id, nodeIds, tags: {} });
    }
    if (relation.members.some(({ type, id }) => type === "way" && this.keptWayIds.has(id))) {
      this.extract.relations.push(relation);
    }
  }

  private keepWay(way: OsmWay): void {
    this.extract.ways.push(way);
    this.keptWayIds.add(way.id);
    this.spareWays.delete(way.id);
  }
}
