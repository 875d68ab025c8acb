import { tripOf } from "@/core/history/trip";
import { HOUR_MS } from "@/core/time";
import { currentAccount } from "@/store/accountStore";
import { activeDrive, closeDrive, forgetSavedDrive, useSavedDriveStore } from "@/store/driveStore";
import { closeTrip } from "@/store/tripStore";
import { addUnsentTrip } from "@/store/unsentTripStore";

const RESUMABLE_FOR_MS = 3 * HOUR_MS;

/** Puts the drive in a premium driver's history, once, after which it can't be resumed. */
export function recordDrive(): void {
  const saved = useSavedDriveStore.getState().drive;
  if (!saved) return;
  const { user, membership } = currentAccount();
  if (user && membership === "premium") {
    addUnsentTrip(tripOf(activeDrive()?.drive ?? saved, user.id));
  }
  forgetSavedDrive();
}

export function recordAbandonedDrive(): void {
  const saved = useSavedDriveStore.getState().drive;
  if (saved && Date.now() - saved.lastSeenAt > RESUMABLE_FOR_MS) recordDrive();
}

export function endDrive(): void {
  recordDrive();
  closeDrive();
  closeTrip();
}
