import { z } from "zod";

/** Johannesburg, the nearest region to Cape Town that has both Cloud Functions and Firestore. */
export const FUNCTIONS_REGION = "africa-south1";

/** A callable function's contract, shared by the app that calls it and the server that runs it. */
export interface Endpoint<Request, Reply> {
  name: string;
  request: z.ZodType<Request>;
  /** How long the app waits for the reply, where the default is wrong. */
  timeoutMs?: number;
  /** Never set: it carries the reply's type. */
  reply?: Reply;
}

export const emptyRequestSchema = z.strictObject({});
export type EmptyRequest = z.infer<typeof emptyRequestSchema>;

/** Safe to use as a Firestore document id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, "That id isn't valid.");
