import type { Product, ProductId } from "@/core/account/plans";
import type { Receipt } from "@/core/api/billing";

/** "pending" is a payment that waits on someone else, such as a parent or a bank. */
export type PurchaseResult =
  { outcome: "bought"; receipt: Receipt } | { outcome: "cancelled" | "pending" };

/** The store's own billing. It gives receipts; only the server turns one into premium. */
export interface Billing {
  /** Where a subscription is changed or cancelled. */
  store: { name: string; subscriptionsUrl: string };
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Asks the store afresh, which may have the driver sign in to it. */
  restore(): Promise<Receipt | null>;
  /** The latest purchase that the phone knows of, without troubling the driver. */
  currentEntitlement(): Promise<Receipt | null>;
}
