import { useEffect } from "react";
import { SECOND_MS } from "@/core/time";
import { useServices } from "@/providers/services";
import type { Unsubscribe } from "@/services/backend";
import {
  announceLapse,
  currentAccount,
  markSettingsSent,
  setAccount,
  useAccountStore,
} from "@/store/accountStore";
import { clearUserStores } from "@/store/persisted";
import { showError } from "@/store/toastStore";
import { closeTrip } from "@/store/tripStore";
import { useAccount } from "./useAccount";
import { useReceiptSync } from "./useReceiptSync";

/** Runs for the life of the app, from BackgroundWork. */
export function useAccountSync(): void {
  useSignedInAccount();
  useSettingsUpload();
  useLapseWatch();
  useReceiptSync();
}

function useSignedInAccount(): void {
  const { auth, account } = useServices();
  useEffect(() => {
    let stopAccount: Unsubscribe | undefined;
    const stopAuth = auth.watch((userId) => {
      stopAccount?.();
      forgetAnyoneBut(userId);
      if (userId === null) return;
      stopAccount = account.watch(userId, {
        onAccount: setAccount,
        onDeleted: () => auth.signOut().catch(showError),
        onError: showError,
      });
    });
    return () => {
      stopAuth();
      stopAccount?.();
    };
  }, [auth, account]);
}

/** What a guest was doing is left alone, so that signing in carries on with it. */
function forgetAnyoneBut(userId: string | null): void {
  const { user } = currentAccount();
  if (!user || user.id === userId) return;
  closeTrip();
  clearUserStores().catch(showError);
}

function useSettingsUpload(): void {
  const { account } = useServices();
  const userId = useAccount().user?.id;
  const unsent = useAccountStore((state) => state.unsentSettings);
  useEffect(() => {
    if (!userId || !unsent) return;
    account.saveSettings(userId, unsent).then(() => markSettingsSent(unsent), showError);
  }, [account, userId, unsent]);
}

function useLapseWatch(): void {
  const { membership } = useAccount();
  useEffect(() => {
    if (membership !== "premium") return;
    // One long timer would overflow on a yearly plan, and run late after the phone has slept.
    const timer = setInterval(() => {
      if (currentAccount().membership !== "premium") announceLapse();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [membership]);
}
