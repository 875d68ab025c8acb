import { useQuery } from "@tanstack/react-query";
import { PACK_FORMAT, sizeOf, type PackManifest } from "@/core/pack/manifest";
import { SECOND_MS } from "@/core/time";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";
import { downloadPack } from "@/services/offline/downloadPack";
import { deletePack, discardDownload } from "@/services/offline/packFolders";
import { usePackDownloadStore, usePackStore, type InstalledPack } from "@/store/packStore";
import { showError } from "@/store/toastStore";

const ASK_AGAIN_MS = 5 * SECOND_MS;

export interface PackProgress {
  bytesDone: number;
  bytes: number;
}

export interface OfflinePack {
  installed: InstalledPack | null;
  /** Undefined until the server answers, and null while it has no pack. */
  offered: PackManifest | null | undefined;
  hasUpdate: boolean;
  /** Of a download that is under way or was stopped. */
  progress: PackProgress | null;
  canDownload: boolean;
  error: unknown;
  /** Set while it is the question to the server that failed. */
  retry?: () => void;
  /** Set while downloading. */
  cancel?: () => void;
  download: () => void;
  discard: () => void;
  remove: () => void;
}

export function useOfflinePack(): OfflinePack {
  const { pack, files } = useServices();
  const { installed, unfinished } = usePackStore();
  const transfer = usePackDownloadStore();
  const isOnline = useIsOnline();
  const canDownload = useAccount().membership === "premium" && isOnline;
  const offer = useQuery({
    queryKey: ["pack", installed?.manifest.version],
    queryFn: pack.describe,
    enabled: canDownload,
    refetchInterval: ({ state }) => state.data === null && ASK_AGAIN_MS,
  });

  const running = transfer.state === "downloading" ? transfer : undefined;
  const failure = transfer.state === "failed" ? transfer.error : undefined;
  const offered = offer.data;
  return {
    installed,
    offered,
    hasUpdate:
      installed !== null &&
      offered?.format === PACK_FORMAT &&
      offered.version !== installed.manifest.version,
    progress: unfinished && {
      bytes: sizeOf(unfinished.manifest.parts, "bytes"),
      bytesDone:
        running?.bytesDone ||
        sizeOf(unfinished.manifest.parts.slice(0, unfinished.partsDone), "bytes"),
    },
    canDownload,
    error: failure ?? offer.error,
    retry: failure ? undefined : () => void offer.refetch(),
    cancel: running?.cancel,
    download: () => void downloadPack({ pack, files }),
    discard: () => void discardDownload(files).catch(showError),
    remove: () => void deletePack(files).catch(showError),
  };
}
