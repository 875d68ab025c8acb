import { cheapestTree } from "../../graph/cheapestTree";
import { isMainClass } from "../../graph/format";
import type { RoadGraph } from "../../graph/roadGraph";
import { standingCosts } from "../costs/roadCosts";

export const LANDMARKS = 8;

/** The λ of each table of costs. The first ignores risk, so it holds whatever the levels are. */
export const TABLE_LAMBDAS = [null, 0, 150, 600];

const MAX_COST_S = 0xffff;

/** The cost between each landmark and each node in whole seconds: by table, node, then landmark. */
export function measureLandmarks(graph: RoadGraph, levels: number[]): Uint16Array {
  const nodeCount = graph.nodeCell.length;
  const stored = new Uint16Array(TABLE_LAMBDAS.length * nodeCount * LANDMARKS);
  const landmarks = chooseLandmarks(graph, eitherWay(standingCosts(graph, levels, null)));
  TABLE_LAMBDAS.forEach((lambda, table) => {
    const arcCosts = eitherWay(standingCosts(graph, levels, lambda));
    landmarks.forEach((landmark, i) => {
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

/** Each is the main-road node that lies farthest from those before it. */
function chooseLandmarks(graph: RoadGraph, arcCosts: Float64Array): number[] {
  const mainNodes = graph.arcHead.filter((_, arc) => isMainClass(graph.edgeClass[arc >> 1]));
  const landmarks: number[] = [];
  let away = cheapestTree(graph, 0, arcCosts).costs;
  while (landmarks.length < LANDMARKS) {
    const farthest = mainNodes.reduce((best, node) => (away[node] > away[best] ? node : best), 0);
    const { costs } = cheapestTree(graph, farthest, arcCosts);
    away = landmarks.length === 0 ? costs : away.map((cost, node) => Math.min(cost, costs[node]));
    landmarks.push(farthest);
  }
  return landmarks;
}
