import type { RoadReport } from "../reports/types";
import { REPORT_RADIUS_M } from "../routing/obstacles/reportAreas";
import type { RouteHazard } from "../routing/types";
import type { Guidance } from "./guidance";
import { bestPass, passesWithin, type Pass, type Track } from "./track";

// Passes farther apart than this are separate visits, as on an out-and-back.
const ONE_VISIT_M = 100;

/** Each time that the track passes one of the reports, in the order driven. */
export function hazardsOn(track: Track, reports: readonly RoadReport[]): RouteHazard[] {
  return reports
    .flatMap(({ id, type, lat, lng }) =>
      visitsAmong(passesWithin(track, [lng, lat], REPORT_RADIUS_M[type])).map((alongM) => ({
        id,
        type,
        lat,
        lng,
        alongM,
      })),
    )
    .sort((a, b) => a.alongM - b.alongM);
}

/** The closures and incidents ahead that the route was planned without. */
export function newBlockages({ hazards, route, alongM }: Guidance): RouteHazard[] {
  return hazards.filter(
    (hazard) =>
      (hazard.type === "closure" || hazard.type === "incident") &&
      hazard.alongM > alongM &&
      !route.hazards.some(({ id }) => id === hazard.id),
  );
}

function visitsAmong(passes: Pass[]): number[] {
  if (passes.length === 0) return [];
  const { alongM } = bestPass(passes, (pass) => pass.offM);
  return [
    alongM,
    ...visitsAmong(passes.filter((pass) => Math.abs(pass.alongM - alongM) > ONE_VISIT_M)),
  ];
}
