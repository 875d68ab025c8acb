import type { Transaction } from "firebase-admin/firestore";
import { toDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { collection } from "./firebase";

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
  message: string;
}

/**
 * Refuses when the subject (a user id, or a hash that stands for a guest) is at the limit.
 * A transaction reads before it writes, so counting the use is left to the function returned.
 */
export async function checkRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
  now: number,
): Promise<() => void> {
  const ref = collection("rateLimits").doc(`${limit.name}-${subject}`);
  const earlier: number[] = (await transaction.get(ref)).get("timesMs") ?? [];
  const recent = earlier.filter((time) => time > now - limit.windowMs);
  if (recent.length >= limit.most) throw new Refusal("limitReached", limit.message);

  const counted = { subject, timesMs: [...recent, now], expiresAt: now + limit.windowMs };
  return () => void transaction.set(ref, toDocument(counted));
}
