import { setImmediate } from "node:timers/promises";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { Labeler, paint, TileCache, View } from "protomaps-leaflet";
import type { Bbox, PreparedTile, TileSource } from "protomaps-leaflet";
import type { Bounds, LngLat } from "@/core/geo/types";
import {
  MIN_ZOOM,
  STREET_ZOOM,
  TILE_PIXELS,
  TILE_POINTS,
  tileName,
  tilePath,
  type Tile,
} from "@/core/pack/tiles";
import { centreOfTile, tilesOver } from "./grid";
import { ink, WATER } from "./palette";
import { encodeTile } from "./png";
import { FONT_FAMILY, isStreet, LABEL_RULES, PAINT_RULES } from "./style";

const OVERVIEW_ZOOM = 12;
/** From here on, only tiles with a street in them are drawn. Maps enlarge a wider one elsewhere. */
const CLOSE_ZOOM = 15;
/** Down to here the metro is smaller than a screen, so its surroundings are drawn too. */
const REGION_ZOOM = 10;
const DEEPEST_DATA_ZOOM = 15;
const SCALE = TILE_PIXELS / TILE_POINTS;

const FONT_FILES = ["500Medium/Inter_500Medium.ttf", "700Bold/Inter_700Bold.ttf"];
const LAYERS = new Set([...PAINT_RULES, ...LABEL_RULES].map(({ dataLayer }) => dataLayer));

export interface TileArea {
  bounds: Bounds;
  /** The part that is drawn closer than the overview. */
  detailBounds: Bounds;
  /** Whether the streets around a point are drawn at the closest zoom. */
  hasStreetLevel: (at: LngLat) => boolean;
}

interface TileWithData {
  tile: Tile;
  data: PreparedTile;
}

/** Draws vector tiles in the Protomaps schema as light PNGs, by their paths in the pack. */
export async function drawTiles(
  source: TileSource,
  area: TileArea,
): Promise<Record<string, Uint8Array>> {
  for (const file of FONT_FILES) {
    GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/inter/${file}`), FONT_FAMILY);
  }
  // One vector tile holds the data for the four tiles of the next zoom.
  const view = new View(new TileCache(source, 2 * TILE_POINTS), DEEPEST_DATA_ZOOM, 1);
  const files: Record<string, Uint8Array> = {};
  for (let z = MIN_ZOOM; z <= STREET_ZOOM; z++) {
    const tiles = await readZoom(view, area, z);
    const drawTile = createPainter(tiles, z);
    for (const entry of tiles) {
      files[tilePath("light", entry.tile)] = drawTile(entry);
      // The canvas frees its copies of the pixels only between turns of the event loop.
      await setImmediate();
    }
  }
  return files;
}

async function readZoom(view: View, area: TileArea, z: number): Promise<TileWithData[]> {
  const bounds = z <= OVERVIEW_ZOOM ? area.bounds : area.detailBounds;
  const dataByParent = new Map<string, PreparedTile>();
  const tiles: TileWithData[] = [];
  for (const tile of tilesOver(bounds, z, z <= REGION_ZOOM ? 1 : 0)) {
    if (z === STREET_ZOOM && !area.hasStreetLevel(centreOfTile(tile))) continue;
    const parent = tileName(view.dataTileForDisplayTile(tile).dataTile);
    const data = dataByParent.get(parent) ?? withoutUnusedLayers(await view.getDisplayTile(tile));
    dataByParent.set(parent, data);
    if (z < CLOSE_ZOOM || hasStreets({ tile, data })) tiles.push({ tile, data });
  }
  return tiles;
}

function withoutUnusedLayers(tile: PreparedTile): PreparedTile {
  return { ...tile, data: new Map([...tile.data].filter(([layer]) => LAYERS.has(layer))) };
}

function hasStreets({ tile, data: { data, origin } }: TileWithData): boolean {
  const { minX, minY, maxX, maxY } = boxOf(tile);
  const touches = (box: Bbox): boolean =>
    origin.x + box.maxX >= minX &&
    origin.x + box.minX <= maxX &&
    origin.y + box.maxY >= minY &&
    origin.y + box.minY <= maxY;
  return (data.get("roads") ?? []).some((road) => isStreet(road) && touches(road.bbox));
}

/** Labels are laid out for the whole zoom first, so that none is cut off at a tile's edge. */
function createPainter(tiles: TileWithData[], z: number): (tile: TileWithData) => Uint8Array {
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  // It has all of a browser's context that the painter uses.
  const context = canvas.getContext("2d") as unknown as CanvasRenderingContext2D;
  const labeler = new Labeler(z, context, LABEL_RULES, Infinity);
  labeler.add(new Map([["", [...new Set(tiles.map(({ data }) => data))]]]));

  return ({ tile, data }) => {
    const box = boxOf(tile);
    const corner = Object.assign(data.origin.clone(), { x: box.minX, y: box.minY });
    context.reset();
    context.scale(SCALE, SCALE);
    context.fillStyle = data.data.size > 0 ? WATER : ink("land");
    context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
    paint(context, z, new Map([["", [data]]]), labeler.index, PAINT_RULES, box, corner, false);
    return encodeTile(canvas.data());
  };
}

function boxOf({ x, y }: Tile): Bbox {
  const [minX, minY] = [x * TILE_POINTS, y * TILE_POINTS];
  return { minX, minY, maxX: minX + TILE_POINTS, maxY: minY + TILE_POINTS };
}
