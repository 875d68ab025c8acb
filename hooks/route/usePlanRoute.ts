import { useCallback } from "react";
import type { RouteRequest } from "@/core/api/routing";
import type { Plan } from "@/core/routing/types";
import { useServices } from "@/providers/services";
import { planFromPack } from "@/services/offline/planFromPack";
import { askServerOrPack } from "@/services/offline/takeover";
import { currentAccount } from "@/store/accountStore";
import { useConnectionStore } from "@/store/connectionStore";

/** Plans on the server, or from the pack when the server is out of reach. A stable function. */
export function usePlanRoute(): (request: RouteRequest) => Promise<Plan> {
  const { routing, files } = useServices();
  return useCallback(
    (request) => {
      const server = (): Promise<Plan> => routing.plan(request);
      // The pack would only refuse this driver, so a slow server gets its full time.
      if (useConnectionStore.getState().isOnline && currentAccount().membership !== "premium") {
        return server();
      }
      return askServerOrPack(files, { server, pack: (pack) => planFromPack(pack, request) });
    },
    [routing, files],
  );
}
