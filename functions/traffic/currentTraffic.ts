import { Timestamp } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { fromDocument } from "@/core/documents";
import { SECOND_MS } from "@/core/time";
import { medianSpeeds, SPEED_LIFE_MS, type SpeedSample } from "@/core/traffic/liveSpeeds";
import { typicalSlowdown } from "@/core/traffic/profile";
import type { Traffic } from "@/core/traffic/types";
import { withinTime } from "@/lib/withinTime";
import { collection } from "../platform/firebase";
import type { MetroData } from "../platform/metroData";

const PATIENCE_MS = 2 * SECOND_MS;

// Each instance keeps the fresh samples, and asks only for those that arrived since it last did.
const samples = new Map<string, SpeedSample>();
let medians: Traffic["liveKmh"] = new Map();
let newestReceived = Timestamp.fromMillis(0);
let catchingUp: Promise<Traffic["liveKmh"]> | undefined;

/** Undefined when the speeds can't be read in time, since a route matters more than its ETA. */
export async function readTraffic(
  metro: MetroData,
  departAt: number,
): Promise<Traffic | undefined> {
  try {
    catchingUp ??= catchUp(metro, Date.now()).finally(() => (catchingUp = undefined));
    const liveKmh = await withinTime(catchingUp, PATIENCE_MS, () => null);
    if (liveKmh) return { slowdown: typicalSlowdown(departAt), liveKmh };
    logger.warn("Live speeds took too long to read.");
  } catch (error) {
    logger.warn("Live speeds could not be read.", error);
  }
  return undefined;
}

async function catchUp(metro: MetroData, now: number): Promise<Traffic["liveKmh"]> {
  const oldestFresh = Timestamp.fromMillis(now - SPEED_LIFE_MS);
  const arrivals = await collection("speedSamples")
    .orderBy("receivedAt")
    .startAfter(newestReceived > oldestFresh ? newestReceived : oldestFresh)
    .get();

  for (const arrival of arrivals.docs) {
    newestReceived = arrival.get("receivedAt");
    if (arrival.get("metroVersion") === metro.manifest().version) {
      samples.set(arrival.id, fromDocument(arrival));
    }
  }
  const forgotten = forgetStale(now);
  if (arrivals.size + forgotten > 0) medians = medianSpeeds(samples.values(), now);
  return medians;
}

function forgetStale(now: number): number {
  const before = samples.size;
  samples.forEach(({ expiresAt }, id) => {
    if (expiresAt <= now) samples.delete(id);
  });
  return before - samples.size;
}
