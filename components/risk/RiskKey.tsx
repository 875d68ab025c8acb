import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { LEVELS } from "@/core/risk/levels";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useRiskStore } from "@/store/riskStore";
import { LevelMark } from "./LevelMark";
import { LEVEL_WORDS } from "./levelWords";

// Any larger and the key would run under the map's buttons.
const MAX_SCALE = 1.15;

/** The short key that floats on the map while it shows risk zones. */
export function RiskKey(): ReactElement | null {
  const isLayerOn = usePreferencesStore((preferences) => preferences.showsRiskZones);
  const hasZones = useRiskStore(({ zones }) => zones.length > 0);
  if (!isLayerOn || !hasZones) return null;
  return (
    <Card isFloating accessible style={styles.key}>
      <Text variant="overline" ink="muted" maxFontSizeMultiplier={MAX_SCALE}>
        Reported crime
      </Text>
      <View style={styles.levels}>
        {LEVELS.map((level) => (
          <View key={level} style={styles.level}>
            <LevelMark level={level} size="small" />
            <Text variant="small" maxFontSizeMultiplier={MAX_SCALE}>
              {LEVEL_WORDS[level].name}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
  levels: { flexDirection: "row", gap: 12 },
  level: { flexDirection: "row", alignItems: "center", gap: 4 },
});
