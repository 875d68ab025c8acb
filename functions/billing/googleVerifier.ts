import { logger } from "firebase-functions";
import { z } from "zod";
import { idSchema } from "@/core/api/endpoint";
import { Refusal } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";
import { notGenuine, type Verifier } from "./verifier";

const PATIENCE_MS = 8 * SECOND_MS;
const TOKEN_PATTERN = /^\w[\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription runs on to its expiry time. A revoked one counts as expired.
const PAID_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_CANCELED",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
];

// The part of Google's SubscriptionPurchaseV2 that matters here.
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: idSchema.optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })).min(1),
});

interface GoogleSettings {
  packageName: string;
  /** Where the Google Play Developer API is. */
  origin: string;
  authHeaders(): Promise<Headers>;
}

export function createGoogleVerifier(settings: GoogleSettings): Verifier {
  return async (token) => {
    // The token becomes part of an address.
    if (!TOKEN_PATTERN.test(token)) throw notGenuine();
    const now = Date.now();
    const reply = await askGoogle(settings, "GET", `subscriptionsv2/tokens/${token}`);
    const subscription = subscriptionSchema.parse(await reply.json());

    const [{ productId, expiryTime }] = subscription.lineItems;
    if (!expiryTime) throw new Refusal("invalid", "That payment hasn't gone through yet.");
    const isPaid = PAID_STATES.includes(subscription.subscriptionState);
    const isAcknowledged = subscription.acknowledgementState !== "ACKNOWLEDGEMENT_STATE_PENDING";
    return {
      id: token,
      productId,
      buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      endsAt: Math.min(Date.parse(expiryTime), isPaid ? Infinity : now),
      statedAt: now,
      isTest: subscription.testPurchase !== undefined,
      // Google refunds a purchase that isn't acknowledged within three days.
      async acknowledge() {
        if (isAcknowledged || !isPaid) return;
        await askGoogle(settings, "POST", `subscriptions/${productId}/tokens/${token}:acknowledge`);
      },
    };
  };
}

async function askGoogle(
  { origin, packageName, authHeaders }: GoogleSettings,
  method: "GET" | "POST",
  path: string,
): Promise<Response> {
  const url = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
  const request = {
    method,
    headers: await authHeaders(),
    signal: AbortSignal.timeout(PATIENCE_MS),
  };
  const reply = await fetch(url, request).catch(refuseForNow);
  if (UNKNOWN_TOKEN_STATUSES.includes(reply.status)) throw notGenuine();
  return reply.ok ? reply : refuseForNow(await reply.text());
}

function refuseForNow(cause: unknown): never {
  logger.error("Google Play couldn't be asked about a purchase.", cause);
  throw new Refusal("unavailable", "Google Play isn't answering. Please try again shortly.");
}
