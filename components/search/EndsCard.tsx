import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { goBack } from "@/components/ui/Screen";
import type { TripDraft } from "@/hooks/search/useTripDraft";
import { useColors } from "@/hooks/useColors";
import { GUTTER } from "@/lib/theme";
import { EndField } from "./EndField";

export function EndsCard({ draft }: { draft: TripDraft }): ReactElement {
  const colors = useColors();
  return (
    <Card isFloating style={styles.card}>
      <IconButton label="Back" icon="chevron-back" onPress={goBack} />
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.muted }]} />
        <View style={[styles.line, { backgroundColor: colors.outline }]} />
        <View style={[styles.square, { backgroundColor: colors.accent }]} />
      </View>
      <View style={styles.fields}>
        <EndField field="from" draft={draft} />
        <View style={[styles.hairline, { backgroundColor: colors.hairline }]} />
        <EndField field="to" draft={draft} />
      </View>
      <IconButton
        label="Swap start and destination"
        icon="swap-vertical"
        ink="accent"
        onPress={draft.swap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: GUTTER,
    marginVertical: 12,
    paddingHorizontal: 4,
  },
  rail: { alignItems: "center", gap: 5, marginRight: 12 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  line: { width: 2, height: 30, borderRadius: 1 },
  square: { width: 9, height: 9, borderRadius: 1 },
  fields: { flex: 1 },
  hairline: { height: StyleSheet.hairlineWidth },
});
