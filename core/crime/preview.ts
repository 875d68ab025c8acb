import { levelsFrom, ratePrecincts } from "../risk/levels";
import { describePeriod } from "../risk/period";
import type { CrimeFigures, Precinct, RiskLevel } from "../risk/types";
import { listOf } from "../wording";
import type { CrimeFile } from "./readCrimeFile";
import { describeYear, MOST_NAMED } from "./wording";

/** Real totals move far less than this from year to year. */
const SUSPICIOUS_FACTOR = 2;

export interface PrecinctPreview {
  name: string;
  crimes: number;
  level: RiskLevel | null;
  currentLevel: RiskLevel | null;
}

export interface ImportPreview {
  period: string;
  stationsMatched: number;
  /** The most crimes per km² first. */
  precincts: PrecinctPreview[];
  /** What to weigh before confirming. */
  cautions: string[];
}

export function previewImport(
  file: CrimeFile,
  current: CrimeFigures,
  precincts: Precinct[],
): ImportPreview {
  const currentLevels = levelsFrom(precincts, current);
  return {
    period: describeYear(file.figures.period),
    stationsMatched: file.stationsMatched,
    precincts: ratePrecincts(precincts, file.figures)
      .sort((a, b) => b.score - a.score)
      .map(({ precinct: { name }, crimes, level }) => ({
        name,
        crimes,
        level,
        currentLevel: currentLevels[name] ?? null,
      })),
    cautions: [...compare(file.figures, current), ...file.cautions],
  };
}

export function levelChanges({ precincts }: ImportPreview): PrecinctPreview[] {
  return precincts.filter(({ level, currentLevel }) => level !== currentLevel);
}

function compare(next: CrimeFigures, current: CrimeFigures): string[] {
  const cautions: string[] = [];
  if (next.period.last < current.period.last) {
    const inUse = describePeriod(current.period);
    cautions.push(`These figures are older than those in use, which cover ${inUse}.`);
  }
  const jumps = Object.keys(next.crimes).filter((name) => {
    const factor = next.crimes[name] / current.crimes[name];
    return factor > SUSPICIOUS_FACTOR || factor < 1 / SUSPICIOUS_FACTOR;
  });
  if (jumps.length > 0) {
    cautions.push(`Check ${listOf(jumps, MOST_NAMED)}: the total has more than halved or doubled.`);
  }
  return cautions;
}
