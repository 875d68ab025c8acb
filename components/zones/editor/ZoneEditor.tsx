import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { OnSheetContext } from "@/components/ui/Card";
import type { Place } from "@/core/places/types";
import { shapeOf } from "@/core/zones/drawing";
import { hasChanges } from "@/core/zones/editor";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useDetour } from "@/hooks/zones/useDetour";
import { useEditorCamera } from "@/hooks/zones/useEditorCamera";
import type { EditorStart } from "@/hooks/zones/useEditorLink";
import { useZoneEditor } from "@/hooks/zones/useZoneEditor";
import { useZoneSave } from "@/hooks/zones/useZoneSave";
import { EditorHeader } from "./EditorHeader";
import { EditorMap } from "./EditorMap";
import { EditorPanel } from "./EditorPanel";
import { EditorSearch } from "./EditorSearch";
import { editorStatus } from "./editorStatus";
import { LeaveGuard } from "./LeaveGuard";
import { SaveButton } from "./SaveButton";
import { ShapeTools } from "./ShapeTools";

const FOUND_PLACE_RADIUS_M = 500;

export function ZoneEditor({ start }: { start: EditorStart }): ReactElement {
  const editing = useZoneEditor(start.drawing);
  const { editor, edit, problem, validShape } = editing;
  const { drawing, drag } = editor;
  const shape = drag ? shapeOf(drag.drawing) : validShape;
  const view = useEditorCamera(start);
  const detour = useDetour(start.zoneId, validShape);
  const saving = useZoneSave(start.zoneId, validShape);
  const isOnline = useIsOnline();
  const [isSearching, setSearching] = useState(false);
  const status = editorStatus({
    editor,
    problem,
    isOnline,
    isZoneOff: saving.savedZone?.enabled === false,
    saveError: saving.error,
    outcome: detour.outcome,
  });

  const goTo = ({ at }: Place): void => {
    setSearching(false);
    if (drawing.kind === "Circle") edit({ type: "tapMap", at });
    view.keepInReach(at, drawing.kind === "Circle" ? drawing.radiusM : FOUND_PLACE_RADIUS_M);
  };

  return (
    <>
      <SafeAreaView
        aria-hidden={isSearching}
        style={[styles.screen, { backgroundColor: useColors().card }]}
      >
        <OnSheetContext value>
          <EditorHeader editing={editing} onSearch={() => setSearching(true)} />
        </OnSheetContext>
        <EditorMap zoneId={start.zoneId} editing={editing} view={view} detour={detour} />
        <EditorPanel name={saving.savedZone?.name ?? "New zone"} shape={shape} status={status}>
          <ShapeTools editing={editing} view={view} />
          <SaveButton saving={saving} isDisabled={!validShape || !isOnline} />
        </EditorPanel>
      </SafeAreaView>
      {isSearching && <EditorSearch onPick={goTo} onClose={() => setSearching(false)} />}
      <LeaveGuard asksFirst={hasChanges(editor) && !isSearching} isSaved={saving.isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
