import { openPlaceIndex } from "@/core/places/placeIndex";
import { buildPlaces } from "@/scripts/data/places/buildPlaces";
import { at, box } from "./roads";

// Spots are metres east and north of the metro's centre.

export function venue(name, tags = {}, spot = [0, 0]) {
  return { spots: [spot], tags: { name, ...tags } };
}

export function suburb(name, spot = [0, 0]) {
  return venue(name, { place: "suburb" }, spot);
}

export function house(number, streetName, spot) {
  return { spots: [spot], tags: { "addr:housenumber": number, "addr:street": streetName } };
}

export function street(name, ...spots) {
  return { spots, tags: { name, highway: "residential" } };
}

/** A relation outlined by squares, each given as its centre and half its side. */
export function grounds(name, tags, ...squares) {
  const rings = squares.map(([[east, north], halfM]) => [
    [east - halfM, north - halfM],
    [east + halfM, north - halfM],
    [east + halfM, north + halfM],
    [east - halfM, north + halfM],
    [east - halfM, north - halfM],
  ]);
  return { rings, tags: { name, type: "multipolygon", ...tags } };
}

/** The features through the real build, with one far street because an index needs a street. */
export function placeIndexOf(...features) {
  const osm = { positions: new Map(), taggedNodes: [], ways: [], relations: [] };
  let lastId = 0;
  const addNode = (spot) => {
    osm.positions.set(++lastId, at(...spot));
    return lastId;
  };
  const addWay = (spots, tags = {}) => {
    osm.ways.push({ nodeIds: spots.map(addNode), id: ++lastId, tags });
    return { type: "way", id: lastId, role: "outer" };
  };

  for (const { spots, rings, tags } of [street("Uitkyk", [0, 19_000], [90, 19_000]), ...features]) {
    if (rings) osm.relations.push({ members: rings.map((ring) => addWay(ring)), tags });
    else if (spots.length > 1) addWay(spots, tags);
    else osm.taggedNodes.push({ id: addNode(spots[0]), at: at(...spots[0]), tags });
  }
  return openPlaceIndex(buildPlaces(osm, box([-20_000, -20_000], [20_000, 20_000])));
}
