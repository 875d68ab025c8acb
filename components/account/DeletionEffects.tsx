import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/providers/services";
import { showError } from "@/store/toastStore";

export function DeletionEffects({ email }: { email: string }): ReactElement {
  const { store } = useServices().billing;
  return (
    <>
      <Text>
        This deletes <Text variant="label">{email}</Text> for good, with its zones, favourites,
        trips, reports, photos and votes. Sharing and alerts end at once. Reports that other drivers
        confirmed stay on the map, with no link to you.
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
    </>
  );
}
