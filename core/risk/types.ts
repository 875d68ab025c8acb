import type { Area } from "../geo/types";

export type RiskLevel = 1 | 2 | 3;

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
