import { distanceM } from "../geo/measure";
import { spotsNear } from "../graph/nearby";
import type { RoadGraph } from "../graph/roadGraph";
import { Refusal } from "../refusal";
import type { RoadReport } from "../reports/types";
import { TravelTimes } from "./costs/travelTimes";
import { findClosuresAtEnds, type ClosuresAtEnds } from "./obstacles/closures";
import { areasOf, type ReportArea } from "./obstacles/reportAreas";
import { ShapeLayer } from "./obstacles/shapeLayer";
import { Focus } from "./search/focus";
import { snapDestination, snapOrigin, type Destination, type Origin } from "./snap";
import type { PlanInput, ZoneToAvoid } from "./types";

/** One request, placed on the road graph. */
export interface Trip {
  input: PlanInput;
  graph: RoadGraph;
  /** By the graph's precinct numbers. */
  levels: number[];
  times: TravelTimes;
  origin: Origin;
  destination: Destination;
  /** The estates that hold its ends, whose private roads it may use. */
  estates: number[];
  zones: ShapeLayer<ZoneToAvoid>;
  reports: ShapeLayer<ReportArea>;
  closuresAtEnds: ClosuresAtEnds;
  focus: Focus;
}

const SAME_PLACE_M = 5;
const BESIDE_END_M = 200;

/** Trips share their large working arrays, so each is good only until the next is made. */
export function createTripMaker(graph: RoadGraph, levels: number[]): (input: PlanInput) => Trip {
  const zones = new ShapeLayer<ZoneToAvoid>(graph);
  const reports = new ShapeLayer<ReportArea>(graph);
  const focus = new Focus();
  let knownReports: readonly RoadReport[] = [];

  return (input) => {
    const origin = snapOrigin(graph, input.from, input.headingDeg);
    const destination = snapDestination(graph, input.to);
    if (
      Math.min(distanceM(input.from, input.to), distanceM(origin.at, destination.at)) < SAME_PLACE_M
    ) {
      throw new Refusal("noRoute", "You're already there");
    }

    zones.replace(input.avoidZones);
    if (!haveSameItems(knownReports, input.reports)) {
      knownReports = [...input.reports];
      reports.replace(knownReports.flatMap(areasOf));
      focus.setReports(reports.items);
    }

    const endLegs = [...origin.legs, ...destination.legs];

    return {
      input,
      graph,
      levels,
      times: new TravelTimes(graph, input.traffic),
      origin,
      destination,
      estates: endLegs.map(({ arc }) => graph.edgeEstate[arc >> 1]),
      zones,
      reports,
      closuresAtEnds: findClosuresAtEnds(graph, reports, [origin.at, destination.at]),
      focus,
    };
  };
}

/** A turn restriction can leave a car park as the only way out of a public lane. */
export function openEstatesAtEnds({ graph, origin, destination, estates }: Trip): void {
  const spots = [origin, destination].flatMap(({ at }) => spotsNear(graph, at, BESIDE_END_M));
  estates.push(...new Set(spots.map(({ arc }) => graph.edgeEstate[arc >> 1])));
}

export function levelOf({ graph, levels }: Trip, arc: number): number {
  return levels[graph.edgePrecinct[arc >> 1]];
}

function haveSameItems<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  return a.length === b.length && a.every((item, i) => item === b[i]);
}
