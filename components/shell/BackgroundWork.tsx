import { useAccountSync } from "@/hooks/useAccountSync";
import { useAlertSync } from "@/hooks/useAlertSync";
import { useConnectionWatch } from "@/hooks/useConnectionWatch";
import { useFavouriteSync } from "@/hooks/useFavouriteSync";
import { useGuidance } from "@/hooks/useGuidance";
import { useMetroSync } from "@/hooks/useMetroSync";
import { useOfflineSync } from "@/hooks/useOfflineSync";
import { usePositionWatch } from "@/hooks/usePositionWatch";
import { useReportQueueSync } from "@/hooks/useReportQueueSync";
import { useRiskZoneSync } from "@/hooks/useRiskZoneSync";
import { useShareSync } from "@/hooks/useShareSync";
import { useTripUpload } from "@/hooks/useTripUpload";
import { useZoneSync } from "@/hooks/useZoneSync";

/** Keeps the stores in step with the outside world, whichever screen is open. */
export function BackgroundWork(): null {
  useConnectionWatch();
  usePositionWatch();
  useMetroSync();
  useAccountSync();
  useRiskZoneSync();
  useZoneSync();
  useFavouriteSync();
  useReportQueueSync();
  useAlertSync();
  useGuidance();
  useTripUpload();
  useShareSync();
  useOfflineSync();
  return null;
}
