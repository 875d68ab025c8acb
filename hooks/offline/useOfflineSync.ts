import { router } from "expo-router";
import { useEffect } from "react";
import { SECOND_MS } from "@/core/time";
import { useAccount } from "@/hooks/account/useAccount";
import { useReportCacheSync } from "@/hooks/reports/useReportCacheSync";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import { deletePack, tidyPacks } from "@/services/offline/packFolders";
import { askServer } from "@/services/offline/takeover";
import { hasAnyPack, readyPack, usePackDownloadStore, usePackStore } from "@/store/packStore";
import { useReachStore } from "@/store/reachStore";
import { showError, showToast } from "@/store/toastStore";

const PROBE_EVERY_MS = 15 * SECOND_MS;

/** Keeps the phone ready to go offline, and notices when the server is back. */
export function useOfflineSync(): void {
  const { files } = useServices();
  useEffect(() => void tidyPacks(files).catch(showError), [files]);
  useReportCacheSync(usePackStore(hasAnyPack));
  usePackRemovalOnSignOut();
  useServerProbe();
  useOutdatedPackNotice();
}

/** The pack outlasts a lapse, but not the account that paid for it. */
function usePackRemovalOnSignOut(): void {
  const { files } = useServices();
  const isGuest = useAccount().user === null;
  const download = usePackDownloadStore((transfer) => (isGuest ? transfer : null));
  const hasPack = usePackStore(hasAnyPack);
  useEffect(() => {
    if (download?.state === "downloading") download.cancel();
    else if (isGuest && hasPack) deletePack(files).catch(showError);
  }, [isGuest, hasPack, download, files]);
}

function useServerProbe(): void {
  const { routing } = useServices();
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

/** Otherwise the driver would find out only when the signal had gone. */
function useOutdatedPackNotice(): void {
  const isOutdated = usePackStore((packs) => packs.installed !== null && !readyPack(packs));
  const isPremium = useAccount().membership === "premium";
  useEffect(() => {
    if (!isOutdated || !isPremium) return;
    showToast("Your offline map needs an update", {
      label: "Open",
      onPress: () => router.navigate("/offline-maps"),
    });
  }, [isOutdated, isPremium]);
}
