import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { LEVELS } from "@/core/risk/levels";
import type { RiskLevel } from "@/core/risk/types";
import type { Route } from "@/core/routing/types";
import { formatDistance } from "@/core/wording";
import { useColors } from "@/hooks/useColors";
import { RADIUS } from "@/lib/theme";

function levelsCrossed({ metresByLevel }: Route): RiskLevel[] {
  return LEVELS.filter((level) => metresByLevel[level] > 0);
}

/** The share of the route that lies in each risk level. */
export function ExposureBar({ route }: { route: Route }): ReactElement {
  const colors = useColors();
  const trackColor = route.label === "Clear" ? colors.success : colors.outline;
  return (
    <View style={[styles.bar, { backgroundColor: trackColor }]}>
      {levelsCrossed(route).map((level) => {
        const percent = (100 * route.metresByLevel[level]) / route.distanceM;
        const backgroundColor = colors.risk[level];
        return (
          <View key={level} style={[styles.part, { width: `${percent}%`, backgroundColor }]} />
        );
      })}
    </View>
  );
}

export function ExposureFigures({ route }: { route: Route }): ReactElement | null {
  const colors = useColors();
  const levels = levelsCrossed(route);
  if (levels.length === 0) return null;
  return (
    <View style={styles.figures}>
      {levels.map((level) => (
        <View key={level} style={styles.figure}>
          <View style={[styles.dot, { backgroundColor: colors.risk[level] }]} />
          <Text variant="small">
            Level {level}: {formatDistance(route.metresByLevel[level])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 6,
    marginVertical: 2,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  part: { minWidth: 4 },
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 2 },
  figure: { flexDirection: "row", alignItems: "center", gap: 4 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
