import { PUBLISHED_FIGURES } from "./publishedFigures";
import type { CrimeFigures, Precinct, RiskLevel, RiskLevels } from "./types";

/** Highest first. */
export const LEVELS: RiskLevel[] = [3, 2, 1];

/** The percentile of the metro's scores that a precinct must be above. */
export const LEVEL_PERCENTILES: Record<RiskLevel, number> = { 1: 60, 2: 80, 3: 93 };

export interface Rating {
  precinct: Precinct;
  crimes: number;
  /** Crimes per km². */
  score: number;
  level: RiskLevel | null;
}

export function ratePrecincts(precincts: Precinct[], { crimes }: CrimeFigures): Rating[] {
  const scoreOf = ({ name, areaKm2 }: Precinct): number => crimes[name] / areaKm2;
  const scores = precincts.map(scoreOf).sort((a, b) => a - b);
  return precincts.map((precinct) => {
    const score = scoreOf(precinct);
    return { precinct, crimes: crimes[precinct.name], score, level: levelOf(score, scores) };
  });
}

export function levelsFrom(precincts: Precinct[], figures: CrimeFigures): RiskLevels {
  return Object.fromEntries(
    ratePrecincts(precincts, figures).flatMap(({ precinct, level }) =>
      level ? [[precinct.name, level]] : [],
    ),
  );
}

export function publishedLevels(precincts: Precinct[]): RiskLevels {
  return levelsFrom(precincts, PUBLISHED_FIGURES);
}

function levelOf(score: number, sortedScores: number[]): RiskLevel | null {
  return LEVELS.find((level) => score > scoreAt(sortedScores, LEVEL_PERCENTILES[level])) ?? null;
}

function scoreAt(sortedScores: number[], percent: number): number {
  const rank = ((sortedScores.length - 1) * percent) / 100;
  const below = sortedScores[Math.floor(rank)];
  const above = sortedScores[Math.ceil(rank)];
  return below + (above - below) * (rank % 1);
}
