import { useCallback } from "react";
import type { RouteRequest } from "@/core/api/routing";
import type { Plan } from "@/core/routing/types";
import { useServices } from "@/providers/services";
import { planFromPack } from "@/services/offline/planFromPack";
import { askServerOrPack } from "@/services/offline/takeover";

/** Plans on the server, or from the pack when the server is out of reach. A stable function. */
export function usePlanRoute(): (request: RouteRequest) => Promise<Plan> {
  const { routing, files } = useServices();
  return useCallback(
    (request) =>
      askServerOrPack(files, {
        server: () => routing.plan(request),
        pack: (pack) => planFromPack(pack, request),
      }),
    [routing, files],
  );
}
