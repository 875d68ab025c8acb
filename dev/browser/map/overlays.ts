import type { MapArea, MapLine } from "@/providers/map";
import type { Feature } from "geojson";
import type { GeoJSONSource, Map as LibreMap } from "maplibre-gl";

export const LOWEST_OVERLAY = "area-fills";

export function addOverlayLayers(map: LibreMap): void {
  for (const source of ["areas", "lines"]) {
    map.addSource(source, { type: "geojson", data: { type: "FeatureCollection", features: [] } });
  }
  map.addLayer({
    id: LOWEST_OVERLAY,
    type: "fill",
    source: "areas",
    paint: { "fill-color": ["get", "fill"] },
  });
  for (const source of ["areas", "lines"]) {
    map.addLayer({
      id: `${source}-strokes`,
      type: "line",
      source,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": ["get", "color"], "line-width": ["get", "width"] },
    });
  }
}

export function drawAreas(map: LibreMap, areas: MapArea[] = []): void {
  const features = areas.map(({ rings, fill, stroke, strokeWidth }): Feature => ({
    type: "Feature",
    geometry: { type: "Polygon", coordinates: rings.map((ring) => [...ring, ring[0]]) },
    properties: { fill, color: stroke, width: strokeWidth },
  }));
  draw(map, "areas", features);
}

export function drawLines(map: LibreMap, lines: MapLine[] = []): void {
  const features = lines.map(({ points, ...properties }): Feature => ({
    type: "Feature",
    geometry: { type: "LineString", coordinates: points },
    properties,
  }));
  draw(map, "lines", features);
}

function draw(map: LibreMap, source: string, features: Feature[]): void {
  map.getSource<GeoJSONSource>(source)?.setData({ type: "FeatureCollection", features });
}
