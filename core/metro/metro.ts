import type { Bounds, LngLat } from "../geo/types";

/** All that is particular to one city. Its coverage outline is built from `sources.boundary`. */
export interface Metro {
  id: string;
  name: string;
  centre: LngLat;
  /** Wider than the boundary, since some trips within the metro leave it. */
  bounds: Bounds;
  utcOffsetHours: number;
  drivingSide: "left" | "right";
  language: string;
  sources: Record<"roads" | "boundary" | "precincts" | "basemap", string>;
  credits: Record<"map" | "crime" | "precincts", string>;
}

export const METRO: Metro = {
  id: "cape-town",
  name: "Cape Town",
  centre: [18.52, -33.96],
  bounds: [18.28, -34.38, 19.05, -33.44],
  utcOffsetHours: 2,
  drivingSide: "left",
  language: "en-ZA",
  sources: {
    roads: "https://download.geofabrik.de/africa/south-africa-latest.osm.pbf",
    boundary:
      "https://nominatim.openstreetmap.org/lookup?osm_ids=R79604&format=geojson&polygon_geojson=1",
    precincts:
      "https://gis.westerncape.gov.za/server2/rest/services/SpatialDataWarehouse/SAPS_PoliceStations/MapServer/3/query?where=1%3D1&outFields=COMPNT_NM&outSR=4326&f=geojson",
    basemap: "https://data.source.coop/protomaps/openstreetmap/v4.pmtiles",
  },
  credits: {
    map: "© OpenStreetMap contributors",
    crime: "South African Police Service",
    precincts: "SAPS, via the Western Cape Government",
  },
};
