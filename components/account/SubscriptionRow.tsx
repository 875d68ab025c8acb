import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Row } from "@/components/ui/Row";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { formatDate } from "@/lib/format";
import { useServices } from "@/providers/services";
import { useAccountStore } from "@/store/accountStore";
import { showError } from "@/store/toastStore";

export function SubscriptionRow(): ReactElement {
  const { store } = useServices().billing;
  const { requirePremium } = useGate();
  const expiresAt = useAccountStore(({ entitlement }) => entitlement?.expiresAt);
  const dated = (words: string): string | undefined =>
    expiresAt ? `${words} ${formatDate(expiresAt)}` : undefined;

  switch (useAccount().membership) {
    case "premium":
      return (
        <Row
          icon="card-outline"
          label="Manage subscription"
          detail={dated("Paid until")}
          onPress={() => Linking.openURL(store.subscriptionsUrl).catch(showError)}
        />
      );
    case "lapsed":
      return (
        <Row
          icon="sparkles-outline"
          label="Renew Premium"
          detail={dated("Ended on")}
          onPress={requirePremium}
        />
      );
    default:
      return (
        <Row
          icon="sparkles-outline"
          label="Get Premium"
          detail="Your own zones, voice and more"
          onPress={requirePremium}
        />
      );
  }
}
