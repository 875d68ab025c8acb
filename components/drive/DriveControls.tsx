import { useKeepAwake } from "expo-keep-awake";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ShareButton } from "@/components/sharing/ShareButton";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import type { Guidance } from "@/core/guidance/guidance";
import type { DriveCamera } from "@/hooks/drive/useDriveCamera";
import { useBackButton } from "@/hooks/useBackButton";
import { FLOATING_SHADOW, GUTTER, RADIUS } from "@/lib/theme";
import { endDrive } from "@/tasks/drive/ending";
import { FOOTER_OVERLAP } from "./DriveFooter";
import { QuickReportButton } from "./QuickReportButton";
import { SpeedPill } from "./SpeedPill";
import { VoiceButton } from "./VoiceButton";

interface Props {
  guidance: Guidance;
  driveCamera: DriveCamera;
}

/** All that lies over the foot of the map while driving. */
export function DriveControls({
  guidance,
  driveCamera: { view, recentre, showOverview },
}: Props): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.controls}>
      <View style={styles.stack}>
        {view !== "overview" && (
          <IconButton kind="floating" icon="map-outline" label="Overview" onPress={showOverview} />
        )}
        <SpeedPill guidance={guidance} />
      </View>
      {view !== "following" && (
        <Button label="Recentre" icon="navigate" onPress={recentre} style={styles.recentre} />
      )}
      <Actions />
    </View>
  );
}

const Actions = memo(function Actions(): ReactElement {
  const [isAskingToEnd, setAskingToEnd] = useState(false);
  useBackButton(() => setAskingToEnd(true));
  return (
    <View style={styles.stack}>
      <VoiceButton />
      <ShareButton />
      <QuickReportButton />
      {isAskingToEnd && (
        <ConfirmSheet
          title="End this drive?"
          detail="Directions and hazard warnings will stop."
          confirmLabel="End drive"
          cancelLabel="Keep driving"
          onConfirm={endDrive}
          onCancel={() => setAskingToEnd(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    bottom: FOOTER_OVERLAP + 36,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  stack: { alignItems: "center", gap: 8, pointerEvents: "box-none" },
  recentre: {
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
