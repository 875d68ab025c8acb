import { MINUTE_MS } from "@/core/time";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/lib/format";
import type { Message } from "@/lib/message";
import { useReportCacheStore } from "@/store/reportCacheStore";
import { usePackInUse } from "./usePackInUse";

const NO_CONNECTION: Message = {
  icon: "cloud-offline",
  tone: "warning",
  title: "No connection",
  detail: "Search and new routes are unavailable",
};

/** What the lack of a connection means for this driver. */
export function useConnectionMessage(): Message | null {
  const isOnline = useIsOnline();
  const pack = usePackInUse();
  const { membership } = useAccount();
  const freshAt = useReportCacheStore((cache) => (pack ? cache.freshAt : null));
  const now = useNow(MINUTE_MS);

  if (!pack) return isOnline ? null : NO_CONNECTION;
  if (membership !== "premium") return { ...NO_CONNECTION, detail: "Offline routes need Premium" };
  if (freshAt === null) {
    return { ...NO_CONNECTION, detail: "Connect once to save zones and reports" };
  }
  return {
    icon: "cloud-offline",
    tone: "accent",
    title: "Using your offline map",
    detail: `Zones and reports updated ${formatAge(freshAt, now)}`,
  };
}
