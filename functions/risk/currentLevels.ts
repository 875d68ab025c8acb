import { levelsFrom } from "@/core/risk/levels";
import type { RiskLevels } from "@/core/risk/types";
import type { MetroData } from "../platform/metroData";
import { editionOf, figuresInForce, statisticsRef } from "./figures";

let latest: { edition: string; levels: RiskLevels } | undefined;

/** Reads one small document, and gives the same object for as long as the figures stay the same. */
export async function readRiskLevels(metro: MetroData): Promise<RiskLevels> {
  const figures = figuresInForce(await statisticsRef().get());
  const edition = editionOf(metro, figures);
  if (latest?.edition !== edition) {
    latest = { edition, levels: levelsFrom(metro.json("precincts"), figures) };
  }
  return latest.levels;
}
