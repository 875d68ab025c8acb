import { Refusal } from "../../refusal";
import type { Rules } from "../costs/rules";
import type { Leg } from "../leg";
import type { Trip } from "../trip";
import { cheapestPath } from "./aStar";
import { isCutOff } from "./cutOff";
import { Estimate, TableBound } from "./estimate";
import { TABLE_LAMBDAS, type Landmarks } from "./landmarks";
import type { LinkTable } from "./linkTable";
import { TripNetwork } from "./tripNetwork";
import type { TurnBans } from "./turnBans";

/** What every trip's searches share. */
export interface SearchTools {
  bans: TurnBans;
  links: LinkTable;
  landmarks: Landmarks;
}

const SMALL_POCKET_NODES = 12;
const LARGER_POCKET_NODES = [300, 3000, 30_000];
const U_TURN_CELLS = 8;

/** Finds one trip's cheapest path under each set of rules that it is asked about. */
export class PathFinder {
  private readonly trip: Trip;
  private readonly tools: SearchTools;
  private readonly bounds: TableBound[];
  private triesUTurns: boolean;
  private network: TripNetwork;

  constructor(trip: Trip, tools: SearchTools) {
    this.trip = trip;
    this.tools = tools;
    this.bounds = TABLE_LAMBDAS.map(
      (_, table) => new TableBound(trip, tools.links, tools.landmarks.costs, table),
    );
    this.triesUTurns = trip.input.headingDeg !== undefined;
    this.network = this.networkOver(trip.focus.cellsAway);
  }

  find(rules: Rules): Leg[] | null {
    if (this.trip.input.isOutOfTime?.()) {
      throw new Refusal("timedOut", "Finding a route took too long. Please try again.");
    }
    // Safer and different paths are sought only under bans that are known to leave a way.
    const mayBeCutOff = rules.caution !== "none" && rules.lambda === 0 && rules.usedArcs === null;
    if (mayBeCutOff && this.isCutOff(rules, SMALL_POCKET_NODES)) return null;
    const legs = this.search(rules);
    if (legs || LARGER_POCKET_NODES.some((maxNodes) => this.isCutOff(rules, maxNodes))) return legs;
    return this.searchEverywhere(rules);
  }

  /** Opens the side streets around whatever blocks this path, for the searches to come. */
  focusOnObstacles(legs: Leg[]): void {
    const { focus, zones, reports } = this.trip;
    if (focus.addObstacles(zones.crossedBy(legs), reports.crossedBy(legs)))
      this.network = this.networkOver(focus.cellsAway);
  }

  /** Tries every street and U-turn, and keeps those that it needed in focus. */
  private searchEverywhere(rules: Rules): Leg[] | null {
    const { focus, graph } = this.trip;
    this.triesUTurns = true;
    this.network = this.networkOver(new Int8Array(focus.cellsAway.length));
    const legs = this.search(rules);
    focus.addPath(graph, legs ?? []);
    this.network = this.networkOver(focus.cellsAway);
    return legs;
  }

  private search(rules: Rules): Leg[] | null {
    const riskTablesHold =
      this.tools.landmarks.fitLevels && rules.caution !== "none" && !rules.stayOnFreeways;
    const estimate = new Estimate(this.bounds, riskTablesHold ? rules.lambda : null);
    return cheapestPath(this.network, rules, estimate);
  }

  private isCutOff(rules: Rules, maxNodes: number): boolean {
    return isCutOff(this.trip, (leg) => this.network.allows(leg, rules), maxNodes);
  }

  private networkOver(cellsAway: Int8Array): TripNetwork {
    const scope = { cellsAway, uTurnCells: this.triesUTurns ? U_TURN_CELLS : -1 };
    return new TripNetwork(this.trip, scope, this.tools.bans, this.tools.links);
  }
}
