import { GeomType } from "protomaps-leaflet";
import sharp from "sharp";
import { boundsAround } from "@/core/geo/bounds";
import { travel } from "@/core/geo/measure";
import { darkTwin, TILE_PIXELS, tilePath } from "@/core/pack/tiles";
import { baseMapOf } from "@/dev/sampleBaseMap";
import { FLAVORS } from "./flavors";
import { drawTiles } from "./tiles/drawTiles";
import { centreOfTile } from "./tiles/grid";
import { tileHead } from "./tiles/png";

const STREET_TILE = { z: 16, x: 36139, y: 39347 };
const NEXT_TILE = { ...STREET_TILE, x: STREET_TILE.x + 1 };
const CENTRE = centreOfTile(STREET_TILE);
const TEXT_COLOUR = "#323C50";

const island = [[45, 135, 225, 315].map((bearing) => travel(CENTRE, 2000, bearing))];
const street = [[CENTRE, centreOfTile(NEXT_TILE)]];
const { source } = baseMapOf([
  { layer: "earth", geomType: GeomType.Polygon, lines: island, props: {} },
  {
    layer: "roads",
    geomType: GeomType.Line,
    lines: street,
    props: { kind_detail: "residential", name: "Protea Street" },
  },
]);

let tiles;
beforeAll(async () => {
  const bounds = boundsAround(CENTRE, 500);
  tiles = await drawTiles(source, { bounds, detailBounds: bounds, hasStreetLevel: () => true });
});

async function coloursOf(png) {
  const pixels = await sharp(png).raw().toBuffer();
  return new Set(
    pixels
      .toString("hex")
      .toUpperCase()
      .match(/.{6}/g)
      .map((hex) => `#${hex}`),
  );
}

test("a tile is a PNG of the size that the phone's map is told", async () => {
  const picture = await sharp(tiles[tilePath("light", STREET_TILE)]).metadata();
  expect(picture).toMatchObject({ format: "png", width: TILE_PIXELS, height: TILE_PIXELS });
});

test("a street's name that lies on the edge of two tiles is drawn on both", async () => {
  for (const tile of [STREET_TILE, NEXT_TILE]) {
    expect(await coloursOf(tiles[tilePath("light", tile)])).toContain(TEXT_COLOUR);
  }
});

test("street level is drawn only where there are streets", () => {
  const closest = Object.keys(tiles).filter((path) => path.startsWith("tiles/light/16/"));
  expect(closest).toEqual([STREET_TILE, NEXT_TILE].map((tile) => tilePath("light", tile)));
});

test("a tile's dark twin has dark land in place of light", async () => {
  const twin = darkTwin(tiles[tilePath("light", STREET_TILE)], [...tileHead("dark")]);
  const colours = await coloursOf(twin);
  expect(colours).toContain(FLAVORS.dark.earth);
  expect(colours).not.toContain(FLAVORS.light.earth);
});
