import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Guidance } from "@/core/guidance/guidance";
import { RADIUS } from "@/lib/theme";
import { GLANCE_TEXT } from "./glance";

const KMH_PER_MPS = 3.6;

export function SpeedPill({
  guidance: { hasSignal, motion },
}: {
  guidance: Guidance;
}): ReactElement {
  const kmh =
    hasSignal && motion.speedMps !== null ? Math.round(motion.speedMps * KMH_PER_MPS) : null;
  return (
    <Card
      isFloating
      accessible
      aria-label={kmh === null ? "Speed unknown" : `Speed ${kmh} km/h`}
      style={styles.pill}
    >
      <Text {...GLANCE_TEXT} variant="title">
        {kmh ?? "–"}
      </Text>
      <Text {...GLANCE_TEXT} variant="small" ink="muted" style={styles.unit}>
        km/h
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  unit: { marginTop: -3 },
});
