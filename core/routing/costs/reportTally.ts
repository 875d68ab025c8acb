import { lengthOf, type Leg } from "../leg";
import { passesClosure } from "../obstacles/closures";
import type { Trip } from "../trip";
import type { Tallies } from "./tallies";

// More than any detour in the metro, so a buffer is entered only where there is no other way.
const BUFFER_ENTRY_S = 100_000;
// From inside a report's buffer, this finds the shortest way out.
const BUFFER_S_PER_M = 20;
const NEAR_INCIDENT_S_PER_M = 0.6;
const HAZARD_IN_POTHOLES = 0.25;

export function tallyReports(trip: Trip, tallies: Tallies, row: number, leg: Leg): void {
  for (const overlap of trip.reports.along(leg)) {
    const insideM = lengthOf(overlap);
    // A report may cover several arcs in a row. Only the one that drives into it pays flat costs.
    const entries = overlap.fromM > leg.fromM ? 1 : 0;
    const bufferS = entries * BUFFER_ENTRY_S + insideM * BUFFER_S_PER_M;
    switch (overlap.item.kind) {
      case "closure":
        tallies.reportsS[row] += passesClosure(trip, overlap.item.report, leg) ? Infinity : bufferS;
        break;
      case "incident":
        tallies.passesIncident[row] = 1;
        tallies.reportsS[row] += bufferS;
        break;
      case "nearIncident":
        tallies.reportsS[row] += insideM * NEAR_INCIDENT_S_PER_M;
        break;
      case "pothole":
        tallies.potholes[row] += entries;
        break;
      case "hazard":
        tallies.potholes[row] += entries * HAZARD_IN_POTHOLES;
    }
  }
}
