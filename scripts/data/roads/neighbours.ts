const END = -1;

/** Which nodes lead to which, as a chain of links for each node. */
export class Neighbours {
  private readonly lastLink: Int32Array;
  private readonly linkBefore: number[] = [];
  private readonly linkTo: number[] = [];
  /** The latest walk to have reached each node. */
  private readonly reachedBy: Uint32Array;
  private walk = 0;

  constructor(nodeCount: number) {
    this.lastLink = new Int32Array(nodeCount).fill(END);
    this.reachedBy = new Uint32Array(nodeCount);
  }

  join(from: number, to: number): void {
    this.linkBefore.push(this.lastLink[from]);
    this.lastLink[from] = this.linkTo.push(to) - 1;
  }

  reachedFrom(seed: number): number[] {
    const reached = [seed];
    this.reachedBy[seed] = ++this.walk;
    for (const node of reached) {
      for (let link = this.lastLink[node]; link !== END; link = this.linkBefore[link]) {
        const next = this.linkTo[link];
        if (this.wasReached(next)) continue;
        this.reachedBy[next] = this.walk;
        reached.push(next);
      }
    }
    return reached;
  }

  /** Whether the latest `reachedFrom` listed the node. */
  wasReached(node: number): boolean {
    return this.reachedBy[node] === this.walk;
  }
}
