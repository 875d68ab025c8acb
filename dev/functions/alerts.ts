import type { AlertSetup } from "@/functions/alerts";
import type { PushSender } from "@/functions/alerts/sender";
import { firestore } from "@/functions/platform/firebase";

/** Leaves the alert in the Firestore emulator, where the app's fake `Push` listens for it. */
const leaveForFakePush: PushSender = async (endpoint, alert) => {
  await firestore.collection(`fakePushes/${endpoint}/alerts`).add(alert);
  return "sent";
};

export const devAlerts: AlertSetup = {
  secrets: [],
  senders: { ios: leaveForFakePush, android: leaveForFakePush },
};
