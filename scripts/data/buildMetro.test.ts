import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sampleSources } from "@/dev/sampleMetro";
import { scratchFolder } from "@/tests/support/scratchFolder";
import { buildMetro } from "./buildMetro";

const sample = sampleSources();
const fewRoads = { ...sample, osm: { ...sample.osm, ways: sample.osm.ways.slice(0, 20) } };

beforeAll(() => jest.spyOn(console, "error").mockImplementation());

async function builtMetro() {
  const folder = scratchFolder();
  const write = (file, text) => writeFileSync(join(folder, file), text);
  write("roads.pbf", "roads");
  write("reader.ts", 'export * from "./speeds";');
  write("speeds.ts", "export const kmh = 60;");
  const recipe = {
    isSample: true,
    modules: [join(folder, "reader.ts")],
    sourceFiles: [join(folder, "roads.pbf")],
    read: jest.fn(() => fewRoads),
  };
  await buildMetro(recipe, folder);
  return {
    write,
    build: (changes) => buildMetro({ ...recipe, ...changes }, folder),
    timesBuilt: () => recipe.read.mock.calls.length,
    manifest: () => JSON.parse(readFileSync(join(folder, "manifest.json"), "utf8")),
  };
}

test("output that is up to date is not built again", async () => {
  const metro = await builtMetro();
  await metro.build();
  expect(metro.timesBuilt()).toBe(1);
});

test("a changed source makes the output stale", async () => {
  const metro = await builtMetro();
  metro.write("roads.pbf", "newer roads");
  await metro.build();
  expect(metro.timesBuilt()).toBe(2);
});

test("a change to any code that the build imports makes the output stale", async () => {
  const metro = await builtMetro();
  metro.write("speeds.ts", "export const kmh = 80;");
  await metro.build();
  expect(metro.timesBuilt()).toBe(2);
});

test("the sample says in its manifest that it is one", async () => {
  expect((await builtMetro()).manifest().isSample).toBe(true);
});

test("real sources that lack a precinct are refused, and the earlier output stays", async () => {
  const metro = await builtMetro();
  const before = metro.manifest();
  await expect(metro.build({ isSample: false, sourceFiles: [] })).rejects.toThrow(/outlines lack/);
  expect(metro.manifest()).toEqual(before);
});
