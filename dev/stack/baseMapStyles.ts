import { FONTS } from "@/lib/theme";
import { layers, type Flavor } from "@protomaps/basemaps";
import type { Feature, Geometry } from "geojson";
import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from "maplibre-gl";
import { sampleSources } from "../sampleMetro";

// With no glyph server named, MapLibre draws labels in a font that the page has loaded.
const LABEL_FONT = { "text-font": [FONTS.medium] };

export function streetStyle(flavor: Flavor, tileUrl: string): StyleSpecification {
  const stock = layers("streets", flavor, { lang: "en" }) as LayerSpecification[];
  return {
    version: 8,
    sources: { streets: { type: "vector", tiles: [tileUrl], maxzoom: 15 } },
    layers: stock.map(withoutSprites),
  };
}

function withoutSprites(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== "symbol") return layer;
  const { "icon-image": _icon, ...layout } = layer.layout ?? {};
  const label = layer.id === "roads_shields" ? "{ref}" : "{name}";
  return { ...layer, layout: { ...layout, ...LABEL_FONT, "text-field": label } };
}

export function sampleStyle(flavor: Flavor): StyleSpecification {
  const { osm, coverage } = sampleSources();
  const roads = osm.ways.map(({ nodeIds, tags }) =>
    feature(
      { type: "LineString", coordinates: nodeIds.map((id) => osm.positions.get(id) ?? []) },
      tags,
    ),
  );
  const suburbs = osm.taggedNodes
    .filter(({ tags }) => tags.place)
    .map(({ at, tags }) => feature({ type: "Point", coordinates: at }, tags));
  const labelPaint = {
    "text-color": flavor.subplace_label,
    "text-halo-color": flavor.earth,
    "text-halo-width": 1.5,
  };
  const labelLayout = { ...LABEL_FONT, "text-field": "{name}", "text-size": 11 };

  return {
    version: 8,
    sources: {
      land: source([feature(coverage, {})]),
      roads: source(roads),
      suburbs: source(suburbs),
    },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": flavor.water } },
      { id: "land", type: "fill", source: "land", paint: { "fill-color": flavor.earth } },
      {
        id: "roads",
        type: "line",
        source: "roads",
        paint: {
          "line-color": flavor.highway,
          "line-width": [
            "interpolate",
            ["exponential", 1.6],
            ["zoom"],
            10,
            widths(0.5),
            17,
            widths(7),
          ],
        },
      },
      {
        id: "road-names",
        type: "symbol",
        source: "roads",
        minzoom: 12,
        layout: { ...labelLayout, "symbol-placement": "line" },
        paint: labelPaint,
      },
      {
        id: "suburb-names",
        type: "symbol",
        source: "suburbs",
        layout: labelLayout,
        paint: labelPaint,
      },
    ],
  };
}

function widths(street: number): ExpressionSpecification {
  return [
    "match",
    ["get", "highway"],
    "motorway",
    5 * street,
    ["primary", "secondary"],
    2.5 * street,
    street,
  ];
}

function feature(geometry: Geometry, properties: object): Feature {
  return { type: "Feature", geometry, properties };
}

function source(features: Feature[]): GeoJSONSourceSpecification {
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}
