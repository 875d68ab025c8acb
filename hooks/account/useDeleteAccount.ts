import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { isRefusal } from "@/core/refusal";
import { useServices } from "@/providers/services";
import { currentAccount } from "@/store/accountStore";
import { showToast } from "@/store/toastStore";

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { account, auth } = useServices();
  return useMutation({
    async mutationFn(confirmation) {
      await account.delete(confirmation).catch((error) => {
        // If the account has gone and only the reply was lost, the server finishes by itself.
        if (currentAccount().user || !isRefusal(error, "timedOut", "unavailable")) throw error;
      });
      await auth.signOut();
    },
    onSuccess() {
      router.dismissTo("/account");
      showToast("Your account has been deleted.");
    },
  });
}
