import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { FileSource, PMTiles, zxyToTileId } from "pmtiles";
import { pbfOf } from "@/tests/support/osmFiles";
import { box } from "@/tests/support/roads";
import { scratchFolder } from "@/tests/support/scratchFolder";
import { downloadSource } from "./downloadSource";
import { writePmtiles } from "./writePmtiles";

const EXTRACT = pbfOf({ nodes: [{ id: 1, at: [18.5, -33.9] }] });
const OUTLINES = JSON.stringify({
  type: "FeatureCollection",
  features: [{ properties: { COMPNT_NM: "LANGA" }, geometry: box([0, 0], [1000, 1000]) }],
});
const CAPE_TOWN_TILE = [8, 141, 153];
const OSLO_TILE = [8, 135, 74];
const PLANET = writePmtiles(
  [
    { id: zxyToTileId(...CAPE_TOWN_TILE), bytes: gzipSync("Cape Town") },
    { id: zxyToTileId(...OSLO_TILE), bytes: gzipSync("Oslo") },
  ],
  8,
  {},
);

/** Downloads a source from a local server that answers as told. */
async function download(name, answer, folder = scratchFolder()) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}/`;
  const progress = [];
  const failure = await downloadSource(name, url, folder, (line) => progress.push(line)).catch(
    (error) => error.cause.message,
  );
  server.close();
  server.closeAllConnections();
  const files = Object.fromEntries(
    readdirSync(folder).map((file) => [file, readFileSync(join(folder, file))]),
  );
  return { failure, files, progress };
}

const sending =
  (body, status = 200) =>
  (_, response) =>
    response.writeHead(status, { "Content-Length": body.length }).end(body);

function cutShort(_, response) {
  response.writeHead(200, { "Content-Length": EXTRACT.length * 2 });
  response.write(EXTRACT, () => response.destroy());
}

function rangesOfPlanet(request, response) {
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  sending(PLANET.subarray(first, last + 1), 206)(request, response);
}

async function tileIn({ files }, tile) {
  const archive = new PMTiles(new FileSource(new File([files["basemap.pmtiles"]], "basemap")));
  const found = await archive.getZxy(...tile);
  return found && Buffer.from(found.data).toString();
}

test("the extract is saved byte for byte", async () => {
  const { files } = await download("roads", sending(EXTRACT));
  expect(files).toEqual({ "cape-town.osm.pbf": EXTRACT });
});

test("a download reports its progress", async () => {
  expect((await download("roads", sending(EXTRACT))).progress).toEqual(["0 of 1 MB"]);
});

test("a download that is cut short leaves the earlier copy and nothing else", async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, "cape-town.osm.pbf"), "earlier");
  const { files } = await download("roads", cutShort, folder);
  expect(files).toEqual({ "cape-town.osm.pbf": Buffer.from("earlier") });
});

test.each([
  ["a missing file", "roads", sending("", 404), /answered 404/],
  ["a web page in place of the extract", "roads", sending("<html>Sign in</html>"), /not an .osm/],
  ["an error sent as a success", "precincts", sending('{"error":{"code":499}}'), /not GeoJSON/],
  ["a list that lacks precincts", "precincts", sending(OUTLINES), /lack .*Nyanga/],
])("%s is refused and not saved", async (_, name, answer, reason) => {
  const { failure, files } = await download(name, answer);
  expect(failure).toMatch(reason);
  expect(files).toEqual({});
});

test("the boundary is asked for under the app's name", async () => {
  const onlyForOmpad = (request, response) =>
    sending(OUTLINES, request.headers["user-agent"].includes("Ompad") ? 200 : 403)(
      request,
      response,
    );
  const { files } = await download("boundary", onlyForOmpad);
  expect(String(files["boundary.geojson"])).toBe(OUTLINES);
});

test("the base map keeps the metro's tiles and not the rest of the planet", async () => {
  const result = await download("basemap", rangesOfPlanet);
  expect(await tileIn(result, CAPE_TOWN_TILE)).toBe("Cape Town");
  expect(await tileIn(result, OSLO_TILE)).toBeUndefined();
});

test("one failed request does not lose the base map", async () => {
  let requests = 0;
  const failingOnce = (...call) => (++requests === 2 ? sending("", 503) : rangesOfPlanet)(...call);
  expect(await tileIn(await download("basemap", failingOnce), CAPE_TOWN_TILE)).toBe("Cape Town");
});
