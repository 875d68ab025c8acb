import { useAccountSync } from "@/hooks/account/useAccountSync";
import { useAlertSync } from "@/hooks/alerts/useAlertSync";
import { useGuidance } from "@/hooks/drive/useGuidance";
import { useFavouriteSync } from "@/hooks/favourites/useFavouriteSync";
import { useTripUpload } from "@/hooks/history/useTripUpload";
import { useMetroSync } from "@/hooks/map/useMetroSync";
import { useOfflineSync } from "@/hooks/offline/useOfflineSync";
import { useReportQueueSync } from "@/hooks/reports/useReportQueueSync";
import { useRiskZoneSync } from "@/hooks/risk/useRiskZoneSync";
import { useShareSync } from "@/hooks/sharing/useShareSync";
import { useConnectionWatch } from "@/hooks/useConnectionWatch";
import { usePositionWatch } from "@/hooks/usePositionWatch";
import { useZoneSync } from "@/hooks/zones/useZoneSync";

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
