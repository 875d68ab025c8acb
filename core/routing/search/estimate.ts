import type { Trip } from "../trip";
import { firstCostOf, LANDMARKS, TABLE_LAMBDAS } from "./landmarks";
import { NONE, type LinkTable } from "./linkTable";

// Stored costs were cut to whole seconds.
const ROUNDING_S = 1;

/** A cost that no way from a link's end to the destination can beat, which steers the search. */
export class Estimate {
  private readonly lower: TableBound;
  private readonly upper: TableBound;
  private readonly upperShare: number;
  private readonly arrivalS: number;

  /** A null λ uses only the table that ignores risk. */
  constructor(tables: TableBound[], lambda: number | null, arrivalS: number) {
    this.arrivalS = arrivalS;
    const [lower, upper, upperShare] = tablesAround(lambda);
    this.lower = tables[lower];
    this.upper = tables[upper];
    this.upperShare = upperShare;
  }

  /** A cost between two tables' λ is a blend of their costs, so the blend of their bounds holds. */
  from(link: number): number {
    const lower = this.lower.from(link);
    const more = this.upperShare === 0 ? 0 : this.upperShare * (this.upper.from(link) - lower);
    return lower + more + this.arrivalS;
  }
}

function tablesAround(lambda: number | null): [lower: number, upper: number, upperShare: number] {
  if (lambda === null) return [0, 0, 0];
  const lambdas = TABLE_LAMBDAS.map((tableLambda) => tableLambda ?? 0);
  const upper = lambdas.findIndex((tableLambda) => tableLambda > lambda);
  if (upper === -1) return [lambdas.length - 1, lambdas.length - 1, 0];
  return [upper - 1, upper, (lambda - lambdas[upper - 1]) / (lambdas[upper] - lambdas[upper - 1])];
}

/** Two places are at least as far apart as their costs to any landmark differ. */
export class TableBound {
  private readonly links: LinkTable;
  private readonly arcHead: Uint32Array;
  private readonly table: number;
  private readonly costs: Uint16Array;
  /** For each landmark, the range of its costs to the nodes that the destination is reached from. */
  private readonly least: number[] = [];
  private readonly most: number[] = [];

  constructor(
    { graph, destination }: Trip,
    links: LinkTable,
    landmarkCosts: Uint16Array,
    table: number,
  ) {
    this.links = links;
    this.arcHead = graph.arcHead;
    this.table = table;
    this.costs = landmarkCosts;
    for (let i = 0; i < LANDMARKS; i++) {
      const costs = destination.nodes.map((node) => landmarkCosts[firstCostOf(node, table) + i]);
      this.least.push(Math.min(...costs) - ROUNDING_S);
      this.most.push(Math.max(...costs) + ROUNDING_S);
    }
  }

  from(link: number): number {
    const { boundsS, lastArc } = this.links;
    const slot = link * TABLE_LAMBDAS.length + this.table;
    if (boundsS[slot] === NONE) boundsS[slot] = 1 + this.fromNode(this.arcHead[lastArc[link]]);
    return boundsS[slot] - 1;
  }

  private fromNode(node: number): number {
    const { costs, least, most } = this;
    const first = firstCostOf(node, this.table);
    let bound = 0;
    for (let i = 0; i < LANDMARKS; i++) {
      const cost = costs[first + i];
      if (least[i] - cost > bound) bound = least[i] - cost;
      if (cost - most[i] > bound) bound = cost - most[i];
    }
    return bound;
  }
}
