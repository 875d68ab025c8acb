import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { Ruling } from "@/core/api/moderation";
import type { Report } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import { useServices } from "@/providers/services";
import { showToast } from "@/store/toastStore";

const QUEUE = { queryKey: ["moderationQueue"] };

const OUTCOMES = { hide: "Report hidden", restore: "Report restored" };

export function useModerationQueue(): UseQueryResult<Report[]> {
  const { moderation } = useServices();
  return useQuery({ ...QUEUE, queryFn: moderation.listQueue, refetchInterval: MINUTE_MS });
}

export function useFlaggedPhoto(reportId: string): UseQueryResult<string> {
  const { moderation } = useServices();
  return useQuery({
    queryKey: ["flaggedPhoto", reportId],
    queryFn: () => moderation.readPhoto(reportId),
  });
}

export function useRuling(reportId: string): UseMutationResult<void, Error, Ruling["action"]> {
  const { moderation } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => moderation.rule({ reportId, action }),
    onSuccess: (_reply, action) => {
      showToast(OUTCOMES[action]);
      queryClient.setQueryData<Report[]>(QUEUE.queryKey, (queue) =>
        queue?.filter(({ id }) => id !== reportId),
      );
    },
    // A refusal may mean that another moderator got there first.
    onSettled: () => void queryClient.invalidateQueries(QUEUE),
  });
}
