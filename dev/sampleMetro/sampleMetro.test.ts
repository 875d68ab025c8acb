import { openPlaceIndex } from "@/core/places/placeIndex";
import { publishedLevels } from "@/core/risk/levels";
import { createPlanner } from "@/core/routing/planner";
import { buildPlaces } from "@/scripts/data/places/buildPlaces";
import { buildPrecincts } from "@/scripts/data/precincts";
import { buildRoads } from "@/scripts/data/roads/buildRoads";
import { sampleSources } from ".";

const { osm, coverage, precincts: outlines } = sampleSources();
const precincts = buildPrecincts(outlines);
const levels = publishedLevels(precincts);
const places = openPlaceIndex(buildPlaces(osm, coverage));

test("Langa and Nyanga are at level 3, as on the real map", () => {
  expect(levels).toMatchObject({ Langa: 3, Nyanga: 3 });
});

test("every landmark and suburb can be searched for and driven to", () => {
  const planner = createPlanner({ roads: buildRoads(osm, precincts, levels), coverage, levels });
  const trip = { from: [18.484, -33.924], stayOnFreeways: false, avoidZones: [], reports: [] };
  for (const name of osm.taggedNodes.flatMap(({ tags }) => tags.name ?? [])) {
    const [found] = places.search(name);
    expect(found.name).toBe(name);
    expect(planner.plan({ ...trip, to: found.at }).routes).not.toEqual([]);
  }
});
