import { useCallback, useEffect } from "react";
import { useServices } from "@/providers/services";
import { closeShare } from "@/store/shareStore";
import { runShares, sendStops } from "@/tasks/runShares";
import { useBeforeSignOut } from "./useSignOut";

export function useShareSync(): void {
  const { sharing, location } = useServices();
  useEffect(() => runShares({ sharing, location }), [sharing, location]);
  useBeforeSignOut(
    useCallback(() => {
      closeShare();
      return sendStops(sharing);
    }, [sharing]),
  );
}
