import type { BillingSetup } from "@/functions/billing";
import { notGenuine, type Purchase } from "@/functions/billing/verifier";
import { FAKE_STORE, fakePurchaseSchema } from "../fakeReceipt";

async function believe(proof: string): Promise<Purchase> {
  try {
    return { ...fakePurchaseSchema.parse(JSON.parse(proof)), isTest: true };
  } catch (cause) {
    throw notGenuine(cause);
  }
}

export const devBilling: BillingSetup = {
  verifiers: new Map([[FAKE_STORE, believe]]),
  acceptsTestPurchases: () => true,
};
