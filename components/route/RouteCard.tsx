import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Route } from "@/core/routing/types";
import { describeCrossings, describeTradeOff } from "@/core/trip/routeWording";
import { listOf, formatDistance } from "@/core/wording";
import { formatDuration } from "@/lib/format";
import { ExposureBar, ExposureFigures } from "./Exposure";
import { SafetyBadge } from "./SafetyBadge";

interface Props {
  route: Route;
  isChosen: boolean;
  onChoose: () => void;
}

/** Only the chosen card shows its details, so that the others fit beside it. */
export function RouteCard({ route, isChosen, onChoose }: Props): ReactElement {
  return (
    <ChoiceCard isChosen={isChosen} onChoose={onChoose} style={styles.card}>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="heading">{formatDuration(route.durationS)}</Text>
        <Text variant="caption" ink="muted" style={styles.distance}>
          {formatDistance(route.distanceM)}
        </Text>
        <SafetyBadge label={route.label} />
      </View>
      <Text variant={isChosen ? "captionStrong" : "caption"}>{describeTradeOff(route)}</Text>
      <ExposureBar route={route} />
      <View style={styles.line}>
        <Text variant="small" ink="muted" style={styles.rest}>
          {route.via.length > 0 && `via ${listOf(route.via)}`}
        </Text>
        <Text variant="small">{describeCrossings(route)}</Text>
      </View>
      {isChosen && <ExposureFigures route={route} />}
      {isChosen &&
        route.notices.map(({ text }) => (
          <View key={text} style={styles.notice}>
            <Icon name="information-circle" size={16} ink="warning" />
            <Text variant="caption" style={styles.rest}>
              {text}
            </Text>
          </View>
        ))}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 8 },
  line: { flexDirection: "row", alignItems: "center", columnGap: 8 },
  wrapping: { flexWrap: "wrap" },
  distance: { flexGrow: 1 },
  rest: { flex: 1 },
  notice: { flexDirection: "row", gap: 6 },
});
