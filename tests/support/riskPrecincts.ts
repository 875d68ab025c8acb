import { PRECINCT_NAMES } from "@/core/crime/stations";
import type { Area } from "@/core/geo/types";
import type { Precinct, RiskZone } from "@/core/risk/types";

const SIDE_DEG = 0.01;

/** About a square kilometre; each position lies east of the one before. */
export function squareAt(position: number): Area {
  const [west, south] = [18.3 + position * SIDE_DEG, -34];
  const [east, north] = [west + SIDE_DEG, south + SIDE_DEG];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Polygon", coordinates: [ring] };
}

/** Every precinct at one size, so that they rank by their totals alone. */
export function equalPrecincts(): Precinct[] {
  return PRECINCT_NAMES.map((name, position) => ({ name, shape: squareAt(position), areaKm2: 1 }));
}

export function riskZone(changes: Partial<RiskZone> = {}): RiskZone {
  return {
    id: "langa",
    polygon: squareAt(0),
    level: 3,
    source: "crime_stats",
    stationArea: "Langa",
    score: 486.1,
    period: "July 2025 to June 2026",
    validFrom: "2026-07-01",
    ...changes,
  };
}
