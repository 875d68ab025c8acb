import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/ui/Banner";
import { distanceToM } from "@/core/guidance/outlook";
import { useDriveMessage } from "@/hooks/drive/useDriveMessage";
import type { ActiveDrive } from "@/store/driveStore";
import { AheadNotices } from "./AheadNotices";
import { DetourCard } from "./DetourCard";
import { ManoeuvreBanner } from "./ManoeuvreBanner";

/** All that lies over the top of the map while driving. */
export function GuidancePanel(active: ActiveDrive): ReactElement {
  const { guidance, detour } = active;
  const message = useDriveMessage(active);
  return (
    <View style={[styles.panel, { top: useSafeAreaInsets().top }]}>
      <ManoeuvreBanner {...active} />
      {detour && (
        <DetourCard detour={detour} hazardInM={distanceToM(guidance, detour.hazard.alongM)} />
      )}
      {message && !detour && <Banner isFloating {...message} />}
      <AheadNotices {...active} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", left: 0, right: 0, gap: 8, padding: 8, pointerEvents: "box-none" },
});
