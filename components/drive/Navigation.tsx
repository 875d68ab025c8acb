import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDriveCamera } from "@/hooks/drive/useDriveCamera";
import { hasArrived, useDriveStore, type ActiveDrive } from "@/store/driveStore";
import { ArrivalCard } from "./ArrivalCard";
import { DriveControls } from "./DriveControls";
import { DriveFooter } from "./DriveFooter";
import { DriveMap } from "./DriveMap";
import { GuidancePanel } from "./GuidancePanel";
import { TripProgress } from "./TripProgress";

/** The part of the screen that changes with each fix. */
export function Navigation(): ReactElement | null {
  const active = useDriveStore((state) => state.active);
  return active && <OpenNavigation active={active} />;
}

function OpenNavigation({ active }: { active: ActiveDrive }): ReactElement {
  const { drive, guidance } = active;
  const driveCamera = useDriveCamera(guidance);
  const isDriving = !hasArrived(active);
  return (
    <>
      <View style={styles.map}>
        <DriveMap active={active} driveCamera={driveCamera} />
        {isDriving && <DriveControls guidance={guidance} driveCamera={driveCamera} />}
        {isDriving && <GuidancePanel {...active} />}
      </View>
      <DriveFooter>
        {isDriving ? <TripProgress guidance={guidance} /> : <ArrivalCard drive={drive} />}
      </DriveFooter>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
