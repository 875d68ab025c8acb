import { z } from "zod";
import { lngLatSchema } from "../geo/schemas";
import type { LngLat } from "../geo/types";
import { emptyRequestSchema, type EmptyRequest, type Endpoint } from "./endpoint";

const MAX_POLYLINE_LENGTH = 100_000;

const deviceSchema = z.strictObject({
  platform: z.enum(["ios", "android"]),
  /** The token that APNs or FCM gave the phone. */
  endpoint: z.string().regex(/^[\w:-]{16,1024}$/),
});

export type Device = z.infer<typeof deviceSchema>;

export const registerDevice: Endpoint<Device, void> = {
  name: "registerDevice",
  request: deviceSchema,
};

export const unregisterDevice: Endpoint<Device, void> = {
  name: "unregisterDevice",
  request: deviceSchema,
};

export const setAlertArea: Endpoint<{ near: LngLat }, void> = {
  name: "setAlertArea",
  request: z.strictObject({ near: lngLatSchema }),
};

export const setActiveRoute: Endpoint<{ polyline: string }, void> = {
  name: "setActiveRoute",
  request: z.strictObject({ polyline: z.string().max(MAX_POLYLINE_LENGTH) }),
};

export const clearActiveRoute: Endpoint<EmptyRequest, void> = {
  name: "clearActiveRoute",
  request: emptyRequestSchema,
};
