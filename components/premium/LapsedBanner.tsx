import type { ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";

/** Draws nothing unless premium has lapsed. */
export function LapsedBanner({ detail }: { detail: string }): ReactElement | null {
  const { requirePremium } = useGate();
  if (useAccount().membership !== "lapsed") return null;
  return (
    <Banner
      icon="lock-closed"
      tone="warning"
      title="Premium has ended"
      detail={detail}
      action={{ label: "Renew", onPress: requirePremium }}
    />
  );
}
