import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { SheetHeader } from "@/components/ui/SheetHeader";
import { Text } from "@/components/ui/Text";
import { isRefusal, messageFor } from "@/core/refusal";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import { usePositionStore } from "@/store/positionStore";

export function OriginNeeded(): ReactElement {
  const isAllowed = usePositionStore((position) => position.permission === "granted");
  const allowLocation = useAllowLocation();
  return (
    <View style={styles.problem}>
      <SheetHeader
        leading={<IconTile icon="locate" shape="tile" />}
        title="Where are you starting?"
        subtitle={isAllowed ? "Still looking for your position" : "Location is off for Ompad"}
      />
      <Button label="Type a starting point" onPress={() => router.push("/search?field=from")} />
      {!isAllowed && (
        <Button label="Turn on location" kind="plain" size="small" onPress={allowLocation} />
      )}
    </View>
  );
}

export function RouteFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const isFinal = isRefusal(error, "outsideCoverage", "noRoute");
  return (
    <View style={styles.problem}>
      <SheetHeader
        leading={<IconTile icon={isFinal ? "map" : "cloud-offline"} tone="warning" shape="tile" />}
        title={isFinal ? "No route to show" : "Couldn't plan your route"}
      />
      <Text role="alert" style={styles.reason}>
        {messageFor(error)}
      </Text>
      {isFinal ? (
        <Button label="Choose another place" onPress={() => router.push("/search?field=to")} />
      ) : (
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: 16 },
  reason: { marginHorizontal: 4 },
});
