import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/providers/services";
import { showError } from "@/store/toastStore";

export function DeletionEffects({ email }: { email: string }): ReactElement {
  const { store } = useServices().billing;
  return (
    <>
      <Text>
        This deletes <Text variant="label">{email}</Text> for good.
      </Text>
      <Banner
        icon="card"
        tone="warning"
        title="This doesn't cancel a subscription"
        detail={`If you have one, cancel it in ${store.name} to stop being charged.`}
        action={{
          label: "Open",
          onPress: () => Linking.openURL(store.subscriptionsUrl).catch(showError),
        }}
      />
      <Section>
        <Row
          icon="trash-outline"
          label="Your data is erased"
          detail="Zones, favourites, trips, reports, photos and votes"
        />
        <Row icon="stop-circle-outline" label="Sharing and alerts end at once" />
        <Row
          icon="eye-off-outline"
          label="Confirmed reports stay"
          detail="They no longer link to you"
        />
      </Section>
    </>
  );
}
