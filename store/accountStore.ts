import { shallow } from "zustand/shallow";
import { DEFAULT_SETTINGS, membershipOf } from "@/core/account/account";
import type { Account, Settings } from "@/core/account/account";
import type { Entitlement, Membership } from "@/core/account/entitlement";
import { createPersistedStore } from "./persisted";

interface AccountState extends Account {
  /** Changes that the server hasn't confirmed. `settings` already includes them. */
  unsentSettings: Partial<Settings> | null;
}

export const useAccountStore = createPersistedStore<AccountState>({
  name: "account",
  owner: "user",
  version: 1,
  initial: { user: null, settings: DEFAULT_SETTINGS, entitlement: null, unsentSettings: null },
});

/** The account at this moment, for code outside React and for actions that waited at a gate. */
export function currentAccount(): Account & { membership: Membership } {
  const account = useAccountStore.getState();
  return { ...account, membership: membershipOf(account, Date.now()) };
}

export function setAccount({ user, settings, entitlement }: Account): void {
  useAccountStore.setState((known) => ({
    user: keepIfSame(known.user, user),
    settings: keepIfSame(known.settings, { ...settings, ...known.unsentSettings }),
    entitlement: keepIfSame(known.entitlement, entitlement),
  }));
}

export function setEntitlement(entitlement: Entitlement): void {
  if (entitlement.userId === currentAccount().user?.id) useAccountStore.setState({ entitlement });
}

/** Membership depends on the time too, so its readers have to be told when to look again. */
export function announceLapse(): void {
  useAccountStore.setState({});
}

export function changeSettings(changes: Partial<Settings>): void {
  useAccountStore.setState(({ settings, unsentSettings }) => ({
    settings: { ...settings, ...changes },
    unsentSettings: { ...unsentSettings, ...changes },
  }));
}

export function markSettingsSent(sent: Partial<Settings>): void {
  const isLatest = useAccountStore.getState().unsentSettings === sent;
  if (isLatest) useAccountStore.setState({ unsentSettings: null });
}

// Effects all over the app depend on these objects, and would restart for an equal copy.
function keepIfSame<Value>(known: Value, fresh: Value): Value {
  return shallow(known, fresh) ? known : fresh;
}
