import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { PREMIUM_FEATURES, type PremiumFeature } from "@/lib/premiumFeatures";

/** Stands in for a premium feature. Its one action leads through sign-in and the paywall. */
export function PremiumWall({ feature }: { feature: PremiumFeature }): ReactElement {
  const { requirePremium } = useGate();
  const { icon, tone, headline, detail } = PREMIUM_FEATURES[feature];
  const label = useAccount().membership === "lapsed" ? "Renew Premium" : "Get Premium";
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={headline}
      detail={detail}
      action={{ label, onPress: () => requirePremium(feature) }}
    />
  );
}
