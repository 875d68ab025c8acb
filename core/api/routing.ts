import { z } from "zod";
import { headingSchema, lngLatSchema } from "../geo/schemas";
import type { Plan } from "../routing/types";
import { SECOND_MS } from "../time";
import { MAX_ZONES, zoneShapeSchema } from "../zones/schemas";
import { idSchema, type Endpoint } from "./endpoint";

export const ROUTING_TIMEOUT_MS = 10 * SECOND_MS;

/** The id by which a plan names the request's unsaved zone. */
export const DRAFT_ZONE_ID = "draft";

const routeRequestSchema = z.strictObject({
  from: lngLatSchema,
  to: lngLatSchema,
  /** Given while the driver is moving, so that the route starts forwards. */
  headingDeg: headingSchema.optional(),
  /** Replans keep it, so that typical traffic doesn't shift under the driver's choices. */
  departAt: z.int().nonnegative(),
  stayOnFreeways: z.boolean(),
  ignoredZoneIds: z.array(idSchema).max(MAX_ZONES),
  draftZone: zoneShapeSchema.optional(),
});

export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const planRoute: Endpoint<RouteRequest, Plan> = {
  name: "planRoute",
  request: routeRequestSchema,
  timeoutMs: ROUTING_TIMEOUT_MS,
};
