import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { Trip } from "@/core/history/trip";
import { Refusal } from "@/core/refusal";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import { showError } from "@/store/toastStore";
import { refreshHistory } from "./useHistory";
import { sendUnsentTrips } from "./useTripUpload";

/** One trip, or all of a user's. */
export type TripChoice = Pick<Trip, "id"> | Pick<Trip, "userId">;

export function useDeleteTrips(): UseMutationResult<void, unknown, TripChoice> {
  const { history } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn(choice: TripChoice) {
      if (!isOnline) throw new Refusal("unavailable", "Deleting trips needs a connection.");
      // An upload that landed after the deletion would bring its trip back.
      await sendUnsentTrips(history, queryClient);
      await ("id" in choice ? history.remove(choice.id) : history.removeAll(choice.userId));
    },
    onError: showError,
    onSettled: () => void refreshHistory(queryClient),
  });
}
