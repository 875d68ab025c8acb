import { z } from "zod";
import { lngLatSchema } from "../geo/schemas";
import type { FoundPlace, Place } from "../places/types";
import type { Endpoint } from "./endpoint";

export const MAX_QUERY_LENGTH = 120;

const searchRequestSchema = z.strictObject({
  query: z.string().max(MAX_QUERY_LENGTH, "That search is too long."),
  near: lngLatSchema.optional(),
});

export const searchPlaces: Endpoint<z.infer<typeof searchRequestSchema>, FoundPlace[]> = {
  name: "searchPlaces",
  request: searchRequestSchema,
};

const nameRequestSchema = z.strictObject({ at: lngLatSchema });

export const namePlace: Endpoint<z.infer<typeof nameRequestSchema>, Place> = {
  name: "namePlace",
  request: nameRequestSchema,
};
