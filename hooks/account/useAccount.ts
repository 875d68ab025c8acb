import { membershipOf, type User } from "@/core/account/account";
import type { Membership } from "@/core/account/entitlement";
import { useAccountStore } from "@/store/accountStore";

export function useAccount(): { user: User | null; membership: Membership } {
  const user = useAccountStore((account) => account.user);
  const membership = useAccountStore((account) => membershipOf(account, Date.now()));
  return { user, membership };
}
