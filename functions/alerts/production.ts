import { defineBoolean, defineSecret, defineString, projectID } from "firebase-functions/params";
import { GoogleAuth } from "google-auth-library";
import { APP_ID } from "@/core/appId";
import { once } from "@/core/once";
import { createApnsSender } from "./apns";
import { createFcmSender } from "./fcm";
import type { AlertSetup } from ".";

const apnsKey = defineSecret("APNS_PRIVATE_KEY");
const apnsKeyId = defineString("APNS_KEY_ID", { description: "The id of the APNs signing key" });
const apnsTeamId = defineString("APNS_TEAM_ID", { description: "The Apple developer team's id" });
const usesApnsSandbox = defineBoolean("APNS_SANDBOX", {
  description: "True for a project that serves development builds",
  default: false,
});

// Settings have no values until a function runs.
const apns = once(() =>
  createApnsSender({
    origin: usesApnsSandbox.value()
      ? "https://api.sandbox.push.apple.com"
      : "https://api.push.apple.com",
    bundleId: APP_ID,
    teamId: apnsTeamId.value(),
    keyId: apnsKeyId.value(),
    privateKey: apnsKey.value(),
  }),
);

const fcm = once(() => {
  const auth = new GoogleAuth({ scopes: "https://www.googleapis.com/auth/firebase.messaging" });
  return createFcmSender({
    origin: "https://fcm.googleapis.com",
    projectId: projectID.value(),
    accessToken: () => auth.getAccessToken(),
  });
});

export const productionAlerts: AlertSetup = {
  secrets: [apnsKey],
  senders: {
    ios: (endpoint, alert) => apns()(endpoint, alert),
    android: (endpoint, alert) => fcm()(endpoint, alert),
  },
};
