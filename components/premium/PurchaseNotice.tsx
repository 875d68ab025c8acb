import type { ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import type { PurchaseControl, PurchaseOutcome } from "@/hooks/account/usePurchase";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Message } from "@/lib/message";

const OFFLINE: Message = {
  icon: "cloud-offline",
  tone: "warning",
  title: "Subscribing needs a connection.",
};

const OUTCOMES: Partial<Record<PurchaseOutcome, Message>> = {
  pending: {
    icon: "hourglass",
    tone: "accent",
    title: "Waiting for your payment",
    detail: "Premium starts once the store confirms it.",
  },
  nothingActive: {
    icon: "information-circle",
    tone: "warning",
    title: "This phone's store account has no active subscription.",
  },
};

export function PurchaseNotice({
  outcome,
  error,
}: Pick<PurchaseControl, "outcome" | "error">): ReactElement | null {
  const message = useIsOnline() ? outcome && OUTCOMES[outcome] : OFFLINE;
  if (error) return <ErrorBanner error={error} />;
  return message ? <Banner {...message} /> : null;
}
