import type { Alert } from "@/core/alerts/alert";
import { SECOND_MS } from "@/core/time";

/** How long a platform holds an alert for a phone that is out of reach. */
export const ALERT_LIFETIME_S = 30 * 60;
export const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/** "dead" means that the endpoint will never work again. */
export type Delivery = "sent" | "dead";

/** Throws when the alert may be worth sending again. */
export type PushSender = (endpoint: string, alert: Alert) => Promise<Delivery>;
