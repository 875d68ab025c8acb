import { z } from "zod";
import { MAX_KMH, MAX_SPEEDS_A_BATCH, MIN_KMH } from "../traffic/liveSpeeds";
import type { Endpoint } from "./endpoint";

const speedSchema = z.strictObject({
  stretchId: z.uint32(),
  kmh: z.number().min(MIN_KMH).max(MAX_KMH),
});

const speedsRequestSchema = z.strictObject({
  /** Stretch ids hold for one version of the metro data only. */
  metroVersion: z.string().max(128),
  speeds: z.array(speedSchema).min(1).max(MAX_SPEEDS_A_BATCH),
});

export type SpeedsRequest = z.infer<typeof speedsRequestSchema>;

export const contributeSpeeds: Endpoint<SpeedsRequest, void> = {
  name: "contributeSpeeds",
  request: speedsRequestSchema,
};
