import { openRoadGraph } from "../../graph/roadGraph";
import type { RiskLevels } from "../../risk/types";
import { levelsInOrder } from "../costs/risk";
import { createTripMaker } from "../trip";
import type { PlanInput } from "../types";
import { measureLandmarks } from "./landmarks";
import { LinkTable } from "./linkTable";
import { PathFinder, type SearchTools } from "./pathFinder";
import { TurnBans } from "./turnBans";

/** The open road graph, with the working memory that its searches share. */
export interface Engine {
  /** A finder is good only until the next one is made. */
  finderFor(input: PlanInput): PathFinder;
  tune(): void;
}

export function createEngine(roads: Uint8Array, levelsByName: RiskLevels): Engine {
  const graph = openRoadGraph(roads);
  const levels = levelsInOrder(graph.precincts, levelsByName);
  const makeTrip = createTripMaker(graph, levels);
  const fitLevels = levels.every((level, i) => level === graph.landmarkLevels[i]);
  const tools: SearchTools = {
    bans: new TurnBans(graph),
    links: new LinkTable(graph.arcHead.length),
    landmarks: { costs: graph.landmarkCosts, fitLevels },
  };
  return {
    finderFor: (input) => new PathFinder(makeTrip(input), tools),
    tune() {
      if (tools.landmarks.fitLevels) return;
      tools.landmarks = { costs: measureLandmarks(graph, levels), fitLevels: true };
    },
  };
}
