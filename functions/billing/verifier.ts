import { Refusal } from "@/core/refusal";

/** What a store vouches for about one of this app's subscriptions. */
export interface Purchase {
  /** The store's id, which stays the same through renewals. */
  id: string;
  productId: string;
  /** The account that the app named when buying. Null if it was bought outside the app. */
  buyerId: string | null;
  /** When the paid time runs out, or ran out through a refund. */
  endsAt: number;
  /** When the store said all this. */
  statedAt: number;
  /** Made in the store's sandbox, where nobody pays. */
  isTest: boolean;
  /** Tells the store that the purchase was delivered, where the store is waiting to hear. */
  acknowledge?: () => Promise<void>;
}

/** Fails with a `Refusal` unless the proof is the store's own, and for this app. */
export type Verifier = (proof: string) => Promise<Purchase>;

export function notGenuine(cause?: unknown): Refusal {
  return new Refusal("invalid", "The store didn't confirm that purchase.", { cause });
}
