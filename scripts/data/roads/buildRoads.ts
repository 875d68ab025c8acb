import { GRAPH_FORMAT, type GraphArrays, type GraphTables } from "@/core/graph/format";
import { openRoadGraph } from "@/core/graph/roadGraph";
import { packArrays, packJson } from "@/core/packedArrays";
import type { Precinct, RiskLevels } from "@/core/risk/types";
import { levelsInOrder } from "@/core/routing/costs/risk";
import { measureLandmarks } from "@/core/routing/search/landmarks";
import type { OsmExtract } from "../osm";
import { keepConnected } from "./connectivity";
import { cutIntoEdges } from "./edges";
import { inStorageOrder, layOut } from "./layout";
import { cutAtPrecincts } from "./precinctCuts";
import { measureReach } from "./reach";
import { findBannedTurns } from "./restrictions";
import { numberStretches } from "./stretches";

/** The road graph's file. It routes by any risk levels, and fastest by those given here. */
export function buildRoads(osm: OsmExtract, precincts: Precinct[], levels: RiskLevels): Uint8Array {
  const connected = keepConnected(cutIntoEdges(osm));
  if (connected.length === 0) throw new Error("The map has no connected roads in the metro.");
  const edges = inStorageOrder(cutAtPrecincts(connected, precincts));
  const { arrays, labels } = layOut(edges);

  const names = ["", ...precincts.map(({ name }) => name)];
  const landmarkLevels = levelsInOrder(names, levels);
  const tables: GraphTables = { labels, precincts: names, landmarkLevels, bannedTurns: [] };
  const bare: GraphArrays = {
    ...arrays,
    arcReach: new Int8Array(),
    arcStretch: new Uint16Array(),
    landmarkCosts: new Uint16Array(),
    tables: packJson(tables),
  };

  // The rest is found by travelling the bare graph.
  const graph = openRoadGraph(packArrays(GRAPH_FORMAT, bare));
  return packArrays(GRAPH_FORMAT, {
    ...arrays,
    arcReach: measureReach(graph, landmarkLevels),
    arcStretch: numberStretches(graph),
    landmarkCosts: measureLandmarks(graph, landmarkLevels),
    tables: packJson({ ...tables, bannedTurns: findBannedTurns(graph, edges, osm.relations) }),
  });
}
