import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { goBack } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import type { ZoneEditing } from "@/hooks/zones/useZoneEditor";

const KINDS = ["Circle", "Polygon"] as const;

interface Props {
  editing: ZoneEditing;
  onSearch: () => void;
}

export function EditorHeader({ editing: { editor, edit }, onSearch }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={goBack} />
      <View style={styles.kinds}>
        <Segmented
          options={KINDS}
          chosen={editor.drawing.kind}
          onChoose={(kind) => edit({ type: "chooseKind", kind })}
        />
      </View>
      <IconButton label="Search for a place" icon="search" onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  kinds: { flex: 1 },
});
