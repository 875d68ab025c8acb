import { ALERT_CHANNEL } from "@/core/alerts/alert";
import { ALERT_LIFETIME_S, SEND_TIMEOUT_MS, type PushSender } from "./sender";

interface FcmSettings {
  origin: string;
  projectId: string;
  accessToken: () => Promise<string | null | undefined>;
}

interface ErrorDetail {
  errorCode?: string;
  fieldViolations?: { field: string }[];
}

export function createFcmSender({ origin, projectId, accessToken }: FcmSettings): PushSender {
  return async (endpoint, alert) => {
    const message = {
      token: endpoint,
      notification: { title: alert.title, body: alert.detail },
      data: alert,
      android: {
        priority: "HIGH",
        ttl: `${ALERT_LIFETIME_S}s`,
        notification: { channel_id: ALERT_CHANNEL, tag: alert.reportId },
      },
    };
    const reply = await fetch(`${origin}/v1/projects/${projectId}/messages:send`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${await accessToken()}`,
        "Content-Type": "application/json",
      },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    const body = await reply.text();
    if (reply.ok) return "sent";
    if ([400, 404].includes(reply.status) && JSON.parse(body).error.details?.some(blamesToken)) {
      return "dead";
    }
    throw new Error(`FCM answered ${reply.status}: ${body}`);
  };
}

// A fault in our own message is also INVALID_ARGUMENT, and must not cost every driver their alerts.
function blamesToken({ errorCode, fieldViolations = [] }: ErrorDetail): boolean {
  return (
    errorCode === "UNREGISTERED" || fieldViolations.some(({ field }) => field === "message.token")
  );
}
