import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { useStartReport } from "@/hooks/reports/useStartReport";
import { GUTTER } from "@/lib/theme";
import { LayersSheet } from "./LayersSheet";

export function MapButtons({ onRecentre }: { onRecentre: () => void }): ReactElement {
  const startReport = useStartReport();
  const [showsLayers, setShowsLayers] = useState(false);
  return (
    <View style={styles.stack}>
      <IconButton
        kind="floating"
        icon="layers-outline"
        label="Map layers"
        onPress={() => setShowsLayers(true)}
      />
      <IconButton
        kind="floating"
        icon="warning"
        ink="warning"
        label="Report"
        onPress={startReport}
      />
      <IconButton
        kind="floating"
        icon="locate"
        ink="accent"
        label="Recentre"
        onPress={onRecentre}
      />
      {showsLayers && <LayersSheet onClose={() => setShowsLayers(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", right: GUTTER, bottom: 36, gap: 12 },
});
