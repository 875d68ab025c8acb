import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { RiskLevel } from "@/core/risk/types";
import { useColors } from "@/hooks/useColors";
import { FONTS, withOpacity } from "@/lib/theme";

const SIDES = { small: 18, medium: 28, large: 44 };

interface Props {
  level: RiskLevel | null;
  size?: keyof typeof SIDES;
}

/** A level's number on a patch that looks like its zones. */
export function LevelMark({ level, size = "medium" }: Props): ReactElement {
  const colors = useColors();
  const color = level ? colors.risk[level] : colors.outline;
  const side = SIDES[size];
  const patch = {
    width: side,
    height: side,
    borderRadius: side * 0.3,
    borderColor: color,
    backgroundColor: withOpacity(color, 0.25),
  };
  const number = { fontSize: Math.max(11, side / 2), lineHeight: side - 3 };
  return (
    <View
      accessible
      role="img"
      aria-label={level ? `Level ${level}` : "No level"}
      style={[styles.patch, patch]}
    >
      <Text allowFontScaling={false} style={[styles.number, number]}>
        {level ?? "–"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  patch: { alignItems: "center", justifyContent: "center", borderWidth: 1.5 },
  number: { fontFamily: FONTS.bold },
});
