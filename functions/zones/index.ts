import { saveZone } from "@/core/api/zones";
import { Refusal } from "@/core/refusal";
import { tidyShape } from "@/core/zones/geometry";
import { findProblem } from "@/core/zones/problems";
import { callable, type FunctionSet } from "../platform/callable";
import { premiumDrivers } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { writeZone } from "./writeZone";

export function zoneFunctions(metro: MetroData): FunctionSet {
  return callable(saveZone, {
    allow: premiumDrivers,
    handle(request, userId) {
      const problem = findProblem(request.shape, metro.manifest().coverage);
      if (problem) throw new Refusal("invalid", problem.message);
      return writeZone(userId, { ...request, shape: tidyShape(request.shape) });
    },
  });
}
