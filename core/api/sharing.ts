import { z } from "zod";
import { headingSchema, lngLatSchema } from "../geo/schemas";
import { SEND_EVERY_MS, SHARE_DURATIONS, type Whereabouts } from "../sharing/rules";
import { SHARE_FUNCTIONS, TOKEN_LENGTH, type ShareView } from "../sharing/view";
import { DAY_MS } from "../time";
import { idSchema, type Endpoint } from "./endpoint";

const MAX_NAME_LENGTH = 120;

const updateSchema = z.strictObject({
  at: lngLatSchema,
  headingDeg: headingSchema.nullable(),
  trip: z
    .strictObject({
      destination: z.strictObject({ name: z.string().max(MAX_NAME_LENGTH), at: lngLatSchema }),
      arrivalInMs: z.number().min(-DAY_MS).max(DAY_MS),
      hasArrived: z.boolean(),
    })
    .nullable(),
});

export type ShareUpdate = z.infer<typeof updateSchema>;

export function toShareUpdate({ at, headingDeg, journey }: Whereabouts, now: number): ShareUpdate {
  const trip = journey && {
    destination: {
      name: journey.destination.name.slice(0, MAX_NAME_LENGTH),
      at: journey.destination.at,
    },
    arrivalInMs: (journey.arrivedAt ?? journey.etaAt) - now,
    hasArrived: journey.arrivedAt !== null,
  };
  return { at, headingDeg, trip };
}

const startSchema = updateSchema.extend({ duration: z.enum(SHARE_DURATIONS) });
export type ShareStart = z.infer<typeof startSchema>;

/** Ends the driver's other shares. */
export const startShare: Endpoint<ShareStart, { id: string; token: string }> = {
  name: "startShare",
  request: startSchema,
};

export const updateShare: Endpoint<ShareUpdate & { id: string }, { isLive: boolean }> = {
  name: "updateShare",
  request: updateSchema.extend({ id: idSchema }),
  // By then there is a newer position to send.
  timeoutMs: SEND_EVERY_MS,
};

export const stopShare: Endpoint<{ id: string }, void> = {
  name: "stopShare",
  request: z.strictObject({ id: idSchema }),
};

export const viewShare: Endpoint<{ token: string }, ShareView> = {
  name: SHARE_FUNCTIONS.view,
  request: z.strictObject({ token: z.string().max(TOKEN_LENGTH) }),
};
