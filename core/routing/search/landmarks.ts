import { cheapestTree } from "../../graph/cheapestTree";
import { mainArcCount, type RoadGraph } from "../../graph/roadGraph";
import { standingCosts } from "../costs/standingCosts";

export const LANDMARKS = 6;

/** The λ of each table of costs. The first ignores risk, so it holds whatever the levels are. */
export const TABLE_LAMBDAS = [null, 0, 300, 1500];

export interface Landmarks {
  costs: Uint16Array;
  /** False when they were measured at other risk levels, so that only the first table holds. */
  fitLevels: boolean;
}

const MAX_COST_S = 0xffff;
const MAX_SAMPLE_NODES = 96;

/** The cost between each landmark and each node in whole seconds: by table, node, then landmark. */
export function measureLandmarks(graph: RoadGraph, levels: number[]): Uint16Array {
  const nodeCount = graph.nodeCell.length;
  const stored = new Uint16Array(TABLE_LAMBDAS.length * nodeCount * LANDMARKS);
  TABLE_LAMBDAS.forEach((lambda, table) => {
    const arcCosts = eitherWay(standingCosts(graph, levels, lambda));
    chooseLandmarks(graph, arcCosts).forEach((landmark, i) => {
      cheapestTree(graph, landmark, arcCosts).costs.forEach((costS, node) => {
        stored[(table * nodeCount + node) * LANDMARKS + i] = Math.min(MAX_COST_S, costS);
      });
    });
  });
  return stored;
}

/** Ignoring one-ways makes the cost to a landmark the cost from it, which halves the tables. */
function eitherWay(arcCosts: Float64Array): Float64Array {
  return arcCosts.map((cost, arc) => Math.min(cost, arcCosts[arc ^ 1]));
}

/** From a sample of main-road nodes, takes in turn the one that most tightens the bounds among them. */
function chooseLandmarks(graph: RoadGraph, arcCosts: Float64Array): number[] {
  const mainEdges = mainArcCount(graph) / 2;
  const mainCosts = arcCosts.slice().fill(Infinity, 2 * mainEdges);
  const count = Math.min(MAX_SAMPLE_NODES, 1 + Math.floor(Math.sqrt(mainEdges)));
  const nodes = Array.from(
    { length: count },
    (_, i) => graph.arcHead[2 * Math.floor((i * mainEdges) / count)],
  );
  const between = nodes.map((from) => {
    const { costs } = cheapestTree(graph, from, mainCosts);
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
