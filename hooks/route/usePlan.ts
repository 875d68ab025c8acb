import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { RouteRequest } from "@/core/api/routing";
import type { Plan } from "@/core/routing/types";
import { useZonesRevision } from "@/hooks/zones/useZonesRevision";
import { usePlanRoute } from "./usePlanRoute";

/**
 * Plans again whenever the request or the driver's zones change. Each reply is kept under the
 * question that it answers, so a late one can't overwrite a newer one. While the same trip is
 * replanned, the earlier plan stays as `data` with `isPlaceholderData` set.
 */
export function usePlan(request: RouteRequest | null): UseQueryResult<Plan> {
  const planRoute = usePlanRoute();
  const zonesRevision = useZonesRevision();
  return useQuery({
    queryKey: ["plan", request, zonesRevision] as const,
    queryFn: request ? () => planRoute(request) : skipToken,
    staleTime: Infinity,
    // A plan made from the pack may rest on zones and reports that are days old.
    refetchOnReconnect: "always",
    // Comparing thousands of points costs more than drawing them again.
    structuralSharing: false,
    placeholderData: (earlierPlan, earlierQuery) =>
      earlierQuery?.queryKey[1]?.to === request?.to ? earlierPlan : undefined,
  });
}
