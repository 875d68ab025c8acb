import { z } from "zod";

export const lngSchema = z.number().min(-180).max(180);
export const latSchema = z.number().min(-90).max(90);
export const lngLatSchema = z.tuple([lngSchema, latSchema]);
export const headingSchema = z.number().min(0).max(360);
