import { router, Stack, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { Navigation } from "@/components/drive/Navigation";
import { ReportSheets } from "@/components/reports/ReportSheets";
import { useDriveStore } from "@/store/driveStore";

// A stray swipe from the edge must not leave the drive.
const OPTIONS = { gestureEnabled: false, animation: "fade" } as const;

export default function DriveScreen(): ReactElement {
  const isOpen = useDriveStore((state) => state.active !== null);
  useFocusEffect(
    useCallback(() => {
      if (!isOpen) router.dismissTo("/map");
    }, [isOpen]),
  );
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <Navigation />
      <ReportSheets />
    </>
  );
}
