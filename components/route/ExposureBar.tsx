import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { Route } from "@/core/routing/types";
import { describeCrossings } from "@/core/trip/routeWording";
import { useColors } from "@/hooks/useColors";
import { formatDistance } from "@/lib/format";
import { RADIUS } from "@/lib/theme";

/** How much of the route lies in each risk level. */
export function ExposureBar({ route }: { route: Route }): ReactElement {
  const colors = useColors();
  const { metresByLevel, distanceM, label } = route;
  const levels = ([3, 2, 1] as const).filter((level) => metresByLevel[level] > 0);
  return (
    <View style={styles.exposure}>
      <View
        style={[
          styles.bar,
          { backgroundColor: label === "Clear" ? colors.success : colors.outline },
        ]}
      >
        {levels.map((level) => (
          <View
            key={level}
            style={[
              styles.part,
              {
                width: `${(100 * metresByLevel[level]) / distanceM}%`,
                backgroundColor: colors.risk[level],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.figures}>
        <Text variant="small">{describeCrossings(route)}</Text>
        {levels.map((level) => (
          <View key={level} style={styles.figure}>
            <View style={[styles.dot, { backgroundColor: colors.risk[level] }]} />
            <Text variant="small" ink="muted">
              Level {level}: {formatDistance(metresByLevel[level])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  exposure: { gap: 6, marginTop: 4 },
  bar: { flexDirection: "row", height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
  part: { minWidth: 4 },
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 2 },
  figure: { flexDirection: "row", alignItems: "center", gap: 4 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
