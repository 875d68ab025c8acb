import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { Detour } from "@/core/guidance/detour";
import { formatDistance } from "@/core/wording";
import { formatDuration } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { changeDrive, switchRoute } from "@/store/driveStore";
import { GLANCE_TEXT } from "./glance";

const NOTICEABLE_S = 30;

export function DetourCard({
  detour,
  hazardInM,
}: {
  detour: Detour;
  hazardInM: number;
}): ReactElement {
  const { hazard, directions, extraS, warning } = detour;
  const { label, icon, tone } = REPORT_LOOKS[hazard.type];
  return (
    <Card isFloating style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.fill}>
          <Text {...GLANCE_TEXT} variant="subheading">
            {label} in {formatDistance(hazardInM)}
          </Text>
          <Text {...GLANCE_TEXT} ink="muted">
            The way around{" "}
            {extraS < NOTICEABLE_S ? "is no slower" : `adds ${formatDuration(extraS)}`}
          </Text>
          {warning !== null && (
            <Text {...GLANCE_TEXT} variant="captionStrong" ink="danger">
              {warning}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Keep route"
          kind="tinted"
          size="small"
          onPress={() => changeDrive({ detour: null })}
          style={styles.fill}
        />
        <Button
          label="Go around"
          size="small"
          onPress={() => switchRoute(directions)}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12, paddingTop: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
});
