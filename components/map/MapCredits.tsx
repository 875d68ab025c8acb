import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { METRO } from "@/core/metro/metro";
import { useColors } from "@/hooks/useColors";
import { withOpacity } from "@/lib/theme";
import { useMetroStore } from "@/store/metroStore";

export function MapCredits({ bottom }: { bottom: number }): ReactElement {
  const isSample = useMetroStore((metro) => metro.manifest?.isSample);
  const colors = useColors();
  const backgroundColor = isSample ? colors.warning : withOpacity(colors.card, 0.8);
  return (
    <Text
      variant="small"
      ink={isSample ? "onTone" : "text"}
      style={[styles.credits, { bottom, backgroundColor }]}
    >
      {isSample ? "Sample roads: not for driving" : `${METRO.credits.map} · SAPS`}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The left corner belongs to the base map's own logo.
  credits: {
    position: "absolute",
    right: 0,
    margin: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    pointerEvents: "none",
  },
});
