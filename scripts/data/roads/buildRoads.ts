import { GRAPH_FORMAT, type GraphTables } from "@/core/graph/format";
import type { RoadGraph } from "@/core/graph/roadGraph";
import { packArrays, packJson } from "@/core/packedArrays";
import type { Precinct, RiskLevels } from "@/core/risk/types";
import { levelsInOrder } from "@/core/routing/costs/risk";
import { measureLandmarks } from "@/core/routing/search/landmarks";
import type { OsmExtract } from "../osm";
import { chooseLandmarks } from "./chooseLandmarks";
import { keepConnected } from "./connectivity";
import { cutIntoEdges } from "./edges";
import { inStorageOrder, layOut } from "./layout";
import { cutAtPrecincts } from "./precinctCuts";
import { measureReach } from "./reach";
import { findBannedTurns } from "./restrictions";
import { findRuns } from "./runs";
import { numberStretches } from "./stretches";
import { closeTraps } from "./traps";

/** The road graph's file. It routes by any risk levels, and fastest by those given here. */
export function buildRoads(osm: OsmExtract, precincts: Precinct[], levels: RiskLevels): Uint8Array {
  const connected = keepConnected(cutIntoEdges(osm));
  if (connected.length === 0) throw new Error("The map has no connected roads in the metro.");
  const edges = inStorageOrder(cutAtPrecincts(connected, precincts));
  const { arrays, labels } = layOut(edges);

  const names = ["", ...precincts.map(({ name }) => name)];
  const landmarkLevels = levelsInOrder(names, levels);

  // The rest is found by travelling the graph, and each step needs only what is there before it.
  const graph = { ...arrays } as RoadGraph;
  graph.bannedTurns = findBannedTurns(graph, edges, osm.relations);
  closeTraps(graph);
  graph.arcReach = measureReach(graph, landmarkLevels);
  graph.arcStretch = numberStretches(graph);
  graph.landmarkNodes = chooseLandmarks(graph, landmarkLevels);
  graph.landmarkCosts = measureLandmarks(graph, landmarkLevels);

  const { bannedTurns, landmarkNodes } = graph;
  const tables: GraphTables = {
    labels,
    precincts: names,
    bannedTurns,
    landmarkNodes,
    landmarkLevels,
  };
  return packArrays(GRAPH_FORMAT, { ...graph, ...findRuns(graph), tables: packJson(tables) });
}
