/** The subscriptions' ids, which are the same in both stores. */
export const PRODUCT_IDS = ["premium_yearly", "premium_monthly"] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PLANS: Record<ProductId, { name: string; period: string; months: number }> = {
  premium_yearly: { name: "Yearly", period: "year", months: 12 },
  premium_monthly: { name: "Monthly", period: "month", months: 1 },
};

/** A plan as the store sells it. */
export interface Product {
  id: ProductId;
  price: number;
  /** The price with its currency, in the store's own words. */
  displayPrice: string;
}

export function isProductId(id: string | undefined): id is ProductId {
  return PRODUCT_IDS.some((known) => known === id);
}

/** How much less a month costs than on the dearest plan, never rounded up. */
export function savingPercent(product: Product, products: Product[]): number {
  const monthly = ({ id, price }: Product): number => price / PLANS[id].months;
  return Math.floor(100 - (100 * monthly(product)) / Math.max(...products.map(monthly)));
}
