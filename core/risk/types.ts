import type { Area } from "../geo/types";
import type { Period } from "./period";

export type RiskLevel = 1 | 2 | 3;

/** Levels by precinct name. A precinct with no level is absent. */
export type RiskLevels = Partial<Record<string, RiskLevel>>;

export interface Precinct {
  name: string;
  shape: Area;
  areaKm2: number;
}

export interface CrimeFigures {
  period: Period;
  /** Contact and property crimes by precinct name. */
  crimes: Record<string, number>;
}

export interface RiskZone {
  id: string;
  polygon: Area;
  level: RiskLevel;
  source: "crime_stats";
  /** The police precinct's name. */
  stationArea: string;
  /** Contact and property crimes per km² over the period. */
  score: number;
  period: string;
  validFrom: string;
}
