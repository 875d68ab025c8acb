import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useBackButton } from "@/hooks/useBackButton";
import { useColors } from "@/hooks/useColors";
import { TOUCH_TARGET } from "@/lib/theme";
import { closeTrip, useTripStore } from "@/store/tripStore";

export function TripCard(): ReactElement | null {
  const { origin, destination, startFix } = useTripStore();
  const { hairline } = useColors();
  useBackButton(closeTrip);
  if (!destination) return null;
  return (
    <Card isFloating style={styles.card}>
      <IconButton label="Close route" icon="chevron-back" onPress={closeTrip} />
      <View style={styles.ends}>
        <TripEnd
          field="from"
          name={origin?.name ?? (startFix ? "Your location" : "Choose a start")}
        />
        <View style={[styles.hairline, { backgroundColor: hairline }]} />
        <TripEnd field="to" name={destination.name} />
      </View>
      <FavouriteButton place={destination} />
    </Card>
  );
}

function TripEnd({ field, name }: { field: "from" | "to"; name: string }): ReactElement {
  const isOrigin = field === "from";
  return (
    <Touchable
      aria-label={`${isOrigin ? "From" : "To"} ${name}`}
      onPress={() => router.push({ pathname: "/search", params: { field } })}
      style={styles.end}
    >
      <Icon name={isOrigin ? "ellipse" : "square"} size={11} ink={isOrigin ? "muted" : "accent"} />
      <Text variant={isOrigin ? "body" : "label"} numberOfLines={1} style={styles.ends}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
  ends: { flex: 1 },
  end: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: TOUCH_TARGET },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: 21 },
});
