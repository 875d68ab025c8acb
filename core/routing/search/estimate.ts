import { LANDMARKS, TABLE_LAMBDAS } from "./landmarks";

/** A node from which the destination is one last leg away. */
export interface Goal {
  node: number;
  cost: number;
}

const ROW = LANDMARKS;
// Stored costs were cut to whole seconds.
const ROUNDING_S = 1;

/** A cost that no way from a node to the destination can beat, which steers the search. */
export class Estimate {
  private readonly lower: TableBound;
  private readonly upper: TableBound;
  private readonly upperShare: number;

  /** A null λ uses only the table that ignores risk. */
  constructor(landmarkCosts: Uint16Array, goals: Goal[], lambda: number | null) {
    const [lower, upper, upperShare] = tablesAround(lambda);
    this.lower = new TableBound(landmarkCosts, lower, goals);
    this.upper = new TableBound(landmarkCosts, upper, goals);
    this.upperShare = upperShare;
  }

  /** A cost between two tables' λ is a blend of their costs, so the blend of their bounds holds. */
  from(node: number): number {
    const lower = this.lower.from(node);
    return this.upperShare === 0
      ? lower
      : lower + this.upperShare * (this.upper.from(node) - lower);
  }
}

function tablesAround(lambda: number | null): [lower: number, upper: number, upperShare: number] {
  if (lambda === null) return [0, 0, 0];
  const lambdas = TABLE_LAMBDAS.map((tableLambda) => tableLambda ?? 0);
  const upper = lambdas.findIndex((tableLambda) => tableLambda > lambda);
  if (upper === -1) return [lambdas.length - 1, lambdas.length - 1, 0];
  return [upper - 1, upper, (lambda - lambdas[upper - 1]) / (lambdas[upper] - lambdas[upper - 1])];
}

/** By the triangle inequality, two places are at least as far apart as their costs to a landmark differ. */
class TableBound {
  private readonly costs: Uint16Array;
  /** The destination's cost from each landmark, as seen from nodes nearer to it and farther from it. */
  private readonly fromNearer = new Int32Array(ROW);
  private readonly fromFarther = new Int32Array(ROW);

  constructor(landmarkCosts: Uint16Array, table: number, goals: Goal[]) {
    const size = landmarkCosts.length / TABLE_LAMBDAS.length;
    this.costs = landmarkCosts.subarray(table * size, (table + 1) * size);
    for (let i = 0; i < ROW; i++) {
      let least = Infinity;
      let most = -Infinity;
      for (const { node, cost } of goals) {
        least = Math.min(least, this.costs[node * ROW + i] + Math.floor(cost));
        most = Math.max(most, this.costs[node * ROW + i] - Math.floor(cost));
      }
      this.fromNearer[i] = least - ROUNDING_S;
      this.fromFarther[i] = most + ROUNDING_S;
    }
  }

  from(node: number): number {
    const { costs, fromNearer, fromFarther } = this;
    let bound = 0;
    for (let i = 0; i < ROW; i++) {
      const cost = costs[node * ROW + i];
      if (fromNearer[i] - cost > bound) bound = fromNearer[i] - cost;
      if (cost - fromFarther[i] > bound) bound = cost - fromFarther[i];
    }
    return bound;
  }
}
