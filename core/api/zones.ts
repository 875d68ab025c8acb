import { z } from "zod";
import { zoneNameSchema, zoneShapeSchema } from "../zones/schemas";
import type { AvoidZone } from "../zones/types";
import type { Endpoint } from "./endpoint";

const saveZoneSchema = z.strictObject({
  /** The phone chooses it, so that a save sent twice makes one zone. */
  id: z.uuid(),
  name: zoneNameSchema,
  shape: zoneShapeSchema,
  /** Brings a deleted zone back as it was. */
  restore: z.strictObject({ enabled: z.boolean(), createdAt: z.int().nonnegative() }).optional(),
});

export type SaveZoneRequest = z.infer<typeof saveZoneSchema>;

/** Creates the zone, or changes its name and shape. */
export const saveZone: Endpoint<SaveZoneRequest, AvoidZone> = {
  name: "saveZone",
  request: saveZoneSchema,
};
