import { isProductId } from "@/core/account/plans";
import { submitReceipt } from "@/core/api/billing";
import { Refusal } from "@/core/refusal";
import { HOUR_MS } from "@/core/time";
import { callable, type FunctionSet } from "../platform/callable";
import { signedIn } from "../platform/callers";
import { firestore } from "../platform/firebase";
import { checkRateLimit, type RateLimit } from "../platform/rateLimit";
import { recordPurchase } from "./recordPurchase";
import { notGenuine, type Verifier } from "./verifier";

// Every driver's checks come out of one daily quota at Google.
const RECEIPT_LIMIT: RateLimit = {
  name: "receipts",
  most: 60,
  windowMs: HOUR_MS,
  message: "Your purchase has been checked too often. Try again in an hour.",
};

export interface BillingSetup {
  /** By the name that a receipt gives its store. */
  verifiers: Map<string, Verifier>;
  acceptsTestPurchases(): boolean;
}

export function billingFunctions({ verifiers, acceptsTestPurchases }: BillingSetup): FunctionSet {
  return callable(submitReceipt, {
    allow: signedIn,
    handle: async (request, userId) => {
      const verify = verifiers.get(request.receipt.store);
      if (!verify) throw notGenuine();
      await countReceipt(userId);

      const purchase = await verify(request.receipt.proof);
      if (!isProductId(purchase.productId)) throw notGenuine();
      if (purchase.isTest && !acceptsTestPurchases()) {
        throw new Refusal("forbidden", "Test purchases don't unlock Premium.");
      }
      const entitlement = await recordPurchase(purchase, request, userId);
      await purchase.acknowledge?.();
      return entitlement;
    },
  });
}

function countReceipt(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const count = await checkRateLimit(transaction, RECEIPT_LIMIT, userId, Date.now());
    count();
  });
}
