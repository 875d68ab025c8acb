import { createHash } from "node:crypto";
import type { DocumentReference } from "firebase-admin/firestore";
import type { Device } from "@/core/api/alerts";
import { fromDocument, toDocument } from "@/core/documents";
import { DAY_MS } from "@/core/time";
import { collection, firestore } from "../platform/firebase";

// The app registers again each time that it starts.
const DEVICE_LIFETIME_MS = 60 * DAY_MS;
const MOST_DEVICES = 5;

interface PushDevice extends Device {
  userId: string;
  updatedAt: number;
}

/** Named after the endpoint, so that a phone belongs only to whoever registered it last. */
function refOf({ endpoint }: Device): DocumentReference {
  return collection("pushDevices").doc(createHash("sha256").update(endpoint).digest("hex"));
}

export async function addDevice(device: Device, userId: string): Promise<void> {
  const now = Date.now();
  await refOf(device).set(
    toDocument({ ...device, userId, updatedAt: now, expiresAt: now + DEVICE_LIFETIME_MS }),
  );

  const newestFirst = (await readDevices(userId)).sort((a, b) => b.updatedAt - a.updatedAt);
  await Promise.all(newestFirst.slice(MOST_DEVICES).map((old) => removeDevice(old, userId)));
}

export function removeDevice(device: Device, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(refOf(device));
    if (stored.get("userId") === userId) transaction.delete(stored.ref);
  });
}

export async function readDevices(userId: string): Promise<PushDevice[]> {
  const { docs } = await collection("pushDevices").where("userId", "==", userId).get();
  return docs.map(fromDocument<PushDevice>);
}
