import type { Receipt } from "@/core/api/billing";
import { z } from "zod";

export const FAKE_STORE = "fake";

export const fakePurchaseSchema = z.object({
  id: z.string(),
  productId: z.string(),
  buyerId: z.string().nullable(),
  endsAt: z.number(),
  statedAt: z.number(),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** The fake store's proof is the purchase itself, unsigned. */
export function fakeReceipt(purchase: FakePurchase): Receipt {
  return { store: FAKE_STORE, proof: JSON.stringify(purchase) };
}
