import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Route } from "@/core/routing/types";
import { describeTradeOff } from "@/core/trip/routeWording";
import { listOf } from "@/core/wording";
import { formatDistance, formatDuration } from "@/lib/format";
import { ExposureBar } from "./ExposureBar";
import { SafetyBadge } from "./SafetyBadge";

interface Props {
  route: Route;
  isChosen: boolean;
  onChoose: () => void;
}

export function RouteCard({ route, isChosen, onChoose }: Props): ReactElement {
  const via = route.via.length > 0 ? ` via ${listOf(route.via)}` : "";
  return (
    <ChoiceCard isChosen={isChosen} onChoose={onChoose} style={styles.card}>
      <View style={styles.headline}>
        <Text variant="heading">{formatDuration(route.durationS)}</Text>
        <SafetyBadge label={route.label} />
      </View>
      <Text variant="caption" ink="muted">
        {formatDistance(route.distanceM) + via}
      </Text>
      <Text variant="captionStrong">{describeTradeOff(route)}</Text>
      <ExposureBar route={route} />
      {route.notices.map(({ text }) => (
        <View key={text} style={styles.notice}>
          <Icon name="information-circle" size={16} ink="warning" />
          <Text variant="caption" style={styles.noticeText}>
            {text}
          </Text>
        </View>
      ))}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  notice: { flexDirection: "row", gap: 6, marginTop: 6 },
  noticeText: { flex: 1 },
});
