import { GrpcStatus, type DocumentReference } from "firebase-admin/firestore";
import { ALERTING_TYPES, type Alert } from "@/core/alerts/alert";
import { describeReach, type Whereabouts } from "@/core/alerts/reach";
import type { Device } from "@/core/api/alerts";
import { toDocument } from "@/core/documents";
import { positionOf } from "@/core/reports/filing";
import { latestExpiry } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { hasPremium } from "../platform/callers";
import { collection } from "../platform/firebase";
import { findLiveReport } from "../reports/documents";
import { readDevices, removeDevice } from "./devices";
import type { PushSender } from "./sender";
import { findDriversAround } from "./whereabouts";

export type Senders = Record<Device["platform"], PushSender>;

/** Alerts each driver in a report's reach once, however often it runs. Throws if one was missed. */
export async function sendAlerts(reportId: string, senders: Senders): Promise<void> {
  const report = await findLiveReport(reportId);
  if (!report || !ALERTING_TYPES.includes(report.type)) return;

  const [authorship, drivers] = await Promise.all([
    collection("reportAuthors").doc(reportId).get(),
    findDriversAround(positionOf(report)),
  ]);
  const others = drivers.filter(([userId]) => userId !== authorship.get("authorId"));
  const results = await Promise.allSettled(
    others.map(async ([userId, whereabouts]) => {
      const alert = await alertFor(report, userId, whereabouts);
      if (alert) await sendOnce(report, alert, userId, senders);
    }),
  );
  throwFirstFailure(results);
}

async function alertFor(
  report: Report,
  userId: string,
  whereabouts: Whereabouts,
): Promise<Alert | null> {
  const [user, isPremium] = await Promise.all([
    collection("users").doc(userId).get(),
    hasPremium(userId),
  ]);
  if (!user.exists || !isPremium) return null;

  const reach = describeReach(positionOf(report), whereabouts, user.get("alertRadiusKm"));
  if (reach === null) return null;
  // The note is left out, so that nobody can write on other drivers' lock screens.
  const title = `${REPORT_LOOKS[report.type].label} ${reach}`;
  return { reportId: report.id, type: report.type, title, detail: "Reported by another driver" };
}

async function sendOnce(
  report: Report,
  alert: Alert,
  userId: string,
  senders: Senders,
): Promise<void> {
  const devices = await readDevices(userId);
  const record = collection("sentAlerts").doc(`${report.id}_${userId}`);
  if (devices.length === 0 || !(await claim(record, { userId, expiresAt: latestExpiry(report) }))) {
    return;
  }

  let hasArrived = false;
  const results = await Promise.allSettled(
    devices.map(async (device) => {
      const delivery = await senders[device.platform](device.endpoint, alert);
      if (delivery === "sent") hasArrived = true;
      else await removeDevice(device, userId);
    }),
  );
  // An alert that reached none of the driver's phones is left for the trigger's next try.
  if (!hasArrived) await record.delete();
  throwFirstFailure(results);
}

/** True only for the one run that creates the record. */
async function claim(record: DocumentReference, fields: object): Promise<boolean> {
  try {
    await record.create(toDocument(fields));
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

function throwFirstFailure(results: PromiseSettledResult<unknown>[]): void {
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}
