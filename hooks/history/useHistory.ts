import { skipToken, useInfiniteQuery, type QueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { TRIPS_A_PAGE, type Trip } from "@/core/history/trip";
import { useAccount } from "@/hooks/account/useAccount";
import { useServices } from "@/providers/services";
import { useUnsentTripStore } from "@/store/unsentTripStore";

const HISTORY_KEY = "history";

export interface History {
  /** Newest first, with any that are still waiting for a connection. */
  trips: Trip[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
  loadMore: () => void;
}

export async function refreshHistory(queryClient: QueryClient): Promise<void> {
  // A first load that is still under way may have missed the change, and wouldn't start again.
  await queryClient.cancelQueries({ queryKey: [HISTORY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [HISTORY_KEY] });
}

export function useHistory(): History {
  const { history } = useServices();
  const userId = useAccount().user?.id;
  const unsent = useUnsentTripStore((state) => state.trips);
  const pages = useInfiniteQuery({
    queryKey: [HISTORY_KEY, userId],
    queryFn: userId ? ({ pageParam }) => history.readPage(userId, pageParam) : skipToken,
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page: Trip[]) => page.at(TRIPS_A_PAGE - 1)?.startedAt,
    refetchOnMount: false,
  });

  const trips = useMemo(() => {
    const sent = pages.data?.pages.flat() ?? [];
    return [...unsent.filter((trip) => !sent.some(({ id }) => id === trip.id)), ...sent].sort(
      (a, b) => b.startedAt - a.startedAt,
    );
  }, [pages.data, unsent]);

  return {
    trips,
    isLoading: pages.isLoading || pages.isFetchingNextPage,
    error: pages.error,
    retry: () => void (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch()),
    loadMore() {
      if (pages.hasNextPage && !pages.isFetching && !pages.error) void pages.fetchNextPage();
    },
  };
}
