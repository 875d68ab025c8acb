import { defineBoolean } from "firebase-functions/params";
import { GoogleAuth } from "google-auth-library";
import { APP_ID } from "@/core/appId";
import { createAppleVerifier } from "./appleVerifier";
import { createGoogleVerifier } from "./googleVerifier";
import type { BillingSetup } from ".";

const ACCEPT_TEST_PURCHASES = defineBoolean("ACCEPT_TEST_PURCHASES", { default: false });

/** Apple Root CA - G3, published at apple.com/certificateauthority. */
const APPLE_ROOT_FINGERPRINT =
  "63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79";

const serviceAccount = new GoogleAuth({
  scopes: "https://www.googleapis.com/auth/androidpublisher",
});

const apple = createAppleVerifier({ bundleId: APP_ID, rootFingerprint: APPLE_ROOT_FINGERPRINT });
const google = createGoogleVerifier({
  packageName: APP_ID,
  origin: "https://androidpublisher.googleapis.com",
  authHeaders: () => serviceAccount.getRequestHeaders(),
});

export const productionBilling: BillingSetup = {
  verifiers: new Map(Object.entries({ apple, google })),
  acceptsTestPurchases: () => ACCEPT_TEST_PURCHASES.value(),
};
