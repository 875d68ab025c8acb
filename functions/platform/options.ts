import type { GlobalOptions } from "firebase-functions/options";
import { FUNCTIONS_REGION } from "@/core/api/endpoint";

/** Every function starts from these. The instance cap bounds the bill under a flood. */
export const DEFAULT_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: "256MiB",
  timeoutSeconds: 30,
  maxInstances: 10,
} satisfies GlobalOptions;
