import { Tallies } from "../costs/tallies";
import { TABLE_LAMBDAS } from "./landmarks";

/** Links and turns are numbered from 1, so that a zero in any column means "none" or "not yet". */
export const NONE = 0;

const FIRST_CAPACITY = 1 << 15;

/**
 * A link is the road from one place where a trip has a choice to the next. A plan makes thousands,
 * so they are rows in columns that every trip reuses, which spares the garbage collector.
 */
class LinkColumns extends Tallies {
  firstArc: Uint32Array;
  lastArc: Uint32Array;
  lengthM: Float32Array;

  /** Each link's ways on are the turns from `firstTurn` up to, but not including, `endOfTurns`. */
  firstTurn: Uint32Array;
  endOfTurns: Uint32Array;
  turnTo: Uint32Array;
  turnEffortS: Float32Array;

  /** One more than the price of the driver's zones on the link. */
  zonesS: Float32Array;
  /** One more than the landmarks' bound on the cost that remains, for each of their tables. */
  boundsS: Uint16Array;

  // What the latest search to reach the link found.
  search: Uint16Array;
  price: Float32Array;
  cost: Float64Array;
  previous: Uint32Array;

  constructor(capacity: number) {
    super(capacity);
    this.firstArc = new Uint32Array(capacity);
    this.lastArc = new Uint32Array(capacity);
    this.lengthM = new Float32Array(capacity);
    this.firstTurn = new Uint32Array(capacity);
    this.endOfTurns = new Uint32Array(capacity);
    this.turnTo = new Uint32Array(capacity);
    this.turnEffortS = new Float32Array(capacity);
    this.zonesS = new Float32Array(capacity);
    this.boundsS = new Uint16Array(capacity * TABLE_LAMBDAS.length);
    this.search = new Uint16Array(capacity);
    this.price = new Float32Array(capacity);
    this.cost = new Float64Array(capacity);
    this.previous = new Uint32Array(capacity);
  }
}

export class LinkTable extends LinkColumns {
  /** The link that starts with each arc. */
  readonly byArc: Uint32Array;
  linkCount = 1;
  turnCount = 1;
  searchCount = 0;

  constructor(arcCount: number) {
    super(FIRST_CAPACITY);
    this.byArc = new Uint32Array(arcCount);
  }

  addLink(firstArc: number): number {
    if (this.linkCount === this.firstArc.length) this.grow();
    const link = this.linkCount++;
    this.firstArc[link] = firstArc;
    this.lastArc[link] = firstArc;
    return link;
  }

  addTurn(to: number, effortS: number): void {
    if (this.turnCount === this.turnTo.length) this.grow();
    this.turnTo[this.turnCount] = to;
    this.turnEffortS[this.turnCount++] = effortS;
  }

  clear(): void {
    for (let link = 1; link < this.linkCount; link++) this.byArc[this.firstArc[link]] = NONE;
    const usedShare = this.linkCount / this.firstArc.length;
    for (const name of COLUMNS) this[name].fill(0, 0, usedShare * this[name].length);
    this.linkCount = 1;
    this.turnCount = 1;
    this.searchCount = 0;
  }

  private grow(): void {
    const larger = new LinkColumns(2 * this.firstArc.length);
    for (const name of COLUMNS) larger[name].set(this[name]);
    Object.assign(this, larger);
  }
}

const COLUMNS = Object.keys(new LinkColumns(0)) as (keyof LinkColumns)[];
