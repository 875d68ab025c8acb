import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useServices } from "@/providers/services";
import { showToast } from "@/store/toastStore";

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { account, auth } = useServices();
  return useMutation({
    async mutationFn(confirmation) {
      await account.delete(confirmation);
      await auth.signOut();
    },
    onSuccess() {
      router.dismissTo("/account");
      showToast("Your account has been deleted.");
    },
  });
}
