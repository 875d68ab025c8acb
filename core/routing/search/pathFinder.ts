import { Refusal } from "../../refusal";
import { heedsRisk, type Rules } from "../costs/rules";
import { Tariff } from "../costs/tariff";
import type { Leg } from "../leg";
import { openEstatesAtEnds, type Trip } from "../trip";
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

const POCKET_NODES = { street: 12, suburb: 500, town: 20_000 };
const U_TURN_CELLS = 8;

/** Finds one trip's cheapest path under each set of rules that it is asked about. */
export class PathFinder {
  readonly trip: Trip;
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
    trip.focus.startTrip(trip);
    this.network = this.networkOver(trip.focus.cellsAway);
  }

  find(rules: Rules): Leg[] | null {
    if (this.trip.input.isOutOfTime?.()) {
      throw new Refusal("timedOut", "Finding a route took too long. Please try again.");
    }
    // Safer and different paths are sought only under bans that are known to leave a way.
    const mayBeCutOff = heedsRisk(rules) && rules.lambda === 0 && rules.usedRoads === null;
    if (mayBeCutOff && this.isCutOff(rules, POCKET_NODES.street)) return null;
    const legs = this.search(rules) ?? this.searchWider(rules);
    // What seemed the only way may not be, once the streets around its obstacles are open.
    const isForced = legs && rules.caution === "lastResort" && rules.lambda === 0;
    return isForced && this.focusOnObstacles(legs) ? this.find(rules) : legs;
  }

  /** Opens the side streets around whatever lies on this path, and says whether that is news. */
  focusOnObstacles(legs: Leg[]): boolean {
    const { focus, zones, reports } = this.trip;
    const isNews = focus.addObstacles(zones.crossedBy(legs), reports.crossedBy(legs));
    if (isNews) this.network = this.networkOver(focus.cellsAway);
    return isNews;
  }

  tryEveryStreet(): void {
    this.network = this.networkOver(new Int8Array(this.trip.focus.cellsAway.length));
  }

  /** Tries U-turns and more streets, and at last every street. Those that it needed stay in focus. */
  private searchWider(rules: Rules): Leg[] | null {
    const { focus, graph } = this.trip;
    if (rules.caution === "none") openEstatesAtEnds(this.trip);
    if (this.isCutOff(rules, POCKET_NODES.suburb)) return null;
    this.triesUTurns = true;
    focus.addNeighbourhoods(this.trip);
    this.network = this.networkOver(focus.cellsAway);
    const nearby = this.search(rules);
    if (nearby || this.isCutOff(rules, POCKET_NODES.town)) return nearby;

    this.tryEveryStreet();
    const anywhere = this.search(rules);
    focus.addPath(graph, anywhere ?? []);
    this.network = this.networkOver(focus.cellsAway);
    return anywhere;
  }

  private search(rules: Rules): Leg[] | null {
    const riskTablesHold =
      this.tools.landmarks.fitLevels && heedsRisk(rules) && !rules.stayOnFreeways;
    const tariff = new Tariff(rules);
    const estimate = new Estimate(
      this.bounds,
      riskTablesHold ? rules.lambda : null,
      this.network.leastArrivalPrice(tariff),
    );
    return cheapestPath(this.network, tariff, estimate);
  }

  private isCutOff(rules: Rules, maxNodes: number): boolean {
    const tariff = new Tariff(rules);
    return isCutOff(this.trip, (leg) => this.network.allows(leg, tariff), maxNodes);
  }

  private networkOver(cellsAway: Int8Array): TripNetwork {
    const scope = { cellsAway, uTurnCells: this.triesUTurns ? U_TURN_CELLS : -1 };
    return new TripNetwork(this.trip, scope, this.tools.bans, this.tools.links);
  }
}
