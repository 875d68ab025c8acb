import { createHash } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import type { SpeedsRequest } from "@/core/api/traffic";
import { toDocument } from "@/core/documents";
import { SPEED_LIFE_MS } from "@/core/traffic/liveSpeeds";
import { collection, firestore } from "../platform/firebase";

const SLOTS_A_STRETCH = 16;

/**
 * A driver always writes to the same one of a stretch's slots, and so counts once however often
 * they send. A sixteenth of all drivers share that slot, so it names nobody.
 */
export function slotOf(userId: string): number {
  return createHash("sha256").update(userId).digest()[0] % SLOTS_A_STRETCH;
}

export async function storeSpeeds(
  { metroVersion, speeds }: SpeedsRequest,
  slot: number,
  now: number,
): Promise<void> {
  const batch = firestore.batch();
  for (const speed of speeds) {
    batch.set(collection("speedSamples").doc(`${speed.stretchId}-${slot}`), {
      ...toDocument({ ...speed, metroVersion, expiresAt: now + SPEED_LIFE_MS }),
      receivedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
