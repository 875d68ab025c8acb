import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { PackProgress } from "@/hooks/offline/useOfflinePack";
import { useColors } from "@/hooks/useColors";
import { formatSize } from "@/lib/formatSize";
import { RADIUS } from "@/lib/theme";

interface Props extends PackProgress {
  isRunning: boolean;
}

export function DownloadProgress({ bytesDone, bytes, isRunning }: Props): ReactElement {
  const colors = useColors();
  const percent = Math.floor((100 * bytesDone) / bytes);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Download"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={[styles.bar, { backgroundColor: colors.hairline }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: isRunning ? colors.accent : colors.muted },
          ]}
        />
      </View>
      <View style={styles.figures}>
        <Text variant="captionStrong">
          {isRunning ? `Downloading ${percent}%` : `Stopped at ${percent}%`}
        </Text>
        <Text variant="caption" ink="muted">
          {formatSize(bytesDone)} of {formatSize(bytes)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
  figures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
