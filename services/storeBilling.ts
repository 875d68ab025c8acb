import { PRODUCT_IDS, type ProductId } from "@/core/account/plans";
import type { Receipt } from "@/core/api/billing";
import { Refusal } from "@/core/refusal";
import type { StoreBillingModule, StoreOffer, StorePurchase } from "@/modules/store-billing";
import type { Billing, PurchaseResult } from "./billing";

const STORES = {
  apple: {
    name: "the App Store",
    subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
  },
  google: {
    name: "Google Play",
    subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
  },
};

interface Phone {
  native: StoreBillingModule;
  store: keyof typeof STORES;
  userId: () => string | undefined;
}

export function createStoreBilling(phone: Phone): Billing {
  const latest = async (isFresh: boolean): Promise<Receipt | null> =>
    newestReceipt(phone, await phone.native.purchases(isFresh).catch(refuseAsUnreachable));
  return {
    store: STORES[phone.store],
    getProducts: async () =>
      (await basePlans(phone, PRODUCT_IDS)).map(({ id, price, displayPrice }) => ({
        id,
        price,
        displayPrice,
      })),
    purchase: (productId) => purchase(phone, productId),
    restore: () => latest(true),
    currentEntitlement: () => latest(false),
  };
}

/** Promotions are left out, because the paywall doesn't state their terms. */
async function basePlans(
  { native }: Phone,
  ids: readonly ProductId[],
): Promise<(StoreOffer & { id: ProductId })[]> {
  const offers = await native.offers(ids).catch(refuseAsUnreachable);
  const plans = ids.flatMap((id) => {
    const plan = offers.find(({ productId, offerId }) => productId === id && !offerId);
    return plan ? [{ ...plan, id }] : [];
  });
  if (plans.length === 0) {
    throw new Refusal("notFound", "Premium isn't on sale in your store right now.");
  }
  return plans;
}

async function purchase(phone: Phone, productId: ProductId): Promise<PurchaseResult> {
  const userId = phone.userId();
  if (!userId) throw new Refusal("signInNeeded", "Please sign in first.");
  const [{ offerToken = "" }] = await basePlans(phone, [productId]);
  const { answer, purchases } = await phone.native
    .buy(productId, userId, offerToken)
    .catch(refuseAsFailed);

  switch (answer) {
    case "ok": {
      const receipt = newestReceipt(phone, purchases);
      return receipt ? { outcome: "bought", receipt } : { outcome: "pending" };
    }
    case "cancelled":
    case "pending":
      return { outcome: answer };
    case "alreadyOwned":
      throw new Refusal(
        "forbidden",
        "This store account already subscribes. Tap Restore purchases.",
      );
    case "failed":
      return refuseAsFailed();
  }
}

function newestReceipt({ store }: Phone, purchases: StorePurchase[]): Receipt | null {
  const [newest] = purchases
    .filter(({ isPending }) => !isPending)
    .sort((a, b) => b.boughtAt - a.boughtAt);
  return newest ? { store, proof: newest.proof } : null;
}

function refuseAsUnreachable(cause: unknown): never {
  const message = "Can't reach the store. Check your connection, and that you're signed in to it.";
  throw new Refusal("unavailable", message, { cause });
}

function refuseAsFailed(cause?: unknown): never {
  throw new Refusal("unavailable", "The store couldn't complete the purchase.", { cause });
}
