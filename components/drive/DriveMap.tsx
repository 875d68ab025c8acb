import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapCredits } from "@/components/map/MapCredits";
import { MetroMap } from "@/components/map/MetroMap";
import { destinationPin } from "@/components/map/routeDrawing";
import { useDriverPin } from "@/components/map/useDriverPin";
import type { DriveCamera } from "@/hooks/drive/useDriveCamera";
import type { ActiveDrive } from "@/store/driveStore";
import { CarMarker } from "./CarMarker";
import { FOOTER_OVERLAP } from "./DriveFooter";
import { useDriveLines } from "./useDriveLines";

interface Props {
  active: ActiveDrive;
  driveCamera: DriveCamera;
}

// The car sits low on the screen, to show more of the road ahead.
const ROAD_AHEAD_SHARE = 0.55;
const BANNER_HEIGHT = 150;
const BUTTON_ROW_HEIGHT = 84;

export function DriveMap({ active, driveCamera: { view, camera, letGo } }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  const overview = {
    top: useSafeAreaInsets().top + BANNER_HEIGHT,
    bottom: FOOTER_OVERLAP + BUTTON_ROW_HEIGHT,
  };
  const following = { top: Math.round(height * ROAD_AHEAD_SHARE), bottom: FOOTER_OVERLAP };
  const driverPin = useDriverPin();
  const { at } = active.drive.destination;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MetroMap
        camera={camera}
        insets={view === "overview" ? overview : following}
        lines={useDriveLines(active)}
        pins={useMemo(() => [destinationPin(at)], [at])}
        driver={view === "following" ? null : driverPin}
        onPan={letGo}
      />
      {view === "following" && (
        <CarMarker centreY={(following.top + height - following.bottom) / 2} />
      )}
      <MapCredits bottom={FOOTER_OVERLAP} />
    </View>
  );
}
