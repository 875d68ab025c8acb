import { Refusal } from "@/core/refusal";
import { MINUTE_MS } from "@/core/time";

const MOST_BATCHES_A_MINUTE = 6;

const batchesByUser = new Map<string, number>();
let countingSince = 0;

/** Counts in memory, since stored times beside a user id could be matched to the samples'. */
export function countBatch(userId: string, now: number): void {
  if (now - countingSince >= MINUTE_MS) {
    batchesByUser.clear();
    countingSince = now;
  }
  const batches = batchesByUser.get(userId) ?? 0;
  if (batches >= MOST_BATCHES_A_MINUTE) {
    throw new Refusal("limitReached", "Speeds are being sent too often.");
  }
  batchesByUser.set(userId, batches + 1);
}
