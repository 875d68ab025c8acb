import { randomUUID } from "node:crypto";
import { encode } from "@googlemaps/polyline-codec";
import { sendSignInCode } from "@/core/api/account";
import { registerDevice, setActiveRoute, setAlertArea } from "@/core/api/alerts";
import { submitReceipt } from "@/core/api/billing";
import { fileReport, voteOnReport } from "@/core/api/reports";
import { startShare } from "@/core/api/sharing";
import { contributeSpeeds } from "@/core/api/traffic";
import { saveZone } from "@/core/api/zones";
import { DAY_MS } from "@/core/time";
import { fakeReceipt } from "@/dev/fakeReceipt";
import { devAccount } from "@/dev/functions/account";
import { devBilling } from "@/dev/functions/billing";
import { sendAlerts } from "@/functions/alerts/sendAlerts";
import { createFunctions } from "@/functions/createFunctions";
import { firestore } from "@/functions/platform/firebase";
import { callerOf, driver, metro } from "./functions";
import { cameraJpeg } from "./photos";
import { newReport, SPOT } from "./reports";
import { saveFavouriteAndTrip } from "./savedDocuments";
import { circle, HOME } from "./zones";

const senders = { android: async () => "sent" };

export const functions = createFunctions({
  metro,
  account: { ...devAccount, lateWritesMs: 0 },
  billing: devBilling,
  alerts: { senders, secrets: [] },
});

export const call = callerOf(functions);

/** A driver who has used every feature that stores anything. */
export async function busyDriver() {
  const caller = await driver();
  await call(sendSignInCode, { email: caller.token.email });
  await subscribe(caller);
  await saveFavouriteAndTrip(firestore, caller.uid);
  await call(saveZone, { id: randomUUID(), name: "School run", shape: circle() }, caller);
  const shareToken = await drive(caller);
  return { caller, shareToken, ...(await exchangeReports(caller, await driver())) };
}

function subscribe(caller) {
  const purchase = { id: randomUUID(), productId: "premium_monthly", buyerId: caller.uid };
  const receipt = fakeReceipt({ ...purchase, endsAt: Date.now() + DAY_MS, statedAt: Date.now() });
  return call(submitReceipt, { receipt, isRestore: false }, caller);
}

async function drive(caller) {
  await call(registerDevice, { platform: "android", endpoint: randomUUID() }, caller);
  await call(setAlertArea, { near: SPOT }, caller);
  await call(
    setActiveRoute,
    { polyline: encode([HOME, SPOT].map(([lng, lat]) => [lat, lng])) },
    caller,
  );
  const speeds = [{ stretchId: 1, kmh: 40 }];
  await call(contributeSpeeds, { metroVersion: metro.manifest().version, speeds }, caller);
  const share = { duration: "30min", at: HOME, headingDeg: null, trip: null };
  return (await call(startShare, share, caller)).token;
}

async function exchangeReports(caller, neighbour) {
  const photo = (await cameraJpeg()).toString("base64");
  const file = async (fields, author) =>
    (await call(fileReport, newReport(fields), author)).reportId;

  const unconfirmedId = await file({ type: "hazard", note: "Outside my house", photo }, caller);
  const confirmedId = await file({ type: "pothole", photo }, caller);
  await call(voteOnReport, { reportId: confirmedId, vote: "still" }, neighbour);

  const incidentId = await file({ type: "incident" }, neighbour);
  await sendAlerts(incidentId, senders);
  await call(voteOnReport, { reportId: incidentId, vote: "flag" }, caller);
  return { confirmedId, unconfirmedId };
}
