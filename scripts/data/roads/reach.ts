import { columnAndRow, FAR_CELLS } from "@/core/graph/cells";
import { TreeGrower, type Tree } from "@/core/graph/cheapestTree";
import { ROAD_CLASS } from "@/core/graph/format";
import { isDrivable, type RoadGraph } from "@/core/graph/roadGraph";
import { standingCosts } from "@/core/routing/costs/standingCosts";
import { END_RADIUS_CELLS } from "@/core/routing/search/focus";
import { TABLE_LAMBDAS } from "@/core/routing/search/landmarks";

const SAMPLES = 32;

// Added to what the samples show. Larger roads are through roads whatever they show.
const MARGIN_CELLS = {
  [ROAD_CLASS.tertiary]: 5,
  [ROAD_CLASS.unclassified]: 2,
  [ROAD_CLASS.residential]: 1,
  [ROAD_CLASS.service]: 0,
};
// Trees know nothing of whose estate is whose, so this keeps them from cutting through.
const ESTATE_FACTOR = 5;

/**
 * Finds how far from a trip's ends each street still carries cheapest routes, by growing trees of
 * such routes to and from roots all over the metro.
 */
export function measureReach(graph: RoadGraph, levels: number[]): Int8Array {
  const cells = [0, 1].map((axis) =>
    Int16Array.from(graph.nodeCell, (cell) => columnAndRow(cell)[axis]),
  );
  const reach = new Int16Array(graph.arcHead.length);
  const grower = new TreeGrower(graph);
  TABLE_LAMBDAS.forEach((lambda, turn) => {
    const outward = standingCosts(graph, levels, lambda).map(
      (cost, arc) => cost * (graph.edgeEstate[arc >> 1] ? ESTATE_FACTOR : 1),
    );
    const inward = outward.map((_, arc) => outward[arc ^ 1]);
    for (let sample = turn; sample < SAMPLES; sample += TABLE_LAMBDAS.length) {
      const root = Math.floor(((sample + 0.5) * graph.nodeCell.length) / SAMPLES);
      raiseReach(graph, grower.cheapestTree(root, outward), cells, reach, 0);
      raiseReach(graph, grower.cheapestTree(root, inward), cells, reach, 1);
    }
  });
  return Int8Array.from(reach, (seen, arc) => {
    if (!isDrivable(graph, arc)) return -1;
    const reachCells = seen + (MARGIN_CELLS[graph.edgeClass[arc >> 1]] ?? FAR_CELLS);
    return reachCells > END_RADIUS_CELLS ? FAR_CELLS : reachCells;
  });
}

/** An arc's reach in one tree is its distance to the root or to its farthest leaf, whichever is less. */
function raiseReach(
  graph: RoadGraph,
  tree: Tree,
  [x, y]: Int16Array[],
  reach: Int16Array,
  flip: 0 | 1,
): void {
  const [root] = tree.order;
  // The box around all that lies beyond each node.
  const [west, east, south, north] = [x.slice(), x.slice(), y.slice(), y.slice()];
  for (let i = tree.order.length - 1; i > 0; i--) {
    const node = tree.order[i];
    const parent = graph.arcHead[tree.arcInto[node] ^ 1];
    const driven = tree.arcInto[node] ^ flip;
    const tail = graph.arcHead[driven ^ 1];
    const toLeaf = Math.max(
      x[tail] - west[node],
      east[node] - x[tail],
      y[tail] - south[node],
      north[node] - y[tail],
    );
    const toRoot = Math.max(Math.abs(x[tail] - x[root]), Math.abs(y[tail] - y[root]));
    reach[driven] = Math.max(reach[driven], Math.min(toLeaf, toRoot));
    west[parent] = Math.min(west[parent], west[node]);
    east[parent] = Math.max(east[parent], east[node]);
    south[parent] = Math.min(south[parent], south[node]);
    north[parent] = Math.max(north[parent], north[node]);
  }
}
