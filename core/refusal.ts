export type RefusalReason =
  | "invalid"
  | "signInNeeded"
  | "premiumNeeded"
  | "forbidden"
  | "notFound"
  | "limitReached"
  | "outsideCoverage"
  | "noRoute"
  | "timedOut"
  | "unavailable";

/** An expected failure, with a message written for the driver. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): boolean {
  return error instanceof Refusal && reasons.includes(error.reason);
}

/** The server gave no answer, so the same request may work later. */
export function isUnreachable(error: unknown): boolean {
  return isRefusal(error, "unavailable", "timedOut");
}

export function timeOut(): never {
  throw new Refusal("timedOut", "That took too long. Please try again.");
}

/** Screens show errors through this, so that a raw one never reaches the driver. */
export function messageFor(error: unknown): string {
  return error instanceof Refusal ? error.message : "Something went wrong. Please try again.";
}
