import type { RoadGraph } from "../../graph/roadGraph";

export const NO_ARC = -1;

/** The cheapest known way to the end of each arc. Its arrays serve one search after another. */
export class Trail {
  readonly costs: Float64Array;
  private readonly previous: Int32Array;
  private readonly reached: Uint32Array;
  private reachedCount = 0;
  /** Marks each arc at whose end some turn may be banned. */
  private readonly restricted: Uint8Array;
  private readonly bansAfter = new Map<number, number[][]>();

  constructor({ arcHead, bannedTurns }: RoadGraph) {
    this.costs = new Float64Array(arcHead.length).fill(Infinity);
    this.previous = new Int32Array(arcHead.length);
    this.reached = new Uint32Array(arcHead.length);
    this.restricted = new Uint8Array(arcHead.length);
    for (const run of bannedTurns) {
      const from = run[run.length - 2];
      this.restricted[from] = 1;
      this.bansAfter.set(from, [...(this.bansAfter.get(from) ?? []), run]);
    }
  }

  clear(): void {
    const { costs, reached, reachedCount } = this;
    for (let i = 0; i < reachedCount; i++) costs[reached[i]] = Infinity;
    this.reachedCount = 0;
  }

  /** Records the way if it is the cheapest yet, and says whether it was. */
  improve(arc: number, previous: number, cost: number): boolean {
    const known = this.costs[arc];
    if (cost >= known) return false;
    if (known === Infinity) this.reached[this.reachedCount++] = arc;
    this.costs[arc] = cost;
    this.previous[arc] = previous;
    return true;
  }

  arcsTo(last: number): number[] {
    const arcs: number[] = [];
    for (let arc = last; arc !== NO_ARC; arc = this.previous[arc]) arcs.push(arc);
    return arcs.reverse();
  }

  isRestricted(from: number): boolean {
    return this.restricted[from] === 1;
  }

  /** Whether a turn restriction forbids `to`, given the way by which `from` was reached. */
  isBanned(from: number, to: number): boolean {
    if (!this.isRestricted(from)) return false;
    for (const run of this.bansAfter.get(from) ?? []) {
      if (run[run.length - 1] === to && this.cameAlong(run)) return true;
    }
    return false;
  }

  private cameAlong(run: number[]): boolean {
    for (let i = run.length - 2; i > 0; i--) {
      if (this.previous[run[i]] !== run[i - 1]) return false;
    }
    return true;
  }
}
