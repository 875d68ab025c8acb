import { connect, type ClientHttp2Session } from "node:http2";
import { text } from "node:stream/consumers";
import { logger } from "firebase-functions/logger";
import { importPKCS8, SignJWT } from "jose";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { ALERT_LIFETIME_S, SEND_TIMEOUT_MS, type Delivery, type PushSender } from "./sender";

// Apple refuses a token that is over an hour old, or renewed within 20 minutes.
const TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

interface ApnsSettings {
  origin: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

export function createApnsSender(settings: ApnsSettings): PushSender {
  const currentToken = createTokenSource(settings);
  let kept: ClientHttp2Session | undefined;

  return async (endpoint, alert) => {
    const headers = {
      ":method": "POST",
      ":path": `/3/device/${endpoint}`,
      authorization: `bearer ${await currentToken()}`,
      "apns-topic": settings.bundleId,
      "apns-push-type": "alert",
      "apns-collapse-id": alert.reportId,
      "apns-expiration": Math.floor(Date.now() / SECOND_MS) + ALERT_LIFETIME_S,
    };
    const aps = { alert: { title: alert.title, body: alert.detail }, sound: "default" };
    if (!kept || kept.closed || kept.destroyed) kept = openSession(settings.origin);
    // expo-notifications hands the app only what is under "body".
    return toDelivery(await post(kept, headers, { aps, body: alert }));
  };
}

function createTokenSource({ teamId, keyId, privateKey }: ApnsSettings): () => Promise<string> {
  const sign = async (): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(await importPKCS8(privateKey, "ES256"));

  let current: { token: Promise<string>; renewAt: number } | undefined;
  return () => {
    if (!current || current.renewAt <= Date.now()) {
      current = { token: sign(), renewAt: Date.now() + TOKEN_LIFETIME_MS };
    }
    return current.token;
  };
}

function openSession(origin: string): ClientHttp2Session {
  return connect(origin).on("error", (error) =>
    logger.warn("The connection to APNs failed", error),
  );
}

interface Reply {
  status: number;
  body: string;
}

async function post(
  session: ClientHttp2Session,
  headers: Record<string, string | number>,
  payload: object,
): Promise<Reply> {
  try {
    let status: number | undefined;
    const stream = session.request(headers, { signal: AbortSignal.timeout(SEND_TIMEOUT_MS) });
    stream.on("response", (response) => (status = response[":status"]));
    stream.end(JSON.stringify(payload));
    const body = await text(stream);
    if (status === undefined) throw new Error("APNs hung up without answering.");
    return { status, body };
  } catch (error) {
    // A connection can die unnoticed while the instance sleeps, so the next try opens another.
    session.close();
    throw error;
  }
}

function toDelivery({ status, body }: Reply): Delivery {
  if (status === 200) return "sent";
  if (status === 410 || (status === 400 && JSON.parse(body).reason === "BadDeviceToken")) {
    return "dead";
  }
  throw new Error(`APNs answered ${status}: ${body}`);
}
