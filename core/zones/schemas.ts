import { z } from "zod";
import { lngLatSchema } from "../geo/schemas";

export const MAX_ZONES = 50;
export const MAX_CORNERS = 100;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;

export const zoneShapeSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.literal("Point"),
    coordinates: lngLatSchema,
    radiusM: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  }),
  z.strictObject({
    type: z.literal("Polygon"),
    coordinates: z.tuple([z.array(lngLatSchema).max(MAX_CORNERS + 1)]),
  }),
]);

export type ZoneShape = z.infer<typeof zoneShapeSchema>;
