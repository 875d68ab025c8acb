import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { durationS, type TripFigures } from "@/core/history/trip";
import { formatDistance } from "@/core/wording";
import { formatDuration } from "@/lib/format";

export function TripStats(trip: TripFigures): ReactElement {
  return (
    <Card style={styles.stats}>
      <Stat value={formatDuration(durationS(trip))} label="Duration" />
      <Stat value={formatDistance(trip.distanceM)} label="Distance" />
      <Stat value={String(trip.hazardsAvoided)} label="Hazards avoided" />
    </Card>
  );
}

function Stat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <Text variant="heading" isCentred>
        {value}
      </Text>
      <Text variant="caption" ink="muted" isCentred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: "row", gap: 8, paddingVertical: 12, paddingHorizontal: 8 },
  stat: { flexGrow: 1, flexShrink: 1 },
});
