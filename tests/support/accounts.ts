import { DEFAULT_SETTINGS } from "@/core/account/account";
import { DAY_MS } from "@/core/time";
import { useAccountStore } from "@/store/accountStore";
import { whenStoresLoaded } from "@/store/persisted";

const USER = { id: "driver-1", email: "driver@ompad.test" };

export function entitlementUntil(expiresAt) {
  const productId = "premium_monthly";
  return { userId: USER.id, premium: true, productId, expiresAt, source: "store", updatedAt: 0 };
}

/** The account of a "guest", or of a "free", "premium", "lapsed" or "moderator" driver. */
export function accountOf(kind) {
  const daysLeft = { premium: 30, lapsed: -1 }[kind];
  return {
    user: kind === "guest" ? null : { ...USER, role: kind === "moderator" ? kind : "driver" },
    settings: DEFAULT_SETTINGS,
    entitlement: daysLeft ? entitlementUntil(Date.now() + daysLeft * DAY_MS) : null,
  };
}

/** Puts that kind of account on the phone, for a component test. */
export async function signInAs(kind, settings = {}) {
  await whenStoresLoaded();
  const account = { ...accountOf(kind), settings: { ...DEFAULT_SETTINGS, ...settings } };
  useAccountStore.setState({ ...account, unsentSettings: null });
  return account.user;
}
