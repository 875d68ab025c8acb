import {
  CenteredTextSymbolizer,
  exp,
  GeomType,
  LineSymbolizer,
  PolygonSymbolizer,
} from "protomaps-leaflet";
import type { Feature, Filter, LabelRule, PaintRule } from "protomaps-leaflet";
import { STREET_ZOOM } from "@/core/pack/tiles";
import { ink, PARK, WATER, type Ink } from "./palette";
import { streetLabels } from "./streetLabels";

export const FONT_FAMILY = "Inter";

const PARKS = [
  "park",
  "national_park",
  "nature_reserve",
  "protected_area",
  "forest",
  "golf_course",
];
const LANDMARKS = ["aerodrome", "hospital", "police", "mall", "university"];

const FREEWAYS = ["motorway", "trunk"];
const MAIN_ROADS = ["primary", "secondary"];
const RAMPS = [...FREEWAYS, ...MAIN_ROADS, "tertiary"].map((road) => `${road}_link`);
const SIDE_STREETS = ["residential", "unclassified", "living_street"];

const ofKind =
  (kinds: string[]): Filter =>
  (_, { props }) =>
    kinds.includes(String(props.kind));
const ofDetail =
  (details: string[]): Filter =>
  (_, { props }) =>
    details.includes(String(props.kind_detail));

const anyStreet = ofDetail([...FREEWAYS, ...MAIN_ROADS, "tertiary", ...RAMPS, ...SIDE_STREETS]);

export function isStreet(feature: Feature): boolean {
  return anyStreet(STREET_ZOOM, feature);
}

function fill(dataLayer: string, colour: string, filter?: Filter): PaintRule {
  return { dataLayer, filter, symbolizer: new PolygonSymbolizer({ fill: colour }) };
}

/** A road appears at `minzoom`, and widens until street level. */
function road(details: string[], name: Ink, minzoom: number, widths: [number, number]): PaintRule {
  const width = exp(1.4, [
    [minzoom, widths[0]],
    [STREET_ZOOM, widths[1]],
  ]);
  const symbolizer = new LineSymbolizer({
    color: ink(name),
    width,
    lineCap: "round",
    lineJoin: "round",
  });
  return { dataLayer: "roads", minzoom, filter: ofDetail(details), symbolizer };
}

export const PAINT_RULES: PaintRule[] = [
  fill("earth", ink("land")),
  fill("landuse", PARK, ofKind(PARKS)),
  fill("water", WATER, (_, { geomType }) => geomType === GeomType.Polygon),
  road(["runway"], "faint", 11, [2, 24]),
  road(["rail"], "faint", 13, [1, 1]),
  road(["service"], "faint", 16, [2, 2]),
  { ...road(SIDE_STREETS, "faint", 13, [0.8, 4]), maxzoom: 13 },
  road(SIDE_STREETS, "street", 14, [1.2, 4.5]),
  road(["tertiary"], "street", 11, [0.8, 8]),
  road(RAMPS, "mainRoad", 12, [0.6, 4]),
  road(MAIN_ROADS, "mainRoad", 9, [0.5, 8]),
  road(FREEWAYS, "freeway", 8, [1, 8]),
];

function textStyle(size: number, weight = 500): { font: string; fill: string; stroke: string } {
  return { font: `${weight} ${size}px ${FONT_FAMILY}`, fill: ink("text"), stroke: ink("land") };
}

function pointName(dataLayer: string, filter: Filter, size: number): LabelRule {
  const style = { ...textStyle(size, 700), width: 2, lineHeight: 1.3 };
  return { dataLayer, filter, symbolizer: new CenteredTextSymbolizer(style) };
}

function streetName(details: string[], minzoom: number, size: number): LabelRule {
  const symbolizer = streetLabels("name", textStyle(size));
  return { dataLayer: "roads", minzoom, filter: ofDetail(details), symbolizer };
}

/** Where labels collide, the earlier rule wins. */
export const LABEL_RULES: LabelRule[] = [
  { ...pointName("places", ofDetail(["city"]), 14), maxzoom: 14 },
  { ...pointName("places", ofDetail(["town"]), 11), minzoom: 9, maxzoom: 14 },
  {
    dataLayer: "roads",
    minzoom: 11,
    filter: ofDetail(FREEWAYS),
    symbolizer: streetLabels("ref", textStyle(10, 700)),
  },
  { ...pointName("places", ofDetail(["suburb", "village"]), 10), minzoom: 13, maxzoom: 15 },
  streetName([...FREEWAYS, ...MAIN_ROADS], 14, 10),
  streetName(["tertiary"], 15, 10),
  { ...pointName("pois", ofKind(LANDMARKS), 9), minzoom: STREET_ZOOM },
  streetName(SIDE_STREETS, STREET_ZOOM, 9),
];
