import { HttpsError, onCall } from "firebase-functions/https";
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
  FunctionsErrorCode,
} from "firebase-functions/https";
import type { z } from "zod";
import type { Endpoint } from "@/core/api/endpoint";
import { Refusal, type RefusalReason } from "@/core/refusal";
import { DEFAULT_OPTIONS } from "./options";

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid: "invalid-argument",
  signInNeeded: "unauthenticated",
  premiumNeeded: "permission-denied",
  forbidden: "permission-denied",
  notFound: "not-found",
  limitReached: "resource-exhausted",
  outsideCoverage: "out-of-range",
  noRoute: "failed-precondition",
  timedOut: "deadline-exceeded",
  unavailable: "unavailable",
};

/** Deployable functions by the names that they are exported under. */
export type FunctionSet = Record<string, unknown>;

interface Definition<Request, Reply, Caller> {
  /** One of the checks in callers.ts. */
  allow: (call: CallableRequest) => Promise<Caller>;
  handle: (request: Request, caller: Caller, call: CallableRequest) => Reply | Promise<Reply>;
  options?: CallableOptions;
}

/** Checks the caller, validates the request, and turns a `Refusal` into an error the app can read. */
export function callable<Request, Reply, Caller>(
  endpoint: Endpoint<Request, Reply>,
  { allow, handle, options }: Definition<Request, NoInfer<Reply>, Caller>,
): Record<string, CallableFunction<unknown, unknown>> {
  const deployable = onCall({ ...DEFAULT_OPTIONS, ...options }, async (call) => {
    try {
      const caller = await allow(call);
      return await handle(parseRequest(endpoint.request, call.data), caller, call);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The client SDK adds the HTTP status to an error's message, so the details repeat it.
      const { reason, message } = error;
      throw new HttpsError(ERROR_CODES[reason], message, { reason, message });
    }
  });
  return { [endpoint.name]: deployable };
}

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  // A schema's own messages are written for the driver, and win over this one.
  const result = schema.safeParse(data, {
    error: ({ path }) =>
      path?.length ? `The request's ${path.join(".")} isn't valid.` : "The request isn't valid.",
  });
  if (!result.success) throw new Refusal("invalid", result.error.issues[0].message);
  return result.data;
}
