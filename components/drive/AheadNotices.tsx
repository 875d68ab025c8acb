import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { distanceToM, hazardsAhead, highRiskAhead } from "@/core/guidance/outlook";
import type { IconName } from "@/lib/message";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import type { Tone } from "@/lib/theme";
import type { ActiveDrive } from "@/store/driveStore";
import { countdown, GLANCE_TEXT } from "./glance";

/** The next hazard and the next high-risk zone, side by side. */
export function AheadNotices({ guidance, detour }: ActiveDrive): ReactElement | null {
  const hazard = hazardsAhead(guidance).find(({ id }) => id !== detour?.hazard.id);
  const zone = highRiskAhead(guidance);
  if (guidance.phase.kind === "offRoute" || (!hazard && !zone)) return null;
  return (
    <View style={styles.notices}>
      {hazard && (
        <Ahead {...REPORT_LOOKS[hazard.type]} metres={distanceToM(guidance, hazard.alongM)} />
      )}
      {zone && (
        <Ahead
          label="High-risk zone"
          icon="shield-half"
          tone="danger"
          metres={distanceToM(guidance, zone.fromM)}
        />
      )}
    </View>
  );
}

interface AheadProps {
  label: string;
  icon: IconName;
  tone: Tone;
  metres: number;
}

function Ahead({ label, icon, tone, metres }: AheadProps): ReactElement {
  return (
    <Card
      isFloating
      accessible
      aria-label={`${label} ahead: ${countdown(metres)}`}
      style={styles.notice}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text {...GLANCE_TEXT} variant="subheading">
          {countdown(metres)}
        </Text>
        <Text {...GLANCE_TEXT} variant="captionStrong" ink={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notices: { flexDirection: "row", gap: 8, pointerEvents: "none" },
  notice: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 14,
  },
  words: { flexShrink: 1 },
});
