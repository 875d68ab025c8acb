import { confirmCrimeImport, previewCrimeImport, UPLOAD_TIMEOUT_MS } from "@/core/api/crime";
import { refreshRiskZones } from "@/core/api/risk";
import { SECOND_MS } from "@/core/time";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone, moderators } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { confirmImport, prepareImport } from "./importFigures";
import { publishZonesIfStale } from "./publishZones";

export function riskFunctions(metro: MetroData): FunctionSet {
  return {
    ...callable(refreshRiskZones, { allow: anyone, handle: () => publishZonesIfStale(metro) }),
    ...callable(previewCrimeImport, {
      allow: moderators,
      handle: ({ csv }) => prepareImport(metro, csv),
      // The largest file takes most of an instance's memory, so each instance reads one at a time.
      options: { memory: "1GiB", concurrency: 1, timeoutSeconds: UPLOAD_TIMEOUT_MS / SECOND_MS },
    }),
    ...callable(confirmCrimeImport, {
      allow: moderators,
      handle: (confirmation) => confirmImport(metro, confirmation),
    }),
  };
}
