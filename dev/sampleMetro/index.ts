import type { LngLat } from "@/core/geo/types";
import type { MetroSources } from "@/scripts/data/buildMetro";
import type { OsmExtract } from "@/scripts/data/osm";
import { houses, landmarks, type SamplePlace } from "./landmarks";
import { driveways, joinAtCrossings, rounded } from "./network";
import { sampleCoverage, samplePrecincts } from "./outlines";
import { mainRoads, type SampleRoad } from "./roads";
import { streetGrids, suburbPlaces } from "./suburbs";

const NODE_DECIMALS = 6;

/** A sketch of Cape Town, in the form of the real sources, for a checkout that has none. */
export function sampleSources(): MetroSources {
  const streets = joinAtCrossings([...mainRoads().map((road) => rounded(road)), ...streetGrids()]);
  const entrances = landmarks().map(({ at }) => at);
  const roads = [...streets, ...driveways(entrances, streets)];
  return {
    osm: toExtract(roads, [...suburbPlaces(), ...landmarks(), ...houses()]),
    coverage: sampleCoverage(),
    precincts: samplePrecincts(),
  };
}

function toExtract(roads: SampleRoad[], places: SamplePlace[]): OsmExtract {
  const positions = new Map<number, LngLat>();
  const idsByPosition = new Map<string, number>();
  const nodeAt = (at: LngLat): number => {
    const key = at.map((degrees) => degrees.toFixed(NODE_DECIMALS)).join();
    const id = idsByPosition.get(key) ?? idsByPosition.size + 1;
    idsByPosition.set(key, id);
    positions.set(id, at);
    return id;
  };

  const ways = roads.map(({ line, tags }, i) => ({
    id: i + 1,
    nodeIds: [...new Set(line.map(nodeAt))],
    tags,
  }));
  const taggedNodes = places.map((place, i) => ({ ...place, id: positions.size + i + 1 }));
  return { positions, taggedNodes, ways, relations: [] };
}
