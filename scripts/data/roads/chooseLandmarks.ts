import { TreeGrower } from "@/core/graph/cheapestTree";
import { mainArcCount, type RoadGraph } from "@/core/graph/roadGraph";
import {
  costsEitherWay,
  LANDMARKS,
  MAX_COST_S,
  TABLE_LAMBDAS,
} from "@/core/routing/search/landmarks";

const MAX_SAMPLE_NODES = 64;

/** The landmark nodes of each table. */
export function chooseLandmarks(graph: RoadGraph, levels: number[]): number[][] {
  return TABLE_LAMBDAS.map((lambda) => bestLandmarks(graph, costsEitherWay(graph, levels, lambda)));
}

/** From a sample of main-road nodes, takes in turn the one that most tightens the bounds among them. */
function bestLandmarks(graph: RoadGraph, arcCosts: Float64Array): number[] {
  const mainEdges = mainArcCount(graph) / 2;
  const mainCosts = arcCosts.slice().fill(Infinity, 2 * mainEdges);
  const count = Math.min(MAX_SAMPLE_NODES, 1 + Math.floor(Math.sqrt(mainEdges)));
  const nodes = Array.from(
    { length: count },
    (_, i) => graph.arcHead[2 * Math.floor((i * mainEdges) / count)],
  );
  const grower = new TreeGrower(graph);
  const between = nodes.map((from) => {
    const { costs } = grower.cheapestTree(from, mainCosts);
    return nodes.map((to) => Math.min(MAX_COST_S, costs[to]));
  });
  // For each node as a landmark, and each pair of other nodes: the bound as a share of the true cost.
  const shares = between.map((away, landmark) =>
    between.flatMap((row, a) =>
      row.map((cost, b) =>
        a === landmark || b === landmark ? 0 : Math.abs(away[a] - away[b]) / (cost + 1),
      ),
    ),
  );

  let best = shares[0].map(() => 0);
  return Array.from({ length: LANDMARKS }, () => {
    const totals = shares.map((own) =>
      own.reduce((sum, share, pair) => sum + Math.max(share, best[pair]), 0),
    );
    const winner = totals.indexOf(Math.max(...totals));
    best = best.map((share, pair) => Math.max(share, shares[winner][pair]));
    return nodes[winner];
  });
}
