import Supercluster from "supercluster";
import { boundsContain } from "../geo/bounds";
import type { Bounds, LngLat } from "../geo/types";
import { positionOf } from "./filing";
import { REPORT_TYPES, type Report } from "./types";

const TILE_POINTS = 256;
const CLUSTER_RADIUS_POINTS = 48;
// Reports on the very same spot stay one pin at every zoom, or the lower could never be tapped.
const CLOSEST_ZOOM = 20;

const MARGIN_SHARE = 0.25;
const ZOOM_SLACK = 0.7;

/** The part of the map that has pins: the view and a margin, at a whole zoom level. */
export interface PinFrame {
  bounds: Bounds;
  zoom: number;
}

export interface Cluster {
  at: LngLat;
  /** One or more, the most serious first. */
  reports: Report[];
}

/** Keeps the earlier frame while it serves, so that a moving camera seldom redraws the pins. */
export function frameFor(
  view: { bounds: Bounds; width: number },
  earlier: PinFrame | null,
): PinFrame {
  const [west, south, east, north] = view.bounds;
  const exactZoom = Math.log2((360 * view.width) / (TILE_POINTS * (east - west)));
  const zoom = exactZoom > 0 ? Math.min(exactZoom, CLOSEST_ZOOM) : 0;
  const [lngMargin, latMargin] = [(east - west) * MARGIN_SHARE, (north - south) * MARGIN_SHARE];

  const stillServes =
    earlier !== null &&
    Math.abs(zoom - earlier.zoom) <= ZOOM_SLACK &&
    boundsContain(earlier.bounds, [west, south]) &&
    boundsContain(earlier.bounds, [east, north]);
  if (stillServes) return earlier;
  return {
    bounds: [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin],
    zoom: Math.round(zoom),
  };
}

export function clusterReports(reports: readonly Report[], { bounds, zoom }: PinFrame): Cluster[] {
  const index = new Supercluster<{ report: Report }>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
  });
  index.load(
    reports
      .filter((report) => boundsContain(bounds, positionOf(report)))
      .map((report) => ({
        type: "Feature",
        properties: { report },
        geometry: { type: "Point", coordinates: positionOf(report) },
      })),
  );
  return index.getClusters(bounds, zoom).map(({ properties, geometry }) => {
    const members =
      "cluster_id" in properties
        ? index.getLeaves(properties.cluster_id, Infinity)
        : [{ properties }];
    const [lng, lat] = geometry.coordinates;
    return {
      at: [lng, lat],
      reports: members.map((member) => member.properties.report).sort(mostSeriousFirst),
    };
  });
}

function mostSeriousFirst(a: Report, b: Report): number {
  return REPORT_TYPES.indexOf(a.type) - REPORT_TYPES.indexOf(b.type) || b.createdAt - a.createdAt;
}
