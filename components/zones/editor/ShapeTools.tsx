import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Slider } from "@/components/ui/Slider";
import { Text } from "@/components/ui/Text";
import { RADIUS_STEP_M } from "@/core/zones/drawing";
import { MAX_RADIUS_M, MIN_RADIUS_M } from "@/core/zones/schemas";
import { describeRadius } from "@/core/zones/wording";
import type { EditorCamera } from "@/hooks/zones/useEditorCamera";
import type { ZoneEditing } from "@/hooks/zones/useZoneEditor";

interface Props {
  editing: ZoneEditing;
  view: EditorCamera;
}

/** A circle's slider or a polygon's buttons. Both are one height, so that the map stays put. */
export function ShapeTools({ editing: { editor, edit }, view }: Props): ReactElement {
  const { drawing } = editor.drag ?? editor;
  if (drawing.kind === "Polygon") {
    const look = { kind: "tinted", tone: "zone", size: "small", style: styles.grows } as const;
    return (
      <View style={styles.row}>
        <Button
          {...look}
          label="Remove corner"
          icon="remove-circle-outline"
          isDisabled={editor.selectedCorner === null}
          onPress={() => edit({ type: "removeCorner" })}
        />
        <Button
          {...look}
          label="Start over"
          icon="trash-outline"
          isDisabled={drawing.corners.length === 0}
          onPress={() => edit({ type: "clear" })}
        />
      </View>
    );
  }

  const finishSlide = (radiusM: number): void => {
    edit({ type: "slide", radiusM });
    edit({ type: "letGo" });
    if (drawing.centre) view.keepInReach(drawing.centre, radiusM);
  };
  return (
    <View style={styles.row}>
      <Text variant="caption" ink="muted">
        {describeRadius(MIN_RADIUS_M)}
      </Text>
      <View style={styles.grows}>
        <Slider
          label="Radius"
          tone="zone"
          value={drawing.radiusM}
          min={MIN_RADIUS_M}
          max={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          isDisabled={!drawing.centre}
          onChange={(radiusM) => edit({ type: "slide", radiusM })}
          onRelease={finishSlide}
        />
      </View>
      <Text variant="caption" ink="muted">
        {describeRadius(MAX_RADIUS_M)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  grows: { flexGrow: 1, flexShrink: 1 },
});
