import { useEffect } from "react";
import { SECOND_MS } from "@/core/time";
import { useServices } from "@/providers/services";
import { tidyPacks } from "@/services/offline/packFolders";
import { askServer } from "@/services/offline/takeover";
import { usePackStore } from "@/store/packStore";
import { useReachStore } from "@/store/reachStore";
import { showError } from "@/store/toastStore";
import { useIsOnline } from "./useIsOnline";
import { useReportCacheSync } from "./useReportCacheSync";

const PROBE_EVERY_MS = 15 * SECOND_MS;

/** Keeps the phone ready to go offline, and notices when the server is back. */
export function useOfflineSync(): void {
  const { files, routing } = useServices();
  useEffect(() => void tidyPacks(files).catch(showError), [files]);
  useReportCacheSync(usePackStore(({ installed, unfinished }) => Boolean(installed ?? unfinished)));

  const isOutOfReach = useReachStore((reach) => reach.isOutOfReach);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOutOfReach || !isOnline) return;
    const timer = setInterval(
      () => askServer(routing.describeMetro).catch(showError),
      PROBE_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [isOutOfReach, isOnline, routing]);
}
