import { PLANS, type Product, type ProductId } from "@/core/account/plans";
import { submitReceipt, type Receipt } from "@/core/api/billing";
import { Refusal } from "@/core/refusal";
import type { Backend } from "@/services/backend";
import type { Billing } from "@/services/billing";
import { createPersistedStore } from "@/store/persisted";
import { addMonths } from "date-fns/addMonths";
import { randomUUID } from "expo-crypto";
import type { StoreApi, UseBoundStore } from "zustand";
import { fakeReceipt, type FakePurchase } from "../fakeReceipt";

export const STORE_ANSWERS = ["Grant", "Refuse", "Cancel", "Defer"] as const;

const PRODUCTS: Product[] = [
  { id: "premium_yearly", price: 399.99, displayPrice: "R399,99" },
  { id: "premium_monthly", price: 49.99, displayPrice: "R49,99" },
];

interface FakeStore {
  answer: (typeof STORE_ANSWERS)[number];
  /** Like a real store's, it belongs to the phone and outlasts signing out. */
  purchase: FakePurchase | null;
}

export interface FakeBilling extends Billing {
  useStore: UseBoundStore<StoreApi<FakeStore>>;
  answerWith(answer: FakeStore["answer"]): void;
  /** Ends the signed-in driver's premium, now or in a while. */
  expire(inMs?: number): Promise<void>;
  /** Gives the store a subscription that no account has, for "Restore purchases" to find. */
  buyElsewhere(): void;
}

export function createFakeBilling(backend: Backend): FakeBilling {
  const useStore = createPersistedStore<FakeStore>({
    name: "fakeStore",
    owner: "phone",
    version: 1,
    initial: { answer: "Grant", purchase: null },
  });
  const userId = (): string | null => backend.auth.currentUser?.uid ?? null;

  function keep(purchase: FakePurchase): Receipt {
    useStore.setState({ purchase });
    return fakeReceipt(purchase);
  }

  async function latestReceipt(): Promise<Receipt | null> {
    const { purchase } = useStore.getState();
    return purchase && fakeReceipt(purchase);
  }

  return {
    store: {
      name: "the app store",
      subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
    },
    getProducts: async () => PRODUCTS,
    restore: latestReceipt,
    currentEntitlement: latestReceipt,
    async purchase(productId) {
      const { answer } = useStore.getState();
      if (answer === "Refuse") throw new Refusal("forbidden", "The store declined the payment.");
      if (answer !== "Grant") return { outcome: answer === "Cancel" ? "cancelled" : "pending" };
      return { outcome: "bought", receipt: keep(newPurchase(productId, userId())) };
    },

    useStore,
    answerWith: (answer) => useStore.setState({ answer }),
    buyElsewhere: () => void keep(newPurchase("premium_monthly", null)),
    async expire(inMs = 0) {
      const { purchase } = useStore.getState();
      const isTheirs = purchase && [userId(), null].includes(purchase.buyerId);
      const theirs = isTheirs ? purchase : newPurchase("premium_monthly", userId());
      const receipt = keep({ ...theirs, endsAt: Date.now() + inMs, statedAt: Date.now() });
      await backend.call(submitReceipt, { receipt, isRestore: true });
    },
  };
}

function newPurchase(productId: ProductId, buyerId: string | null): FakePurchase {
  const now = Date.now();
  const endsAt = addMonths(now, PLANS[productId].months).getTime();
  return { id: randomUUID(), productId, buyerId, endsAt, statedAt: now };
}
