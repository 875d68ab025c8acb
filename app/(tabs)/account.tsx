import { router } from "expo-router";
import type { ReactElement } from "react";
import { ProfileCard } from "@/components/account/ProfileCard";
import { SubscriptionRow } from "@/components/account/SubscriptionRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useAccount } from "@/hooks/account/useAccount";

export default function AccountScreen(): ReactElement {
  const { user } = useAccount();
  return (
    <Screen kind="tab" title="Account">
      <ProfileCard />
      <Section title="Premium">
        <SubscriptionRow />
        <Row
          icon="cloud-download-outline"
          label="Offline maps"
          onPress={() => router.push("/offline-maps")}
        />
      </Section>
      <Section title="App">
        {user && (
          <Row icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
        )}
        {user?.role === "moderator" && (
          <Row
            icon="shield-checkmark-outline"
            label="Moderation"
            onPress={() => router.push("/moderation")}
          />
        )}
        <Row
          icon="information-circle-outline"
          label="About Ompad"
          onPress={() => router.push("/about")}
        />
      </Section>
    </Screen>
  );
}
