import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { boundsOf } from "@/core/geo/bounds";
import { ringOf, surroundingsOf } from "@/core/zones/geometry";
import type { DetourPreview } from "@/hooks/zones/useDetour";
import type { EditorCamera } from "@/hooks/zones/useEditorCamera";
import type { ZoneEditing } from "@/hooks/zones/useZoneEditor";
import { GUTTER } from "@/lib/theme";

interface Props {
  editing: ZoneEditing;
  view: EditorCamera;
  detour: DetourPreview;
}

export function EditorButtons({ editing, view, detour }: Props): ReactElement {
  const { editor, edit, validShape } = editing;
  const [showsTrip, setShowsTrip] = useState(false);

  const switchView = (): void => {
    if (!validShape) return;
    const lines = [detour.withoutZone, detour.withZone].flatMap((route) => route?.line ?? []);
    view.show(showsTrip ? surroundingsOf(validShape) : boundsOf([...lines, ...ringOf(validShape)]));
    setShowsTrip(!showsTrip);
  };

  return (
    <>
      {detour.withZone && (
        <View style={[styles.corner, styles.top]}>
          <IconButton
            kind="floating"
            icon={showsTrip ? "contract" : "expand"}
            label={showsTrip ? "Show the zone" : "Show the whole trip"}
            onPress={switchView}
          />
        </View>
      )}
      {editor.past.length > 0 && (
        <View style={[styles.corner, styles.bottom]}>
          <IconButton
            kind="floating"
            icon="arrow-undo"
            label="Undo"
            onPress={() => edit({ type: "undo" })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: GUTTER },
  top: { top: GUTTER },
  bottom: { bottom: 36 },
});
