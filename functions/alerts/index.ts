import { onDocumentCreated, type DocumentOptions } from "firebase-functions/firestore";
import {
  clearActiveRoute,
  registerDevice,
  setActiveRoute,
  setAlertArea,
  unregisterDevice,
} from "@/core/api/alerts";
import { MINUTE_MS } from "@/core/time";
import { callable, type FunctionSet } from "../platform/callable";
import { premiumDrivers, signedIn } from "../platform/callers";
import { DEFAULT_OPTIONS } from "../platform/options";
import { addDevice, readDevices, removeDevice } from "./devices";
import { sendAlerts, type Senders } from "./sendAlerts";
import { forgetRoute, forgetWhereabouts, storeArea, storeRoute } from "./whereabouts";

const RETRY_FOR_MS = 15 * MINUTE_MS;

export interface AlertSetup {
  senders: Senders;
  secrets: DocumentOptions["secrets"];
}

export function alertFunctions({ senders, secrets }: AlertSetup): FunctionSet {
  return {
    ...callable(registerDevice, { allow: premiumDrivers, handle: addDevice }),
    ...callable(unregisterDevice, {
      allow: signedIn,
      handle: async (device, userId) => {
        await removeDevice(device, userId);
        if ((await readDevices(userId)).length === 0) await forgetWhereabouts(userId);
      },
    }),
    ...callable(setAlertArea, {
      allow: premiumDrivers,
      handle: ({ near }, userId) => storeArea(near, userId),
    }),
    ...callable(setActiveRoute, {
      allow: premiumDrivers,
      handle: ({ polyline }, userId) => storeRoute(polyline, userId),
    }),
    ...callable(clearActiveRoute, { allow: signedIn, handle: (_, userId) => forgetRoute(userId) }),
    alertOnReport: onDocumentCreated(
      {
        ...DEFAULT_OPTIONS,
        document: "reports/{reportId}",
        secrets,
        retry: true,
        timeoutSeconds: 120,
      },
      async ({ params, time }) => {
        if (Date.now() - Date.parse(time) < RETRY_FOR_MS) {
          await sendAlerts(params.reportId, senders);
        }
      },
    ),
  };
}
