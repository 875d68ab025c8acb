import { useCallback, useEffect } from "react";
import { useBeforeSignOut } from "@/hooks/account/useSignOut";
import { useServices } from "@/providers/services";
import { closeShare } from "@/store/shareStore";
import { runShares, sendStops } from "@/tasks/runShares";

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
