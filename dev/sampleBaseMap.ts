import { boundsOf } from "@/core/geo/bounds";
import { partsOf } from "@/core/geo/shapes";
import type { LngLat } from "@/core/geo/types";
import type { Tile } from "@/core/pack/tiles";
import type { BaseMap } from "@/scripts/pack/buildPack";
import { toGrid } from "@/scripts/pack/tiles/grid";
import Point from "@mapbox/point-geometry";
import Flatbush from "flatbush";
import { GeomType, type Feature, type JsonObject } from "protomaps-leaflet";
import { sampleSources } from "./sampleMetro";

/** A road just outside a tile still spills into it. */
const MARGIN_TILES = 0.02;

export interface Sketch {
  layer: string;
  geomType: GeomType;
  lines: LngLat[][];
  props: JsonObject;
}

/** The sample metro as vector tiles, for a checkout with no base map. */
export function sampleBaseMap(): BaseMap {
  const { osm, coverage } = sampleSources();
  const land = {
    layer: "earth",
    geomType: GeomType.Polygon,
    lines: partsOf(coverage).flat(),
    props: {},
  };
  const roads = osm.ways.map(({ nodeIds, tags: { highway = null, name = null, ref = null } }) => ({
    layer: "roads",
    geomType: GeomType.Line,
    lines: [nodeIds.map((id) => osm.positions.get(id)).filter((at) => at !== undefined)],
    props: { kind_detail: highway, name, ref },
  }));
  const places = osm.taggedNodes.map(({ at, tags: { place = null, name = null } }) => ({
    layer: "places",
    geomType: GeomType.Point,
    lines: [[at]],
    props: { kind_detail: place, name },
  }));
  return baseMapOf([land, ...roads, ...places]);
}

export function baseMapOf(sketches: Sketch[]): BaseMap {
  const index = new Flatbush(sketches.length);
  for (const sketch of sketches) {
    const { minX, minY, maxX, maxY } = toFeature(sketch, { z: 0, x: 0, y: 0 }, 1).bbox;
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();

  async function get(tile: Tile, tileSize: number): Promise<Map<string, Feature[]>> {
    const edges = [
      tile.x - MARGIN_TILES,
      tile.y - MARGIN_TILES,
      tile.x + 1 + MARGIN_TILES,
      tile.y + 1 + MARGIN_TILES,
    ];
    const [minX, minY, maxX, maxY] = edges.map((edge) => edge / 2 ** tile.z);
    const found = index.search(minX, minY, maxX, maxY).map((i) => sketches[i]);
    const featuresIn = (layer: string): Feature[] =>
      found
        .filter((sketch) => sketch.layer === layer)
        .map((sketch) => toFeature(sketch, tile, tileSize));
    return new Map(["earth", "roads", "places"].map((layer) => [layer, featuresIn(layer)]));
  }
  return { source: { get }, stamp: JSON.stringify(sketches) };
}

function toFeature({ lines, geomType, props }: Sketch, tile: Tile, tileSize: number): Feature {
  const toPoint = (at: LngLat): Point => {
    const { x, y } = toGrid(at, tile.z);
    return new Point((x - tile.x) * tileSize, (y - tile.y) * tileSize);
  };
  const [west, south, east, north] = boundsOf(lines.flat());
  const [first, last] = [toPoint([west, north]), toPoint([east, south])];
  const bbox = { minX: first.x, minY: first.y, maxX: last.x, maxY: last.y };
  return {
    geomType,
    props,
    bbox,
    geom: lines.map((line) => line.map(toPoint)),
    numVertices: lines.flat().length,
  };
}
