import { router } from "expo-router";
import type { Drive } from "@/core/guidance/drive";
import { startGuidance } from "@/core/guidance/guidance";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import type { Message } from "@/lib/message";
import { activeDrive, closeDrive, openDrive, useSavedDriveStore } from "@/store/driveStore";
import { usePositionStore } from "@/store/positionStore";
import { showToast } from "@/store/toastStore";
import { recordDrive } from "@/tasks/drive/ending";

/** The way back into a drive that was cut off when the app was killed, or left for another screen. */
export function useResumeDriveMessage(): Message | null {
  const allowLocation = useAllowLocation();
  const saved = useSavedDriveStore((state) => state.drive);
  if (!saved) return null;

  const resume = (drive: Drive): void => {
    const { fix, permission } = usePositionStore.getState();
    if (permission !== "granted") return void allowLocation();
    if (!fix) return showToast("Still looking for your position.");
    const { route, request, reachedM } = drive;
    if (!activeDrive()) {
      openDrive(
        drive,
        startGuidance({ route, from: route.line[0], to: request.to }, fix, reachedM),
      );
    }
    router.navigate("/drive");
  };

  return {
    icon: "navigate",
    tone: "accent",
    title: "Unfinished drive",
    detail: `To ${saved.destination.name}`,
    action: { label: "Resume", onPress: () => resume(saved) },
    onDismiss() {
      recordDrive();
      closeDrive();
    },
  };
}
