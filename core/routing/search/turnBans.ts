import type { RoadGraph } from "../../graph/roadGraph";

/** The graph's turn restrictions, by the arc that each begins with. */
export class TurnBans {
  private readonly restricted: Uint8Array;
  private readonly after = new Map<number, number[][]>();

  constructor({ arcHead, bannedTurns }: RoadGraph) {
    this.restricted = new Uint8Array(arcHead.length);
    for (const arcs of bannedTurns) {
      this.after.set(arcs[0], [...(this.after.get(arcs[0]) ?? []), arcs.slice(1)]);
      for (const arc of arcs.slice(0, -1)) this.restricted[arc] = 1;
    }
  }

  /** Whether a restriction has anything to say at the end of this arc. */
  applyAfter(arc: number): boolean {
    return this.restricted[arc] === 1;
  }

  /** What is left of each restriction that a turn keeps to. One with nothing left forbids the turn. */
  leftAfterTurn(begun: number[][] | undefined, from: number, to: number): number[][] {
    const beginning = this.after.get(from) ?? [];
    const left: number[][] = [];
    for (const arcs of begun ? beginning.concat(begun) : beginning) {
      if (arcs[0] === to) left.push(arcs.slice(1));
    }
    return left;
  }
}
