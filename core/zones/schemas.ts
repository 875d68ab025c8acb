import { z } from "zod";
import { lngLatSchema } from "../geo/schemas";

export const MAX_ZONES = 50;
export const MIN_CORNERS = 3;
export const MAX_CORNERS = 100;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;
export const MAX_NAME_LENGTH = 40;

export const TOO_MANY_ZONES = `You can keep ${MAX_ZONES} zones. Delete one to make room.`;
export const TOO_MANY_CORNERS = `A zone can have up to ${MAX_CORNERS} corners.`;
const RADIUS_RANGE = `A circle's radius runs from ${MIN_RADIUS_M} to ${MAX_RADIUS_M} m.`;

export const zoneNameSchema = z
  .string()
  .trim()
  .min(1, "Give the zone a name.")
  .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`);

/** The form of a shape. `findProblem` judges its geometry. */
export const zoneShapeSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.literal("Point"),
    coordinates: lngLatSchema,
    radiusM: z.number().min(MIN_RADIUS_M, RADIUS_RANGE).max(MAX_RADIUS_M, RADIUS_RANGE),
  }),
  z.strictObject({
    type: z.literal("Polygon"),
    coordinates: z.tuple([z.array(lngLatSchema).max(MAX_CORNERS + 1, TOO_MANY_CORNERS)]),
  }),
]);

export type ZoneShape = z.infer<typeof zoneShapeSchema>;
export type ZonePolygon = Extract<ZoneShape, { type: "Polygon" }>;
