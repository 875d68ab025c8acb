export interface Entitlement {
  userId: string;
  premium: boolean;
  productId: string;
  expiresAt: number | null;
  source: "store";
  updatedAt: number;
}

export type Membership = "guest" | "free" | "premium" | "lapsed";

export function isPremium(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > now;
}
