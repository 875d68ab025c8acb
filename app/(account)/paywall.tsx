import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignedOutScreen } from "@/components/account/SignedOutScreen";
import { Checkout } from "@/components/premium/Checkout";
import { FeatureList } from "@/components/premium/FeatureList";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";
import { useGateExit } from "@/hooks/account/useGate";

const TITLE = "Ompad Premium";

export default function PaywallScreen(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const { user, membership } = useAccount();
  useGateExit("/paywall", membership === "premium");
  if (!user) return <SignedOutScreen title={TITLE} />;
  return (
    <Screen title={TITLE} footer={<Checkout />}>
      <FeatureList wanted={feature} />
    </Screen>
  );
}
