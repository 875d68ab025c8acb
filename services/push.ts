import type { Alert } from "@/core/alerts/alert";
import type { Device } from "@/core/api/alerts";
import type { Unsubscribe } from "./backend";

export interface Push {
  /** Asks for permission if it must, and gives this phone's endpoint, or null if refused. */
  register(): Promise<Device | null>;
  /** An alert has arrived while the app is in front. At other times the phone shows it. */
  onMessage(handler: (alert: Alert) => void): Unsubscribe;
  /** The driver has tapped an alert that the phone showed, perhaps starting the app. */
  onTap(handler: (alert: Alert) => void): Unsubscribe;
}
