import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { PIN_RING, RADIUS, withOpacity } from "@/lib/theme";
import type { MapPin } from "@/providers/map";
import { usePositionStore } from "@/store/positionStore";

export function useDriverPin(): MapPin | null {
  const at = usePositionStore((state) => state.fix?.at);
  return useMemo(
    () => (at ? { id: "driver", at, label: "Your position", face: <PositionDot /> } : null),
    [at],
  );
}

function PositionDot(): ReactElement {
  const { accent } = useColors();
  return (
    <View style={[styles.halo, { backgroundColor: withOpacity(accent, 0.2) }]}>
      <View style={[styles.dot, { backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 8, borderRadius: RADIUS.pill },
  dot: { width: 20, height: 20, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: PIN_RING },
});
