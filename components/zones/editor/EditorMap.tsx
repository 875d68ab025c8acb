import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapCredits } from "@/components/map/MapCredits";
import { MetroMap } from "@/components/map/MetroMap";
import type { LngLat } from "@/core/geo/types";
import { handlesOf, midpointsOf } from "@/core/zones/handles";
import { projectionOf } from "@/core/zones/projection";
import type { DetourPreview } from "@/hooks/zones/useDetour";
import type { EditorCamera } from "@/hooks/zones/useEditorCamera";
import type { ZoneEditing } from "@/hooks/zones/useZoneEditor";
import { EditorButtons } from "./EditorButtons";
import { HandleTargets } from "./HandleTargets";
import { useEditorAreas, useEditorLines, useEditorPins } from "./useEditorLayers";

interface Props {
  zoneId: string;
  editing: ZoneEditing;
  view: EditorCamera;
  detour: DetourPreview;
}

export function EditorMap({ zoneId, editing, view, detour }: Props): ReactElement {
  const { drawing } = editing.editor;
  const { viewport } = view;
  const [isMoving, setMoving] = useState(false);
  const handles = useMemo(
    () => [
      ...handlesOf(drawing),
      ...(viewport ? midpointsOf(drawing, projectionOf(viewport)) : []),
    ],
    [drawing, viewport],
  );

  const onTap = (at: LngLat): void => {
    editing.edit({ type: "tapMap", at });
    if (drawing.kind === "Circle" && !drawing.centre) view.keepInReach(at, drawing.radiusM);
  };

  return (
    <View style={styles.frame}>
      <MetroMap
        camera={view.camera}
        areas={useEditorAreas(zoneId, editing)}
        lines={useEditorLines(editing, detour)}
        pins={useEditorPins(editing, handles)}
        showsOwnZones={false}
        // A report's pin would swallow the tap meant for a corner.
        showsReports={false}
        showsTraffic={false}
        onTap={onTap}
        onMoveStart={() => setMoving(true)}
        onViewportChange={(resting) => {
          setMoving(false);
          view.setViewport(resting);
        }}
      />
      {viewport && (
        <HandleTargets
          handles={handles}
          viewport={viewport}
          isMapMoving={isMoving}
          edit={editing.edit}
        />
      )}
      <MapCredits bottom={0} />
      <EditorButtons editing={editing} view={view} detour={detour} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
});
