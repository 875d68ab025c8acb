import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { isUnreachable } from "@/core/refusal";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import { useAccount } from "./useAccount";

const MOST_RETRIES = 3;

/**
 * Sends the store's latest receipt on start and at a lapse, which is how renewals, refunds and
 * interrupted purchases reach the server. The driver didn't ask, so a failure isn't shown.
 */
export function useReceiptSync(): void {
  const { account, billing } = useServices();
  const { user, membership } = useAccount();
  const isEnabled = useIsOnline() && user !== null;

  const { refetch } = useQuery({
    queryKey: ["receipt", user?.id, membership === "lapsed"],
    enabled: isEnabled,
    retry: (failures, error) => failures < MOST_RETRIES && isUnreachable(error),
    async queryFn() {
      const receipt = await billing.currentEntitlement();
      return receipt && account.submitReceipt({ receipt, isRestore: false });
    },
  });

  // A driver without premium may be coming back from paying in the store's own app.
  useEffect(() => {
    if (!isEnabled || membership === "premium") return;
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void refetch();
    });
    return () => listener.remove();
  }, [isEnabled, membership, refetch]);
}
