import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { pbfOf } from "@/tests/support/osmFiles";
import { scratchFolder } from "@/tests/support/scratchFolder";
import { readOsm } from "./readOsm";

const [CITY, BELLVILLE, DURBAN, UMHLANGA] = [1, 12_000_000_000, 12_000_000_001, 12_000_000_002];
const nodes = [
  { id: CITY, at: [18.42, -33.92] },
  { id: BELLVILLE, at: [18.63, -33.9] },
  { id: DURBAN, at: [31.02, -29.86], tags: { place: "city", name: "Durban" } },
  { id: UMHLANGA, at: [31.08, -29.73] },
];

const road = (...nodeIds) => ({ id: 1, nodeIds, tags: { highway: "primary" } });
const shed = { id: 2, nodeIds: [CITY, BELLVILLE], tags: { building: "shed" } };

function read(bytes) {
  const path = join(scratchFolder(), "extract.osm.pbf");
  writeFileSync(path, bytes);
  return readOsm(path);
}

test("a road in the metro is kept with its positions, whatever the size of their ids", async () => {
  const osm = await read(pbfOf({ nodes, ways: [road(CITY, BELLVILLE)] }));
  expect(osm.ways).toEqual([road(CITY, BELLVILLE)]);
  expect(osm.positions.get(BELLVILLE)).toEqual([18.63, -33.9]);
});

test("nothing is kept of another city", async () => {
  const osm = await read(pbfOf({ nodes, ways: [road(DURBAN, UMHLANGA)] }));
  expect(osm).toMatchObject({ taggedNodes: [], ways: [], relations: [] });
});

test("a road that leaves the metro has positions only inside it", async () => {
  const osm = await read(pbfOf({ nodes, ways: [road(CITY, BELLVILLE, DURBAN)] }));
  expect(osm.ways[0].nodeIds.filter((id) => osm.positions.get(id))).toEqual([CITY, BELLVILLE]);
});

test("a building with no name or address is dropped", async () => {
  expect((await read(pbfOf({ nodes, ways: [shed] }))).ways).toEqual([]);
});

test("a named relation is kept with the ways that outline it", async () => {
  const garden = {
    id: 3,
    members: [{ type: "way", id: shed.id, role: "outer" }],
    tags: { name: "Kirstenbosch" },
  };
  const osm = await read(pbfOf({ nodes, ways: [shed], relations: [garden] }));
  expect(osm).toMatchObject({ relations: [garden], ways: [{ nodeIds: shed.nodeIds }] });
});

test.each([
  ["is cut short", pbfOf({ nodes }).subarray(0, -5)],
  ["is not an extract", "station,crimes"],
  ["is empty", ""],
  ["has its nodes out of order", pbfOf({ nodes: nodes.toReversed() })],
])("a file that %s is refused", async (_, bytes) => {
  await expect(read(bytes)).rejects.toThrow("not a readable OpenStreetMap extract");
});
