import { publishedLevels } from "@/core/risk/levels";
import type { Precinct } from "@/core/risk/types";
import { createPlanner, type PlannerData } from "@/core/routing/planner";
import type { Planner } from "@/core/routing/types";
import { openMetroData } from "@/functions/platform/metroData";
import { METRO_FOLDER } from "./paths";

/** A planner over the built metro, with the published risk levels. */
export function openPlanner(): Planner {
  return createPlanner(readPlannerData(METRO_FOLDER));
}

export function readPlannerData(folder: string): PlannerData {
  const metro = openMetroData(folder);
  return {
    roads: metro.bytes("roads"),
    coverage: metro.manifest().coverage,
    levels: publishedLevels(metro.json<Precinct[]>("precincts")),
  };
}
