import { useEffect } from "react";
import { usePlanRoute } from "@/hooks/route/usePlanRoute";
import { useServices } from "@/providers/services";
import { useDriveStore } from "@/store/driveStore";
import { syncActiveRoute } from "@/tasks/drive/activeRoute";
import { recordAbandonedDrive } from "@/tasks/drive/ending";
import { runDrive } from "@/tasks/drive/runDrive";
import { useSpeedSharing } from "./useSpeedSharing";

/** Guides the open drive, whichever screen is in front. */
export function useGuidance(): void {
  const { alerts, location, reports, speech } = useServices();
  const planRoute = usePlanRoute();
  const shareSpeed = useSpeedSharing();
  const driveId = useDriveStore(({ active }) => active?.drive.id);

  useEffect(recordAbandonedDrive, []);
  useEffect(() => syncActiveRoute(alerts), [alerts]);
  useEffect(() => {
    if (driveId) return runDrive({ location, reports, speech, planRoute, shareSpeed });
  }, [driveId, location, reports, speech, planRoute, shareSpeed]);
}
