import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { Guidance } from "@/core/guidance/guidance";
import { distanceToM, remainingS } from "@/core/guidance/outlook";
import { SECOND_MS } from "@/core/time";
import { TRAFFIC_WORDING } from "@/core/trip/routeWording";
import { formatDistance } from "@/core/wording";
import { useNow } from "@/hooks/useNow";
import { formatClock, formatDuration } from "@/lib/format";
import { endDrive } from "@/tasks/drive/ending";
import { GLANCE_TEXT } from "./glance";

export function TripProgress({ guidance }: { guidance: Guidance }): ReactElement {
  const leftS = remainingS(guidance);
  const arriveAt = useNow(5 * SECOND_MS) + leftS * SECOND_MS;
  return (
    <View style={styles.bar}>
      <View accessible style={styles.figures}>
        <Text {...GLANCE_TEXT} variant="title">
          {formatDuration(leftS)} · {formatDistance(distanceToM(guidance, guidance.track.lengthM))}
        </Text>
        <Text {...GLANCE_TEXT} ink="muted">
          Arrive {formatClock(arriveAt)} · {TRAFFIC_WORDING[guidance.route.traffic]}
        </Text>
      </View>
      <Button label="End" kind="tinted" tone="danger" onPress={endDrive} style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 12 },
  figures: { flex: 1, paddingLeft: 4 },
  end: { minWidth: 84 },
});
