import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { Refusal } from "@/core/refusal";
import { useAccount } from "@/hooks/account/useAccount";
import { useBeforeSignOut } from "@/hooks/account/useSignOut";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import type { HistoryService } from "@/services/history";
import { showToast } from "@/store/toastStore";
import { markTripSent, useUnsentTripStore } from "@/store/unsentTripStore";
import { refreshHistory } from "./useHistory";

/** Sends finished trips whenever it can. Each stays on the phone until the server has it. */
export function useTripUpload(): void {
  const { history } = useServices();
  const queryClient = useQueryClient();
  const newestId = useUnsentTripStore(({ trips }) => trips.at(0)?.id);
  const isPremium = useAccount().membership === "premium";
  const canSend = useIsOnline() && isPremium;

  useEffect(() => {
    if (!newestId || !canSend) return;
    sendUnsentTrips(history, queryClient).catch(() =>
      showToast("Your trip couldn't be saved yet. It is kept on this phone."),
    );
  }, [newestId, canSend, history, queryClient]);

  useBeforeSignOut(
    useCallback(async () => {
      if (newestId && !canSend) throw new Refusal("unavailable", "A trip hasn't been saved yet.");
      await sendUnsentTrips(history, queryClient);
    }, [newestId, canSend, history, queryClient]),
  );
}

export async function sendUnsentTrips(
  history: HistoryService,
  queryClient: QueryClient,
): Promise<void> {
  const { trips } = useUnsentTripStore.getState();
  if (trips.length === 0) return;
  await Promise.all(trips.map(history.save));
  // In this order, so that a trip is never missing from a list on screen.
  await refreshHistory(queryClient);
  for (const { id } of trips) markTripSent(id);
}
